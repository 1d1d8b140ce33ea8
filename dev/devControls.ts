import { Mutex } from 'async-mutex';

import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { runBackgroundRefresh } from '@/services/refresh/runBackgroundRefresh';
import type { ServiceContext } from '@/services/serviceContext';

import type { AdjustableClock } from './fakes/adjustableClock';
import type { FakeBilling } from './fakes/fakeBilling';
import type { FakeNotamSource } from './fakes/fakeNotamSource';
import type { FakeNotifier } from './fakes/fakeNotifier';
import type { FaultyDatabase } from './fakes/faultyDatabase';
import type { SwitchableNetwork } from './fakes/switchableNetwork';
import { createSampleEditor, type SampleEditor } from './samples/sampleEditor';
import { addSampleRoutes } from './samples/sampleRoutes';

export interface DevFakes extends Pick<FaultyDatabase, 'setDatabaseFault'> {
  clock: AdjustableClock;
  network: SwitchableNetwork;
  /** Serves the samples. The app does not use it when NOTAM_API_URL is set. */
  notamSource: FakeNotamSource;
  billing: FakeBilling;
  notifier: FakeNotifier;
}

/** The operations of the dev panel. Browser tests reach them through `globalThis.clearwayDev`. */
export interface DevControls extends DevFakes, SampleEditor {
  context: ServiceContext;
  /** Idempotent. Resolves when the routes are saved and fetched. Without `names`, adds all of them. */
  addSampleRoutes(names?: string[]): Promise<void>;
  refreshRoutes(): Promise<void>;
  /** Switches background refresh on first, because the task does nothing otherwise. */
  runBackgroundTask(): Promise<void>;
}

declare global {
  var clearwayDev: DevControls;
}

export function createDevControls(fakes: DevFakes, context: ServiceContext): DevControls {
  const sampleRoutesMutex = new Mutex();
  return {
    ...fakes,
    ...createSampleEditor(fakes.notamSource, fakes.clock),
    context,
    addSampleRoutes: (names) => sampleRoutesMutex.runExclusive(() => addSampleRoutes(context, names)),
    async refreshRoutes() {
      await refreshRoutes(context);
    },
    async runBackgroundTask() {
      await context.settingsStore.saveChanges({ backgroundRefresh: true });
      await runBackgroundRefresh(context);
    },
  };
}
