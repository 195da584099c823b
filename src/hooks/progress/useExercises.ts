import type { UseQueryResult } from '@tanstack/react-query';

import { listExerciseSummaries } from '@/src/db/repositories/progressRepository';
import { useFocusedLibraryQuery } from '@/src/hooks/useLibraryQuery';
import {
  loadExerciseProgress,
  type ExerciseProgress,
} from '@/src/services/progress/exerciseProgress';
import type { ExerciseSummary } from '@/src/types/progress';

export function useExercises(): UseQueryResult<ExerciseSummary[]> {
  return useFocusedLibraryQuery(['exercises'], listExerciseSummaries);
}

export function useExerciseProgress(tagId: string): UseQueryResult<ExerciseProgress | null> {
  return useFocusedLibraryQuery(['exerciseProgress', tagId], (database) =>
    loadExerciseProgress(database, tagId),
  );
}
