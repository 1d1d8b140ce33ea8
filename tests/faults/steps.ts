import { delay } from 'es-toolkit';

import type { Briefing } from '@/domain/briefing/briefing';
import { syncAlerts } from '@/services/alerts/syncAlerts';
import { clearCachedNotams } from '@/services/refresh/notamCache';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { runBackgroundRefresh } from '@/services/refresh/runBackgroundRefresh';
import type { Random } from '@dev/samples/random';

import { type DevicePorts, isWriteFault, type SimulatedProcess } from './simulatedProcess';
import type { SimulatedSource } from './simulatedSource';
import { USER_ACTIONS, type UserData } from './userActions';

/** Approximate sizes of one background run, so that faults fall anywhere in it. */
const RUN_STATEMENT_COUNT = 130;
const RUN_WRITE_COUNT = 35;

export interface Simulation {
  ports: DevicePorts;
  source: SimulatedSource;
  process: SimulatedProcess;
  launchApp(): Promise<SimulatedProcess>;
  userData: UserData;
  /** As of the end of the previous step. */
  briefingsByCode: Map<string, Briefing>;
  /** The user asked to clear the cache in the current step. */
  isClearRequested: boolean;
}

type Step = (simulation: Simulation, random: Random) => Promise<unknown>;

const editUserData: Step = (simulation, random) => {
  const { process, userData } = simulation;
  if (random.getFraction() > 0.04) return random.pickItem(USER_ACTIONS)(process.context, userData, random);
  simulation.isClearRequested = true;
  return clearCachedNotams(process.context);
};

const refreshInForeground: Step = ({ process, userData }, random) => {
  const routeIds =
    random.getFraction() < 0.3 ? [...userData.airportCodesByRouteId.keys()].slice(-1) : undefined;
  return refreshRoutes(process.context, { routeIds, isStaleOnly: random.getFraction() < 0.3 });
};

const refreshInBackground: Step = ({ process }) => runBackgroundRefresh(process.context);

const overlapRuns: Step = async (simulation, random) => {
  const runs = [
    refreshInForeground(simulation, random),
    refreshInBackground(simulation, random),
    delay(random.getInteger(0, 10)).then(() => refreshInBackground(simulation, random)),
    delay(random.getInteger(0, 10)).then(() => editUserData(simulation, random)),
  ];
  await Promise.allSettled(runs);
  await Promise.all(runs);
};

const PLAIN_STEPS = [editUserData, refreshInForeground, refreshInBackground, overlapRuns];

/** Ends as the next return to the foreground begins: with a synchronization of the alerts. */
const failWrites: Step = async (simulation, random) => {
  const { process } = simulation;
  const runStep = random.pickItem(PLAIN_STEPS);
  const successCount = random.getInteger(0, runStep === editUserData ? 2 : RUN_WRITE_COUNT);
  process.setWriteFault(successCount, random.pickItem([1, 3, Infinity]));
  await runStep(simulation, random).catch((error: unknown) => {
    if (!isWriteFault(error)) throw error;
  });
  process.setWriteFault(0, 0);
  await syncAlerts(process.context);
};

const killAndRestart: Step = async (simulation, random) => {
  const run = random.pickItem([refreshInForeground, refreshInBackground])(simulation, random);
  await simulation.process.killDuring(run, random.getInteger(0, RUN_STATEMENT_COUNT));
  simulation.process = await simulation.launchApp();
  await syncAlerts(simulation.process.context);
};

export const STEPS = [...PLAIN_STEPS, failWrites, killAndRestart];
