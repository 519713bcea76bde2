import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-check';
const INTERVAL_MINUTES = 6 * 60;

/** The system may start the app with no screen, so this must run while the entry file loads. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.error);
}
