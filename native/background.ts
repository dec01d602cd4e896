/** Asks the system to run a round now and then while the app is closed. */
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'pitlamp.poll';
/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this task alone. */
export function scheduleInBackground(round: () => Promise<void>) {
  defineTask(TASK, () =>
    round().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  );
  // Where the user has turned background work off, the app still works while it is open.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
