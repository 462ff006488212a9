import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'catch-up';

/** The least that Android allows. Either system may wait for far longer. */
const INTERVAL_MINUTES = 15;

/** Work that the system runs now and then while the app is closed. */
export const backgroundTask = {
  /** Must be called as the app's code loads, since the system may start it with no screen. */
  define: (work: () => Promise<unknown>) =>
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  start: () => registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(NAME),
};
