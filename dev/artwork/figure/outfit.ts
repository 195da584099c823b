import type { Lifter } from './lifters';
import { BLACK, mixColors, type Color } from '../graphics/color';

const TRIM: Color = 0xf3f4f8;

const BUCKLE: Color = 0xcdd3dd;

function getLeggingsColor(fabric: Color, x: number): Color {
  const isSeam = Math.abs(x) < 0.006;
  return isSeam ? mixColors(fabric, TRIM, 0.45) : fabric;
}

/** Below 1 inside the neckline or an armhole; just above 1 on their hems. */
function getOpeningDistance({ topStyle }: Lifter, x: number, y: number, z: number): number {
  if (topStyle === 'tee') return Math.hypot(z / 0.075, (y - 0.6) / (x > 0 ? 0.075 : 0.025));
  const neckline = Math.hypot(z / 0.082, (y - 0.6) / (x > 0 ? 0.145 : 0.08));
  const armhole = Math.hypot((Math.abs(z) - 0.21) / 0.085, (y - 0.52) / 0.17);
  return Math.min(neckline, armhole);
}

export function getTorsoColor(lifter: Lifter, x: number, y: number, z: number): Color {
  const { belt, bottom, skin, top, topStyle } = lifter;
  if (belt !== undefined && Math.abs(y - 0.16) < 0.045) {
    const buckleDistance = Math.max(Math.abs(z), Math.abs(y - 0.16));
    return x > 0 && buckleDistance < 0.034 && buckleDistance > 0.022 ? BUCKLE : belt;
  }
  if (topStyle === 'crop' && y < 0.32) {
    if (y < 0.13) return bottom;
    if (y < 0.18) return mixColors(bottom, BLACK, 0.3);
    return y < 0.29 ? skin : mixColors(top, BLACK, 0.25);
  }
  if (y < 0.115) return belt === undefined && y > 0.09 ? top : bottom;
  const openingDistance = getOpeningDistance(lifter, x, y, z);
  if (openingDistance < 1) return skin;
  return openingDistance < 1.1 ? mixColors(top, BLACK, 0.3) : top;
}

export function getThighColor(
  { bottom, bottomStyle, kneeSleeves, skin }: Lifter,
  x: number,
  y: number,
): Color {
  if (bottomStyle === 'leggings') return y > 0.02 ? getLeggingsColor(bottom, x) : bottom;
  if (y < 0.25) return bottom;
  if (y < 0.268) return mixColors(bottom, BLACK, 0.3);
  return y > 0.365 ? (kneeSleeves ?? skin) : skin;
}

export function getShinColor(
  { bottom, bottomStyle, kneeSleeves, skin }: Lifter,
  x: number,
  y: number,
): Color {
  if (bottomStyle === 'leggings') {
    if (y < 0.32) return getLeggingsColor(bottom, x);
    return y < 0.38 ? skin : TRIM;
  }
  if (y < 0.1) return kneeSleeves ?? skin;
  if (y < 0.28) return skin;
  return Math.abs(y - 0.308) < 0.008 ? bottom : TRIM;
}

export function getUpperArmColor({ skin, top, topStyle }: Lifter, y: number): Color {
  if (topStyle !== 'tee' || y > 0.15) return skin;
  return y > 0.135 ? mixColors(top, BLACK, 0.3) : top;
}

export function getForearmColor({ kneeSleeves, skin }: Lifter, y: number): Color {
  const isWristWrap = y > 0.215 && y < 0.265;
  return isWristWrap ? (kneeSleeves ?? skin) : skin;
}
