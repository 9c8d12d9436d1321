import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
// This is the shortest interval that Android accepts. The system chooses the actual times.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  async registerHandler(handler) {
    defineTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
