import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '@/src/hooks/queryPersistence';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createClientWithSavedFeed() {
  const queryClient = new QueryClient();
  const storage = { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() };
  const crashReporter = { reportError: jest.fn() };
  persistQueryClientSubscribe({ queryClient, ...createPersistOptions({ storage, crashReporter }) });
  queryClient.setQueryDefaults(['feed'], { meta: { isPersisted: true } });
  async function setQueryData(key: string, data: string[]) {
    queryClient.setQueryData([key], data);
    await jest.advanceTimersByTimeAsync(10);
  }
  await setQueryData('feed', ['first-clip']);
  storage.setItem.mockClear();
  return { storage, crashReporter, setQueryData };
}

test('a change to a persisted query is saved', async () => {
  const { storage, setQueryData } = await createClientWithSavedFeed();

  await setQueryData('feed', ['second-clip']);

  expect(storage.setItem.mock.calls).toEqual([
    ['queryCache', expect.stringContaining('second-clip')],
  ]);
});

test('a change to any other query writes nothing', async () => {
  const { storage, setQueryData } = await createClientWithSavedFeed();

  await setQueryData('library', ['own-clip']);

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a failed save is reported', async () => {
  const { storage, crashReporter, setQueryData } = await createClientWithSavedFeed();
  storage.setItem.mockRejectedValue(new Error('Disk is full'));

  await setQueryData('feed', []);

  expect(crashReporter.reportError.mock.calls).toEqual([[new Error('Disk is full')]]);
});
