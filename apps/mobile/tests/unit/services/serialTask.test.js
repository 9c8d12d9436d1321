import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createSerialTask } from '../../../src/services/serialTask';

test('merges the calls made during a run into one later run', async () => {
  const events = [];
  const task = createSerialTask(async () => {
    events.push('start');
    await waitForNextTask();
    events.push('end');
  });

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('starts the later run after a failed one', async () => {
  const operation = jest.fn().mockRejectedValueOnce(new Error('First run')).mockResolvedValue();
  const task = createSerialTask(operation);

  const results = await Promise.allSettled([task.run(), task.run()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('joinOrRun shares the active run', async () => {
  const operation = jest.fn();
  const task = createSerialTask(operation);

  await Promise.all([task.run(), task.joinOrRun()]);

  expect(operation).toHaveBeenCalledTimes(1);
});
