import { range } from 'es-toolkit';

import type { Briefing } from '@/domain/briefing/briefing';
import type { FetchFailure } from '@/domain/location/location';
import { MS_PER_MINUTE } from '@/domain/time/time';
import { loadLocationBriefing } from '@/services/briefing/loadLocationBriefing';
import type { RecordedNotification } from '@dev/fakes/fakeNotifier';
import type { MockFault } from '@dev/mockServer/faults';
import { createRandom, type Random } from '@dev/samples/random';
import { createTestPorts } from '@tests/support/testPorts';

import { INVARIANTS } from './invariants';
import { launchProcess, type SimulatedProcess } from './simulatedProcess';
import { LOCATION_CODES, startSimulatedSource } from './simulatedSource';
import { type Simulation, STEPS } from './steps';
import { getLocationId } from './userActions';

const SOURCE_FAULTS: MockFault[] = [
  'noResponse',
  'stalledBody',
  'unauthorized',
  'throttled',
  'serverError',
  'htmlPage',
  'failureEnvelope',
  'truncatedBody',
  'connectionReset',
  'emptyResult',
];

export interface FaultReport {
  violations: { invariantName: string; description: string }[];
  observedFailures: Set<FetchFailure | null>;
  deliveredNotifications: RecordedNotification[];
}

async function loadBriefings({ context }: SimulatedProcess): Promise<Map<string, Briefing>> {
  const briefingsByCode = new Map<string, Briefing>();
  for (const code of LOCATION_CODES) {
    briefingsByCode.set(code, await loadLocationBriefing(context, [getLocationId(code)]));
  }
  return briefingsByCode;
}

function changeEnvironment({ ports, source }: Simulation, random: Random): void {
  ports.clock.advanceBy(random.getInteger(1, 40) * MS_PER_MINUTE);
  ports.network.setAirplaneMode(random.getFraction() < 0.05);
  source.changeNotams();
  if (random.getFraction() < 0.05) source.revokeTokens();

  const fault = random.getFraction() < 0.5 ? random.pickItem(SOURCE_FAULTS) : null;
  const faultyCodes = LOCATION_CODES.filter(() => random.getFraction() < 0.6);
  source.setFault(fault, faultyCodes);
}

/** Runs `stepCount` random steps on one simulated device, and checks every invariant after each. */
export async function runFaultDriver(seed: string, stepCount: number): Promise<FaultReport> {
  const testPorts = await createTestPorts();
  const source = await startSimulatedSource(testPorts, createRandom(seed));
  const ports = { ...testPorts, notamSource: source.notamSource };
  // A post cannot be rolled back. When its transaction is lost the app repeats it rather than lose it.
  const uncommittedPosts = new Set<RecordedNotification>();
  const launchApp = () => launchProcess(ports, (notification) => uncommittedPosts.add(notification));
  const simulation: Simulation = {
    ports,
    source,
    launchApp,
    process: await launchApp(),
    userData: { airportCodesByRouteId: new Map(), bookmarkedKeys: new Set(), rulesByCode: new Map() },
    briefingsByCode: new Map(),
    isClearRequested: false,
  };
  await simulation.process.context.settingsStore.saveChanges({ backgroundRefresh: true });
  const report: FaultReport = { violations: [], observedFailures: new Set(), deliveredNotifications: [] };

  async function checkInvariants(stepLabel: string): Promise<void> {
    const previousBriefingsByCode = simulation.briefingsByCode;
    simulation.briefingsByCode = await loadBriefings(simulation.process);
    simulation.briefingsByCode.forEach(({ locations }) => report.observedFailures.add(locations[0]!.failure));
    report.deliveredNotifications = ports.notifier
      .getDelivered()
      .filter((post) => !uncommittedPosts.has(post));
    const observation = {
      ...simulation,
      context: simulation.process.context,
      previousBriefingsByCode,
      deliveredNotifications: report.deliveredNotifications,
      pendingNotifications: ports.notifier.getPending(),
    };
    for (const [invariantName, findViolations] of Object.entries(INVARIANTS)) {
      const [violation] = await findViolations(observation);
      if (violation) report.violations.push({ invariantName, description: `${stepLabel}: ${violation}` });
    }
  }

  try {
    for (const stepIndex of range(stepCount)) {
      // A generator for each step keeps the steps independent of how concurrent work interleaved before.
      const random = createRandom(`${seed} ${stepIndex}`);
      simulation.isClearRequested = false;
      changeEnvironment(simulation, random);
      const runStep = random.pickItem(STEPS);
      await runStep(simulation, random);
      await checkInvariants(`seed "${seed}", step ${stepIndex}, ${runStep.name}`);
    }
  } finally {
    await source.close();
  }
  return report;
}
