import { Mutex } from 'async-mutex';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '@/ports/device';

const TASK_NAME = 'refresh-notams';

/** A registration takes several native calls, which must not interleave with those of the next change. */
const registrationMutex = new Mutex();

async function getRegisteredInterval(): Promise<number | undefined> {
  if (!(await TaskManager.isTaskRegisteredAsync(TASK_NAME))) return undefined;
  const options = await TaskManager.getTaskOptionsAsync<BackgroundTask.BackgroundTaskOptions | null>(
    TASK_NAME,
  );
  return options?.minimumInterval;
}

async function applyInterval(intervalMinutes: number): Promise<void> {
  // In this state `registerTaskAsync` resolves without registering anything.
  if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Restricted) {
    throw new Error(`Cannot register task "${TASK_NAME}": BackgroundTaskStatus is Restricted`);
  }
  // Registering anew at each launch would restart the interval, and frequent use would starve the task.
  if ((await getRegisteredInterval()) === intervalMinutes) return;
  // `registerTaskAsync` ignores a task that is already registered.
  await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: intervalMinutes });
}

export const backgroundScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  registerTask: (intervalMinutes) => registrationMutex.runExclusive(() => applyInterval(intervalMinutes)),
  unregisterTask: () => registrationMutex.runExclusive(() => BackgroundTask.unregisterTaskAsync(TASK_NAME)),
};
