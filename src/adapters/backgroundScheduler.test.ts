import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundScheduler } from './backgroundScheduler';

const mockOptionsByTaskName = new Map<string, object>();

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  // Like the library, this ignores a task that is already registered.
  registerTaskAsync: jest.fn(async (name: string, options: object) => {
    if (!mockOptionsByTaskName.has(name)) mockOptionsByTaskName.set(name, options);
  }),
  unregisterTaskAsync: jest.fn(async (name: string) => void mockOptionsByTaskName.delete(name)),
}));

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async (name: string) => mockOptionsByTaskName.has(name),
  getTaskOptionsAsync: async (name: string) => mockOptionsByTaskName.get(name) ?? null,
}));

beforeEach(() => {
  mockOptionsByTaskName.clear();
  jest.clearAllMocks();
});

it('registers the defined task with its interval in minutes', async () => {
  backgroundScheduler.defineTask(async () => {});

  await backgroundScheduler.registerTask(60);

  const [definedName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  expect([...mockOptionsByTaskName]).toEqual([[definedName, { minimumInterval: 60 }]]);
});

it('changes the interval of a registered task', async () => {
  await backgroundScheduler.registerTask(60);

  await backgroundScheduler.registerTask(240);

  expect([...mockOptionsByTaskName.values()]).toEqual([{ minimumInterval: 240 }]);
});

it('does not restart a task whose interval is unchanged', async () => {
  await backgroundScheduler.registerTask(60);

  await backgroundScheduler.registerTask(60);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(1);
});

it('ends unregistered when the switch is turned off during a registration', async () => {
  await Promise.all([backgroundScheduler.registerTask(60), backgroundScheduler.unregisterTask()]);

  expect(mockOptionsByTaskName.size).toBe(0);
});

it('rejects a registration when the system restricts background tasks', async () => {
  jest
    .mocked(BackgroundTask.getStatusAsync)
    .mockResolvedValueOnce(BackgroundTask.BackgroundTaskStatus.Restricted);

  await expect(backgroundScheduler.registerTask(60)).rejects.toThrow('Restricted');
});

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Simulated task failure'))],
] as const)('reports %s to the system', async (resultName, runTask) => {
  backgroundScheduler.defineTask(runTask);
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;

  const result = await executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });

  expect(result).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});
