/** A refresh that the system runs when it sees fit, and only with a network. It is a bonus. */
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

const TASK = 'standwind-refresh';
const LEAST_INTERVAL_MIN = 60;

export const defineBackgroundRefresh = (refresh: () => Promise<void>) =>
  defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

export async function wantBackgroundRefresh(wanted: boolean) {
  if (wanted === (await isTaskRegisteredAsync(TASK))) return;
  if (wanted) await registerTaskAsync(TASK, { minimumInterval: LEAST_INTERVAL_MIN });
  else await unregisterTaskAsync(TASK);
}
