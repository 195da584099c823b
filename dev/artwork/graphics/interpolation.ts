import { clamp } from 'es-toolkit';

export type Knot = readonly [input: number, output: number];

export function getSmoothstep(start: number, end: number, value: number): number {
  const ratio = clamp((value - start) / (end - start), 0, 1);
  return ratio * ratio * (3 - 2 * ratio);
}

export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(index, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

function getSlope(knots: readonly Knot[], index: number): number {
  const [startInput, startOutput] = getClampedItem(knots, index);
  const [endInput, endOutput] = getClampedItem(knots, index + 1);
  return endInput === startInput ? 0 : (endOutput - startOutput) / (endInput - startInput);
}

function getTangent(knots: readonly Knot[], index: number): number {
  const before = getSlope(knots, index - 1);
  const after = getSlope(knots, index);
  return before * after <= 0 ? 0 : (2 * before * after) / (before + after);
}

/** Monotone cubic interpolation: it eases into each extremum and never overshoots a knot. */
export function sampleSpline(knots: readonly Knot[], input: number): number {
  const index = knots.filter(([knotInput]) => knotInput <= input).length - 1;
  const [startInput, startOutput] = getClampedItem(knots, index);
  const [endInput, endOutput] = getClampedItem(knots, index + 1);
  const span = endInput - startInput;
  if (span === 0) return startOutput;
  const ratio = (input - startInput) / span;
  const tangent = (1 - ratio) * getTangent(knots, index) - ratio * getTangent(knots, index + 1);
  const eased = (endOutput - startOutput) * getSmoothstep(0, 1, ratio);
  return startOutput + eased + span * ratio * (1 - ratio) * tangent;
}
