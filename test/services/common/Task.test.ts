import {CancelledError} from '../../../models/cancellation';
import {Task} from '../../../services/common/Task';

test('a checkpoint yields to timers when the time slice has elapsed', async () => {
  const task = new Task();
  const timer = jest.fn();
  setTimeout(timer, 0);
  const now = jest
    .spyOn(performance, 'now')
    .mockReturnValue(performance.now() + 50);
  await task.checkpoint();
  now.mockRestore();
  expect(timer).toHaveBeenCalled();
});

test('a cancelled loop stops at the next batch', async () => {
  const task = new Task();
  const visit = jest.fn(() => task.cancel());
  await expect(task.forEachBatch(100, visit, 10)).rejects.toThrow(
    CancelledError,
  );
  expect(visit.mock.calls).toEqual([[0, 10]]);
});

test('progress is reported once for each percent', () => {
  const onProgress = jest.fn();
  const addProgress = new Task(onProgress).trackProgress(1000);
  for (let index = 0; index < 1000; index++) {
    addProgress(1);
  }
  expect(onProgress.mock.calls.length).toBeLessThanOrEqual(100);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
