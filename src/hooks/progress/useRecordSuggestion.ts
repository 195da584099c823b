import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import type { ClipFormControl } from '@/src/hooks/tags/useClipForm';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import {
  findRecordSuggestion,
  type RecordSuggestion,
} from '@/src/services/progress/recordSuggestion';
import type { Clip } from '@/src/types/library';
import { clipFormSchema } from '@/src/utils/clipForm';

const liftSchema = clipFormSchema.omit({ note: true, isPR: true });

/** Checks the form's unsaved values against the lifts before `clip`. */
export function useRecordSuggestion(clip: Clip, control: ClipFormControl): RecordSuggestion | null {
  const { data: values } = liftSchema.safeParse(useWatch({ control }));
  const lift = values?.reps
    ? { ...values, reps: values.reps, id: clip.id, recordedAt: clip.recordedAt }
    : null;
  const { data: suggestion = null } = useLibraryQuery(
    ['recordSuggestion', lift],
    async (database) => lift && findRecordSuggestion(database, lift),
    { placeholderData: keepPreviousData },
  );
  return suggestion;
}
