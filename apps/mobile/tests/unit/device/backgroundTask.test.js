import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from '../../../src/device/backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

function runDefinedTask() {
  const [, executor] = defineTask.mock.lastCall;
  return executor();
}

test('registers the defined task with a minimum interval of 15 minutes', async () => {
  await backgroundTask.registerHandler(jest.fn());

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('reports success when the handler resolves', async () => {
  await backgroundTask.registerHandler(async () => {});

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

test('passes a failure of the handler to the task manager', async () => {
  await backgroundTask.registerHandler(() => Promise.reject(new Error('Sync failed')));

  await expect(runDefinedTask()).rejects.toThrow('Sync failed');
});
