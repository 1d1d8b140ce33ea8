import axios, { type AxiosAdapter } from 'axios';
import { delay } from 'es-toolkit';

import type { NotamSource } from '@/ports/notamSource';
import { createSwitchableNetwork } from '@dev/fakes/switchableNetwork';

import { createFaaNotamSource } from './faaNotamSource';

/** A client with the default timing, whose transport answers after `latencyMs` of fake time. */
function createTimedSource(latencyMs: number, status = 200): { source: NotamSource; sendLog: string[] } {
  const sendLog: string[] = [];
  const adapter: AxiosAdapter = async (config) => {
    sendLog.push(`${config.params.location} ${Date.now()}`);
    await delay(latencyMs, { signal: config.signal as AbortSignal });
    return { status, statusText: '', headers: {}, config, data: '{"status":"Success","data":{}}' };
  };
  axios.defaults.adapter = adapter;
  const config = { baseUrl: 'http://127.0.0.1', clientId: null, clientSecret: null };
  return { source: createFaaNotamSource(config, createSwitchableNetwork()), sendLog };
}

async function fetchAll(source: NotamSource, codes: string[]): Promise<string[]> {
  const outcomes = codes.map((code) =>
    source.fetchNotams(code).then(
      () => 'success',
      ({ failure }) => failure,
    ),
  );
  await jest.runAllTimersAsync();
  return Promise.all(outcomes);
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks().useRealTimers());

it('sends requests in call order, 1.1 s apart once the connection is open', async () => {
  const { source, sendLog } = createTimedSource(1500);

  await fetchAll(source, ['EGLL', 'LSZH', 'KJFK']);

  expect(sendLog).toEqual(['EGLL 0', 'LSZH 1650', 'KJFK 2750']);
});

it('does not shorten the interval after a late timer', async () => {
  const { source, sendLog } = createTimedSource(10);
  const setFakeTimeout = setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs = 0) =>
      setFakeTimeout(callback, Date.now() === 0 ? delayMs + 700 : delayMs),
    );

  await fetchAll(source, ['EGLL', 'LSZH', 'KJFK']);

  expect(sendLog).toEqual(['EGLL 0', 'LSZH 2350', 'KJFK 3450']);
});

it('keeps at most two requests in flight', async () => {
  const { source, sendLog } = createTimedSource(9000);

  await fetchAll(source, ['EGLL', 'LSZH', 'KJFK']);

  expect(sendLog).toEqual(['EGLL 0', 'LSZH 1650', 'KJFK 9000']);
});

it('does not count time in the queue toward the timeout', async () => {
  const { source } = createTimedSource(19_999);

  expect(await fetchAll(source, ['EGLL', 'LSZH', 'KJFK'])).toEqual(['success', 'success', 'success']);
});

it('times out 20 s after sending', async () => {
  const { source } = createTimedSource(20_001);

  expect(await fetchAll(source, ['EGLL'])).toEqual(['timeout']);
});

it('doubles the backoff after each throttled response', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { source, sendLog } = createTimedSource(1000, 429);

  await fetchAll(source, ['EGLL']);

  expect(sendLog).toEqual(['EGLL 0', 'EGLL 2100', 'EGLL 5300', 'EGLL 10700']);
});
