/** A color packed as 0xRRGGBB. */
export type Color = number;

export const WHITE: Color = 0xffffff;
export const BLACK: Color = 0x05060c;

export function getChannel(color: Color, channelIndex: number): number {
  return (color >> (16 - channelIndex * 8)) & 0xff;
}

export function mixColors(start: Color, end: Color, ratio: number): Color {
  let mixed = 0;
  for (let index = 0; index < 3; index++) {
    mixed =
      (mixed << 8) |
      Math.round(getChannel(start, index) * (1 - ratio) + getChannel(end, index) * ratio);
  }
  return mixed;
}

export function multiplyColors(base: Color, tint: Color): Color {
  let product = 0;
  for (let index = 0; index < 3; index++) {
    product = (product << 8) | ((getChannel(base, index) * getChannel(tint, index)) >> 8);
  }
  return product;
}

export function formatColor(color: Color, alpha = 1): string {
  return `rgba(${getChannel(color, 0)},${getChannel(color, 1)},${getChannel(color, 2)},${alpha})`;
}
