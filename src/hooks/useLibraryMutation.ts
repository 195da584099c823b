import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Transaction } from '@/src/db/connection';

import { useAccountServices } from './useServices';

/** Runs `writeData` in one transaction. Library queries refetch when it commits. */
export function useLibraryMutation<Variables = void, Result = void>(
  writeData: (transaction: Transaction, variables: Variables) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useAccountServices();
  return useMutation({
    ...options,
    mutationFn: (variables) =>
      database.runTransaction((transaction) => writeData(transaction, variables)),
  });
}
