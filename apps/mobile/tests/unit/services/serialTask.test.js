import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createSerialTask } from '../../../src/services/serialTask';

test('merges the calls made during a run into one later run', async () => {
  const events = [];
  const task = createSerialTask(async () => {
    events.push('start');
    await waitForNextTask();
    events.push('end');
  });

  await Promise.all([task.requestRun(), task.requestRun(), task.requestRun()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('starts the later run after a failed one', async () => {
  const operation = jest.fn().mockRejectedValueOnce(new Error('First run')).mockResolvedValue();
  const task = createSerialTask(operation);

  const results = await Promise.allSettled([task.requestRun(), task.requestRun()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('joinOrStartRun shares the active run', async () => {
  const operation = jest.fn();
  const task = createSerialTask(operation);

  await Promise.all([task.requestRun(), task.joinOrStartRun()]);

  expect(operation).toHaveBeenCalledTimes(1);
});
