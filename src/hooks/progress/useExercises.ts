import type { UseQueryResult } from '@tanstack/react-query';

import { listExerciseSummaries } from '@/src/db/repositories/progressRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import {
  loadExerciseProgress,
  type ExerciseProgress,
} from '@/src/services/progress/exerciseProgress';
import type { ExerciseSummary } from '@/src/types/progress';

export function useExercises(): UseQueryResult<ExerciseSummary[]> {
  return useLibraryQuery(['exercises'], listExerciseSummaries);
}

export function useExerciseProgress(tagId: string): UseQueryResult<ExerciseProgress | null> {
  return useLibraryQuery(['exerciseProgress', tagId], (database) =>
    loadExerciseProgress(database, tagId),
  );
}
