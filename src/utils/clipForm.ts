import { difference } from 'es-toolkit';
import { z } from 'zod';

import { i18n } from '@/src/i18n';
import type { Clip, ClipChanges, WeightUnit } from '@/src/types/library';
import { MAX_NOTE_LENGTH, MAX_REPS, MAX_WEIGHT, MIN_REPS } from '@/src/utils/limits';
import { normalizeNumericText } from '@/src/utils/normalizeText';
import { createTextSchema } from '@/src/utils/textSchemas';
import { convertWeight, parseWeight } from '@/src/utils/weight';

const weightSchema = z.string().transform((text, context) => {
  const result = parseWeight(text);
  if (result.isValid) return result.weight;
  context.addIssue(i18n.t(`tags:weightErrors.${result.errorCode}`, { max: MAX_WEIGHT }));
  return z.NEVER;
});

const repsSchema = z.string().transform((text, context) => {
  const numericText = normalizeNumericText(text);
  if (numericText === '') return null;
  const reps = Number(numericText);
  if (/^\d+$/.test(numericText) && reps >= MIN_REPS && reps <= MAX_REPS) return reps;
  context.addIssue(i18n.t('tags:repsError', { min: MIN_REPS, max: MAX_REPS }));
  return z.NEVER;
});

export const clipFormSchema = z.object({
  tagIds: z.array(z.string()),
  weight: weightSchema,
  weightUnit: z.enum(['kg', 'lb']),
  reps: repsSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
  sessionDate: z.string(),
  isPR: z.boolean(),
});

/** The form as typed. */
export type ClipFormInput = z.input<typeof clipFormSchema>;
/** The form after validation. */
export type ClipFormValues = z.output<typeof clipFormSchema>;

/** Uses `displayUnit`, unless the converted weight would fail the form's own validation. */
function createWeightInput(
  { weight, weightUnit }: Clip,
  displayUnit: WeightUnit,
): Pick<ClipFormInput, 'weight' | 'weightUnit'> {
  if (weight === null || weightUnit === null) return { weight: '', weightUnit: displayUnit };
  const convertedText = String(convertWeight(weight, weightUnit, displayUnit));
  return parseWeight(convertedText).isValid
    ? { weight: convertedText, weightUnit: displayUnit }
    : { weight: String(weight), weightUnit };
}

export function createClipFormInput(clip: Clip, displayUnit: WeightUnit): ClipFormInput {
  const { reps, note, sessionDate, isPR } = clip;
  return {
    tagIds: clip.tags.map((tag) => tag.id),
    ...createWeightInput(clip, displayUnit),
    reps: String(reps ?? ''),
    note,
    sessionDate,
    isPR,
  };
}

/** Fills an untagged clip's empty fields from the clip that was saved before it. */
export function carryOverInput(input: ClipFormInput, previous: ClipFormInput): ClipFormInput {
  if (input.tagIds.length > 0) return input;
  const { weight, weightUnit } = input.weight === '' ? previous : input;
  return {
    ...input,
    tagIds: previous.tagIds,
    weight,
    weightUnit,
    reps: input.reps || previous.reps,
  };
}

/**
 * Returns only the fields that differ from `storedInput`. An unedited weight thus keeps its stored
 * unit and precision, and a field that another device changed meanwhile keeps that change.
 */
export function buildClipChanges(storedInput: ClipFormInput, values: ClipFormValues): ClipChanges {
  const { tagIds, weight, weightUnit, reps, note, sessionDate, isPR } = values;
  const isWeightEdited =
    String(weight ?? '') !== storedInput.weight || weightUnit !== storedInput.weightUnit;
  return {
    addTagIds: difference(tagIds, storedInput.tagIds),
    removeTagIds: difference(storedInput.tagIds, tagIds),
    ...(isWeightEdited && { weight, weightUnit }),
    ...(String(reps ?? '') !== storedInput.reps && { reps }),
    ...(note !== storedInput.note && { note }),
    ...(sessionDate !== storedInput.sessionDate && { sessionDate, isDateEstimated: false }),
    ...(isPR !== storedInput.isPR && { isPR }),
  };
}
