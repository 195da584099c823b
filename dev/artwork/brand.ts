import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

const ACCENT = '#4facfe';
const BACKGROUND = '#121212';
const WHITE = '#ffffff';
const FORESHORTENING = 0.74;

/** `radiusRatio` is the mark's radius as a ratio of `size`. */
type BrandImage = {
  file: string;
  size: number;
  radiusRatio: number;
  color: string;
  background?: string;
};

export const BRAND_IMAGES: BrandImage[] = [
  { file: 'icon.png', size: 1024, radiusRatio: 0.41, color: ACCENT, background: BACKGROUND },
  // Android's safe zone is a centered circle with a radius of 0.305 of the size.
  { file: 'adaptive-icon.png', size: 1024, radiusRatio: 0.28, color: ACCENT },
  { file: 'monochrome-icon.png', size: 1024, radiusRatio: 0.28, color: WHITE },
  { file: 'notification-icon.png', size: 96, radiusRatio: 0.5, color: WHITE },
  { file: 'splash-icon.png', size: 1024, radiusRatio: 0.33, color: ACCENT },
  { file: 'logo.png', size: 192, radiusRatio: 0.5, color: ACCENT },
];

/** A disc on the bar, foreshortened by the three-quarter view. */
function fillDisc(context: SKRSContext2D, x: number, y: number, radius: number): void {
  context.beginPath();
  context.ellipse(x, y, radius * FORESHORTENING, radius, 0, 0, 2 * Math.PI);
  context.fill();
}

function eraseDisc(context: SKRSContext2D, x: number, y: number, radius: number): void {
  context.globalCompositeOperation = 'destination-out';
  fillDisc(context, x, y, radius);
  context.globalCompositeOperation = 'source-over';
}

function drawSleeve(context: SKRSContext2D, x: number, length: number): void {
  context.beginPath();
  context.roundRect(x, -9, length, 18, 6);
  context.fill();
}

/** The loaded end of a barbell, whose outer plate is a film reel. It fits a circle of radius 100. */
function drawMark(context: SKRSContext2D): void {
  context.rotate(-Math.PI / 8);
  drawSleeve(context, 50, 50);
  for (const x of [22, 0, -22]) {
    eraseDisc(context, x + 6, 0, 69);
    fillDisc(context, x, 0, 68);
  }
  for (let index = 0; index < 5; index++) {
    const angle = ((index - 2) * Math.PI) / 3;
    eraseDisc(context, -22 + 42 * FORESHORTENING * Math.cos(angle), 42 * Math.sin(angle), 15);
  }
  eraseDisc(context, -22, 0, 17);
  context.clearRect(-100, -14, 78, 28);
  drawSleeve(context, -100, 84);
}

export function renderBrandImage({ size, radiusRatio, color, background }: BrandImage): Buffer {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const scale = (size * radiusRatio) / 100;
  context.setTransform(scale, 0, 0, scale, size / 2, size / 2);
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
