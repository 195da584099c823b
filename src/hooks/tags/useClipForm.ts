import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { updateClips } from '@/src/db/repositories/clipRepository';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import type { Clip } from '@/src/types/library';
import {
  buildClipChanges,
  carryOverInput,
  clipFormSchema,
  createClipFormInput,
  type ClipFormInput,
  type ClipFormValues,
} from '@/src/utils/clipForm';

export type ClipFormControl = Control<ClipFormInput, unknown, ClipFormValues>;

export interface ClipFormOptions {
  clip: Clip;
  /** The input saved for the preceding clip, whose tags, weight and reps carry over. */
  previousInput?: ClipFormInput;
  onSaved: (input: ClipFormInput) => void;
}

interface ClipForm {
  control: ClipFormControl;
  isDirty: boolean;
  saveClip: () => void;
}

/** Edits `clip` as it was on mount. Remount the caller to edit another clip. */
export function useClipForm({ clip, previousInput, onSaved }: ClipFormOptions): ClipForm {
  const units = useUnits();
  const [storedInput] = useState(() => createClipFormInput(clip, units));
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(clipFormSchema),
    defaultValues: previousInput ? carryOverInput(storedInput, previousInput) : storedInput,
    mode: 'onTouched',
  });
  const { mutate } = useLibraryMutation((transaction, values: ClipFormValues) =>
    updateClips(transaction, [clip.id], buildClipChanges(storedInput, values)),
  );
  const submitForm = handleSubmit((values) =>
    mutate(values, { onSuccess: () => onSaved(getValues()) }),
  );
  return { control, isDirty: formState.isDirty, saveClip: () => void submitForm() };
}
