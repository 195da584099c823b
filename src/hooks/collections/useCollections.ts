import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { deleteCollection, updateCollection } from '@/src/db/repositories/collectionRepository';
import {
  findCollectionDetail,
  listCollectionSummaries,
  type CollectionDetail,
  type CollectionSummary,
} from '@/src/db/repositories/collectionSummaryRepository';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { LIBRARY_QUERY_KEY, useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { createOrderedCollection } from '@/src/services/library/collectionEditing';
import type { CollectionChanges, NewCollection } from '@/src/types/library';
import { applyMembershipChanges } from '@/src/utils/collectionOrder';

export function useCollections(): UseQueryResult<CollectionSummary[]> {
  return useLibraryQuery(['collections'], listCollectionSummaries);
}

export function useCollection(collectionId: string): UseQueryResult<CollectionDetail | null> {
  return useLibraryQuery(['collection', collectionId], (database) =>
    findCollectionDetail(database, collectionId),
  );
}

/** The result is the new collection's id. */
export function useCreateCollection(): UseMutationResult<string, Error, Omit<NewCollection, 'id'>> {
  return useLibraryMutation(async (transaction, fields) => {
    const id = randomUUID();
    await createOrderedCollection(transaction, { id, ...fields });
    return id;
  });
}

export function useUpdateCollection(
  collectionId: string,
): UseMutationResult<void, Error, CollectionChanges> {
  const queryClient = useQueryClient();
  const queryKey = [LIBRARY_QUERY_KEY, 'collection', collectionId];
  return useLibraryMutation(
    (transaction, changes) => updateCollection(transaction, collectionId, changes),
    {
      // Without this, a dropped row jumps back until the write commits.
      onMutate: (changes) =>
        queryClient.setQueryData<CollectionDetail | null>(
          queryKey,
          (collection) =>
            collection && {
              ...collection,
              clipIds: applyMembershipChanges(collection.clipIds, changes),
            },
        ),
      onError: () => queryClient.invalidateQueries({ queryKey }),
    },
  );
}

export function useDeleteCollection(): UseMutationResult<void, Error, string> {
  return useLibraryMutation(deleteCollection);
}
