import type { UseMutationResult } from '@tanstack/react-query';

import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { addClipsToCollection } from '@/src/services/collectionEditing';
import type { Collection } from '@/src/types/library';

interface ClipAddition {
  collection: Collection;
  clipIds: string[];
}

/** The result is false if the user cancels. */
export function useAddClipsToCollection(): UseMutationResult<boolean, Error, ClipAddition> {
  return useLibraryMutation(async (transaction, { collection, clipIds }) => {
    await addClipsToCollection(transaction, collection, clipIds);
    return true;
  });
}
