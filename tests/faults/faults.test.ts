import { type FaultReport, runFaultDriver } from './faultDriver';
import { INVARIANTS } from './invariants';

const SEED = process.env.FAULT_SEED ?? 'clearway';
const STEP_COUNT = 1000;
const DRIVER_TIMEOUT_MS = 400_000;

describe(`${STEP_COUNT} random steps with source, storage and process faults`, () => {
  let report: FaultReport;

  beforeAll(async () => {
    report = await runFaultDriver(SEED, STEP_COUNT);
  }, DRIVER_TIMEOUT_MS);

  it.each(Object.keys(INVARIANTS))('%s', (name) => {
    expect(report.violations.find(({ invariantName }) => invariantName === name)).toBeUndefined();
  });

  it('the steps reach every kind of failure', () => {
    expect([...report.observedFailures]).toEqual(
      expect.arrayContaining([
        'offline',
        'timeout',
        'unavailable',
        'throttled',
        'refused',
        'invalidResponse',
        'unconfirmedEmpty',
        'storage',
      ]),
    );
  });

  it('the steps deliver every kind of notification', () => {
    const targetTypes = new Set(report.deliveredNotifications.map(({ target }) => target.type));

    expect(targetTypes).toEqual(new Set(['route', 'notam', 'notams']));
  });
});
