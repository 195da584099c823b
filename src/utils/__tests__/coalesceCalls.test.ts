import { coalesceCalls } from '@/src/utils/coalesceCalls';

test('calls made during a run share one further run', async () => {
  const laterRuns = [];
  const task = jest.fn(async () => undefined);
  const runTask = coalesceCalls(task);
  task.mockImplementationOnce(async () => laterRuns.push(runTask(), runTask(), runTask()));

  await runTask();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not fail the next one', async () => {
  const runTask = coalesceCalls(jest.fn().mockRejectedValueOnce(new Error('First run failed')));

  await expect(runTask()).rejects.toThrow('First run failed');
  await expect(runTask()).resolves.toBeUndefined();
});
