import { buildClip } from '@/src/db/__tests__/support/clipFactory';
import {
  buildClipChanges,
  carryOverInput,
  clipFormSchema,
  createClipFormInput,
} from '@/src/utils/clipForm';

const EMPTY_INPUT = createClipFormInput(buildClip(), 'kg');
const NO_TAG_CHANGES = { addTagIds: [], removeTagIds: [] };

function editClip(clipFields, edits) {
  const storedInput = createClipFormInput(buildClip(clipFields), 'kg');
  return buildClipChanges(storedInput, clipFormSchema.parse({ ...storedInput, ...edits }));
}

describe('clipFormSchema', () => {
  test.each(['102,5', '102.5', ' 102.5 '])('reads the weight "%s" as 102.5', (weight) => {
    expect(clipFormSchema.parse({ ...EMPTY_INPUT, weight }).weight).toBe(102.5);
  });

  test.each([
    [{ weight: '1,2,5' }, 'Enter a number, like 102.5.'],
    [{ weight: '2001' }, 'Enter a weight above 0, up to 2000.'],
    [{ reps: '2.5' }, 'Enter a whole number from 1 to 999.'],
    [{ reps: '0' }, 'Enter a whole number from 1 to 999.'],
  ])('rejects %j', (edits, expectedMessage) => {
    const { error } = clipFormSchema.safeParse({ ...EMPTY_INPUT, ...edits });
    expect(error?.issues[0].message).toBe(expectedMessage);
  });

  test.each([
    [300, true],
    [301, false],
  ])('a note of %i emoji is valid: %s', (length, isValid) => {
    const note = '💪'.repeat(length);
    expect(clipFormSchema.safeParse({ ...EMPTY_INPUT, note }).success).toBe(isValid);
  });
});

describe('createClipFormInput', () => {
  test('keeps the stored unit when the converted weight exceeds the limit', () => {
    const input = createClipFormInput(buildClip({ weight: 950, weightUnit: 'kg' }), 'lb');
    expect(input).toMatchObject({ weight: '950', weightUnit: 'kg' });
  });

  test.each([
    [100, 'kg', 'lb', '220.5'],
    [135, 'lb', 'kg', '61'],
    [101.25, 'kg', 'kg', '101.25'],
  ])('shows %d %s in %s as %s', (weight, weightUnit, displayUnit, expectedText) => {
    const input = createClipFormInput(buildClip({ weight, weightUnit }), displayUnit);
    expect(input.weight).toBe(expectedText);
  });
});

describe('buildClipChanges', () => {
  test('leaves a converted weight as stored when only the note is edited', () => {
    const changes = editClip({ weight: 135, weightUnit: 'lb' }, { note: 'Belt' });
    expect(changes).toEqual({ ...NO_TAG_CHANGES, note: 'Belt' });
  });

  test('stores an edited weight in the displayed unit', () => {
    const changes = editClip({ weight: 135, weightUnit: 'lb' }, { weight: '62,5' });
    expect(changes).toEqual({ ...NO_TAG_CHANGES, weight: 62.5, weightUnit: 'kg' });
  });

  test('marks an overridden date as no longer estimated', () => {
    const changes = editClip({ isDateEstimated: true }, { sessionDate: '2026-03-01' });
    expect(changes).toMatchObject({ sessionDate: '2026-03-01', isDateEstimated: false });
  });
});

describe('carryOverInput', () => {
  const load = { tagIds: ['squat'], weight: '315', weightUnit: 'lb', reps: '3' };
  const previous = { ...EMPTY_INPUT, ...load, note: 'Belt', isPR: true };

  test('carries over only the tags, weight and reps', () => {
    expect(carryOverInput(EMPTY_INPUT, previous)).toEqual({ ...EMPTY_INPUT, ...load });
  });

  test('gives a tagged clip no weight from another exercise', () => {
    expect(carryOverInput({ ...EMPTY_INPUT, tagIds: ['pull-up'] }, previous).weight).toBe('');
  });
});
