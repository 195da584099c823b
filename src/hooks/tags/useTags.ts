import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { countClipsByTag } from '@/src/db/repositories/progressRepository';
import { createTag, deleteTag, listTags, renameTag } from '@/src/db/repositories/tagRepository';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { ClipTag, ExerciseTag } from '@/src/types/library';

/** Recently used tags come first; the user's training styles order the rest. */
export function useTags(): UseQueryResult<ExerciseTag[]> {
  const { styles } = useAccountProfile();
  return useLibraryQuery(['tags', styles], (database) => listTags(database, styles), {
    // Keeps the chips in place from one clip to the next.
    gcTime: Infinity,
  });
}

export function useClipCountsByTag(): UseQueryResult<Record<string, number>> {
  return useLibraryQuery(['clipCountsByTag'], countClipsByTag);
}

export function useCreateTag(): UseMutationResult<ExerciseTag, Error, string> {
  return useLibraryMutation(
    (transaction, name) => createTag(transaction, { id: randomUUID(), name }),
    { meta: { handlesError: true } },
  );
}

export function useRenameTag(): UseMutationResult<void, Error, ClipTag> {
  return useLibraryMutation((transaction, { id, name }) => renameTag(transaction, id, name), {
    meta: { handlesError: true },
  });
}

export function useDeleteTag(): UseMutationResult<void, Error, string> {
  return useLibraryMutation(deleteTag);
}
