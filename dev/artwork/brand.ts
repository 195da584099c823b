import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

const ACCENT = '#4facfe';
const BACKGROUND = '#121212';
const WHITE = '#ffffff';

/** `radiusRatio` is the plate's radius as a ratio of `size`. */
type BrandImage = {
  file: string;
  size: number;
  radiusRatio: number;
  color: string;
  background?: string;
};

export const BRAND_IMAGES: BrandImage[] = [
  { file: 'icon.png', size: 1024, radiusRatio: 0.315, color: ACCENT, background: BACKGROUND },
  // Android's safe zone is a centered circle with a radius of 0.305 of the size.
  { file: 'adaptive-icon.png', size: 1024, radiusRatio: 0.208, color: ACCENT },
  { file: 'monochrome-icon.png', size: 1024, radiusRatio: 0.208, color: WHITE },
  { file: 'notification-icon.png', size: 96, radiusRatio: 0.42, color: WHITE },
  { file: 'splash-icon.png', size: 1024, radiusRatio: 0.32, color: ACCENT },
  { file: 'logo.png', size: 192, radiusRatio: 0.45, color: ACCENT },
];

function fillCircle(context: SKRSContext2D, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** A bumper plate of radius 100 with a film reel's holes, whose rim unrolls into a strip of film. */
function drawMark(context: SKRSContext2D): void {
  fillCircle(context, 0, 0, 100);
  context.beginPath();
  context.roundRect(0, 79, 110, 21, [0, 6, 6, 0]);
  context.fill();

  context.globalCompositeOperation = 'destination-out';
  context.lineWidth = 8;
  context.beginPath();
  context.arc(0, 0, 75, 0, 2 * Math.PI);
  context.moveTo(0, 75);
  context.lineTo(110, 75);
  context.stroke();
  fillCircle(context, 0, 0, 9);
  for (let index = 0; index < 5; index++) {
    const angle = (index * 2 * Math.PI) / 5;
    fillCircle(context, 41 * Math.sin(angle), -41 * Math.cos(angle), 17.5);
  }
  context.beginPath();
  for (const x of [34, 53, 72, 91]) context.roundRect(x, 85, 11, 9, 2);
  context.fill();
}

export function renderBrandImage({ size, radiusRatio, color, background }: BrandImage): Buffer {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const scale = (size * radiusRatio) / 100;
  context.setTransform(scale, 0, 0, scale, size / 2 - 3 * scale, size / 2);
  context.fillStyle = color;
  drawMark(context);
  if (background) {
    context.resetTransform();
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = background;
    context.fillRect(0, 0, size, size);
  }
  return canvas.toBuffer('image/png');
}
