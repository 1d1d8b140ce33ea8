import { createFaaNotamSource } from '@/adapters/faa/faaNotamSource';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { MS_PER_HOUR } from '@/domain/time/time';
import type { NotamSource } from '@/ports/notamSource';
import type { MockFault } from '@dev/mockServer/faults';
import { startMockFaaServer } from '@dev/mockServer/mockFaaServer';
import { convertToFeature } from '@dev/samples/convertToFeature';
import type { Random } from '@dev/samples/random';
import { buildNotamRecord, NOW } from '@tests/support/factories';
import { buildSuccessorRecord } from '@tests/support/refreshFixtures';
import type { TestPorts } from '@tests/support/testPorts';

export const AIRPORT_CODES = ['EGLL', 'EGKK', 'EGSS'];
export const FIR_CODE = 'EGTT';
export const LOCATION_CODES = [...AIRPORT_CODES, FIR_CODE];

const MAX_NOTICE_COUNT = 10;
const HANGING_FAULTS: (MockFault | null)[] = ['noResponse', 'stalledBody'];
const HANGING_REQUEST_TIMEOUT_MS = 20;

export interface SimulatedSource {
  /** The production client, connected to the mock server. */
  notamSource: NotamSource;
  /** Publishes, removes, restores, replaces or cancels one NOTAM. */
  changeNotams(): void;
  /** The numbers of the listed, unexpired NOTAMs, without NOTAMCs. */
  getLiveNumbers(code: string): string[];
  getFault(code: string): MockFault | null;
  setFault(fault: MockFault | null, codes: string[]): void;
  revokeTokens(): void;
  close(): Promise<void>;
}

export async function startSimulatedSource(
  { clock, network }: TestPorts,
  random: Random,
): Promise<SimulatedSource> {
  const listedRecords = new Set<NotamRecord>();
  const missingRecords: NotamRecord[] = [];
  let faultsByCode = new Map<string, MockFault | null>();
  let serial = 1000;

  const getRecords = (code: string) =>
    [...listedRecords].filter(
      ({ location, effectiveEnd }) => location === code && Date.parse(effectiveEnd!) > clock.getNow(),
    );
  const getNotices = (code: string) => getRecords(code).filter(({ type }) => type !== 'C');
  const getFault = (code: string) => faultsByCode.get(code) ?? null;
  const createNumber = () => `A${serial++}/27`;

  function publishNotice(location: string): void {
    const startHours = Math.round((clock.getNow() - NOW) / MS_PER_HOUR) + random.getInteger(-2, 12);
    const endHours = startHours + random.getInteger(3, 48);
    const text = random.pickItem(['RWY 09/27 CLSD', 'TWY A CLSD', 'CRANE ERECTED']);
    listedRecords.add(buildNotamRecord({ location, number: createNumber(), startHours, endHours, text }));
  }

  function withdrawNotice(record: NotamRecord): void {
    listedRecords.delete(record);
    const successorType = random.pickItem(['R', 'C', null] as const);
    if (successorType) listedRecords.add(buildSuccessorRecord(record, successorType, createNumber()));
    else missingRecords.push(record);
  }

  const server = await startMockFaaServer({
    getFeatures: (code) => getRecords(code).map(convertToFeature),
    minRequestIntervalMs: 0,
  });
  const config = { baseUrl: server.url, ...server.credentials, requestIntervalMs: 0 };
  const client = createFaaNotamSource(config, network);
  // A short timeout on all requests would also fail healthy ones on a busy machine.
  const shortTimeoutClient = createFaaNotamSource(
    { ...config, timeoutMs: HANGING_REQUEST_TIMEOUT_MS },
    network,
  );

  return {
    notamSource: {
      isConfigured: true,
      fetchNotams: (code) =>
        (HANGING_FAULTS.includes(getFault(code)) ? shortTimeoutClient : client).fetchNotams(code),
    },
    changeNotams() {
      const code = random.pickItem(LOCATION_CODES);
      const notices = getNotices(code);
      if (random.getInteger(1, MAX_NOTICE_COUNT) <= notices.length) withdrawNotice(random.pickItem(notices));
      else if (missingRecords.length > 0 && random.getFraction() < 0.2)
        listedRecords.add(missingRecords.pop()!);
      else publishNotice(code);
    },
    getLiveNumbers: (code) => getNotices(code).map(({ number }) => number!),
    getFault,
    setFault(fault, codes) {
      faultsByCode = new Map(codes.map((code) => [code, fault]));
      // A second empty response would be a confirmation, which is allowed to cancel NOTAMs.
      server.setFault(fault, { locations: codes, count: fault === 'emptyResult' ? 1 : Infinity });
    },
    revokeTokens: server.revokeTokens,
    close: server.close,
  };
}
