import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/src/api/errors';
import type { Database } from '@/src/db/connection';
import type { CrashReporter } from '@/src/device/crashReporter';
import { getErrorMessage } from '@/src/services/getErrorMessage';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { showToast } from '@/src/store/toastStore';
import { coalesceCalls } from '@/src/utils/coalesceCalls';

import { LIBRARY_QUERY_KEY } from './useLibraryQuery';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data across launches, for offline use. */
    queryMeta: { isPersisted?: boolean };
    /** `handlesError` suppresses the toast, for a screen that shows the error itself. */
    mutationMeta: { handlesError?: boolean };
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
      // An offline command fails at once instead of running unexpectedly later.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: (error) => reportUnexpectedError(crashReporter, error) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        reportUnexpectedError(crashReporter, error);
        if (mutation.meta?.handlesError) return;
        showToast({ title: getErrorMessage(error), tone: 'error' });
      },
    }),
  });
  queryClient.setQueryDefaults([LIBRARY_QUERY_KEY], {
    networkMode: 'always',
    staleTime: Infinity,
    // A screen that opens again must not start from rows that were edited meanwhile.
    gcTime: 0,
  });
  return queryClient;
}

/** Refetches the library queries after each write, and returns the function that stops this. */
export function refetchLibraryOnWrite(queryClient: QueryClient, database: Database): () => void {
  const filters = { queryKey: [LIBRARY_QUERY_KEY] };
  return database.subscribe(
    coalesceCalls(async () => {
      // Waits for the running fetches, which may have read their rows before the write.
      const queries = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
      await Promise.allSettled(queries.map((query) => query.promise));
      await queryClient.invalidateQueries(filters);
    }),
  );
}
