import { ApiError } from '@/services/api/apiError';
import { systemClock } from '@/services/sync/clock';
import { createSyncScheduler } from '@/services/sync/syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Pass `n` fails with `errorsByPass[n]`; later passes succeed. */
function createScheduler(errorsByPass = []) {
  const passTimesMs = [];
  const scheduler = createSyncScheduler(systemClock, async () => errorsByPass[passTimesMs.push(Date.now()) - 1] ?? []);
  return { ...scheduler, passTimesMs };
}

const failure = [new ApiError('unreachable')];

test('a burst of edits syncs once, 2 s after the last', async () => {
  const { scheduleSync, passTimesMs } = createScheduler();
  scheduleSync();
  await jest.advanceTimersByTimeAsync(1500);
  scheduleSync();
  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([3500]);
});

test('the retry delay doubles from 2 s up to 5 minutes', async () => {
  const { syncNow, passTimesMs } = createScheduler(Array(10).fill(failure));
  await syncNow();
  await jest.runAllTimersAsync();

  const delaysSeconds = passTimesMs.slice(1).map((timeMs, index) => (timeMs - passTimesMs[index]) / 1000);
  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a success resets the retry delay', async () => {
  const { syncNow, passTimesMs } = createScheduler([failure, failure, [], failure]);
  await syncNow();
  await jest.runAllTimersAsync();
  await syncNow();
  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([0, 2000, 6000, 6000, 8000]);
});

test("a retry waits for the server's Retry-After", async () => {
  const { syncNow, passTimesMs } = createScheduler([[new ApiError('rateLimited', null, 45)]]);
  await syncNow();
  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([0, 45_000]);
});

test('requests during a pass share one further pass', async () => {
  const runPass = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, [])));
  const { syncNow } = createSyncScheduler(systemClock, runPass);
  void syncNow();
  await jest.advanceTimersByTimeAsync(50);
  void syncNow();
  void syncNow();
  await jest.runAllTimersAsync();

  expect(runPass).toHaveBeenCalledTimes(2);
});

test('stop cancels the retry', async () => {
  const { syncNow, stop, passTimesMs } = createScheduler([failure]);
  await syncNow();
  await stop();
  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([0]);
});
