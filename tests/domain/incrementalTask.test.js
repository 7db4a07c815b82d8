import { runTaskInTimeSlices } from '../../src/domain/incrementalTask.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function* createTask(stepDurationMs) {
  jest.advanceTimersByTime(stepDurationMs);
  yield 0.5;
  return 'result';
}

test('a task that outlasts its time slice reports progress and waits for a timer', () => {
  const onProgress = jest.fn();

  runTaskInTimeSlices(createTask(1000), onProgress);

  expect([onProgress.mock.calls, jest.getTimerCount()]).toEqual([[[0.5]], 1]);
});

test('a short task finishes without a timer', async () => {
  expect(await runTaskInTimeSlices(createTask(1), jest.fn())).toBe('result');
});
