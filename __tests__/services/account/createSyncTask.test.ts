import { createSyncTask } from '@/services/account/createSyncTask';
import { SatchelError } from '@/types/SatchelError';

import { createTestContext } from '../../support/createTestContext';

async function createTask() {
  const context = await createTestContext();
  jest.useFakeTimers();
  const synchronize = jest.fn(async () => {});
  return { ...context, synchronize, task: createSyncTask(context, synchronize) };
}

const UNREACHABLE_ERROR = new SatchelError('server_unreachable', 'connection refused');

afterEach(() => jest.useRealTimers());

test('doubles the retry delay up to 5 minutes', async () => {
  const { task, synchronize } = await createTask();
  const attemptTimes: number[] = [];
  synchronize.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw UNREACHABLE_ERROR;
  });

  await task.runTask();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const delaySeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]!) / 1000);
  expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('stops retrying after a success', async () => {
  const { task, synchronize } = await createTask();
  synchronize.mockRejectedValueOnce(UNREACHABLE_ERROR);

  await task.runTask();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('merges the requests made during an attempt into one more attempt', async () => {
  const { task, synchronize } = await createTask();
  synchronize.mockImplementationOnce(async () => {
    void task.runTask();
    void task.runTask();
  });

  await task.runTask();
  await jest.advanceTimersByTimeAsync(0);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('does not run offline', async () => {
  const { task, synchronize, adapters } = await createTask();
  adapters.network.setAirplaneMode(true);

  await task.runTask();

  expect(synchronize).not.toHaveBeenCalled();
});

test('runs on foreground', async () => {
  const { synchronize, adapters } = await createTask();

  adapters.lifecycle.emitEvent('foreground');
  await jest.advanceTimersByTimeAsync(0);

  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('cancels its retry on disposal', async () => {
  const { task, synchronize, dispose } = await createTask();
  synchronize.mockRejectedValue(UNREACHABLE_ERROR);
  await task.runTask();

  await dispose();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(synchronize).toHaveBeenCalledTimes(1);
});
