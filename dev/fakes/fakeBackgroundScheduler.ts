import type { BackgroundScheduler } from '@/ports/device';

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  /** Null while the task is not registered. */
  getIntervalMinutes(): number | null;
  /** Runs the defined task, registered or not. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let intervalMinutes: number | null = null;
  let runTask = (): Promise<void> => Promise.reject(new Error('defineTask has not been called'));

  return {
    defineTask: (task) => void (runTask = task),
    registerTask: async (minutes) => void (intervalMinutes = minutes),
    unregisterTask: async () => void (intervalMinutes = null),
    getIntervalMinutes: () => intervalMinutes,
    runTask: () => runTask(),
  };
}
