import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import { createQueryClient, refetchLibraryOnWrite } from '@/src/hooks/queryClient';
import { LIBRARY_QUERY_KEY } from '@/src/hooks/useLibraryQuery';

test("a write during a query's first fetch reaches that query", async () => {
  const database = await createTestDatabase();
  const queryClient = createQueryClient({ reportError: jest.fn() });
  refetchLibraryOnWrite(queryClient, database);
  const queryFn = jest.fn(() => selectIds(database, 'SELECT id FROM clips'));
  queryFn.mockImplementationOnce(async () => {
    await insertTestClip(database, { id: 'late-clip' });
    return [];
  });
  const observer = new QueryObserver(queryClient, { queryKey: [LIBRARY_QUERY_KEY], queryFn });

  const unsubscribe = observer.subscribe(jest.fn());

  await waitFor(() => expect(observer.getCurrentResult().data).toEqual(['late-clip']));
  unsubscribe();
});

test('a write during the fetch of a disabled query leaves that query invalidated', async () => {
  const database = await createTestDatabase();
  const queryClient = createQueryClient({ reportError: jest.fn() });
  refetchLibraryOnWrite(queryClient, database);
  const queryKey = [LIBRARY_QUERY_KEY];
  const queryFn = () => insertTestClip(database);
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, enabled: false });
  const unsubscribe = observer.subscribe(jest.fn());

  await observer.refetch();

  await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
  unsubscribe();
});

test('a mutation that shows its own errors still reports an unexpected one', async () => {
  const reportError = jest.fn();
  const observer = new MutationObserver(createQueryClient({ reportError }), {
    mutationFn: () => Promise.reject(new Error('Constraint failed')),
    meta: { handlesError: true },
    gcTime: Infinity,
  });

  await expect(observer.mutate()).rejects.toThrow();

  expect(reportError.mock.calls).toEqual([[new Error('Constraint failed')]]);
});
