import { inspect } from 'node:util';

import type { SourceFailure } from '@/ports/notamSource';
import { createSwitchableNetwork } from '@dev/fakes/switchableNetwork';
import type { MockFault } from '@dev/mockServer/faults';
import type { MockFaaServer } from '@dev/mockServer/mockFaaServer';
import { convertToFeature } from '@dev/samples/convertToFeature';
import { connectClient } from '@tests/support/faaFixtures';
import { buildNotamRecord } from '@tests/support/factories';

import { createFaaNotamSource } from './faaNotamSource';

const NO_CREDENTIALS = { clientId: null, clientSecret: null };

function getRequestLog({ requests }: MockFaaServer): string[] {
  return requests.map(({ location, status }) => `${location ?? 'token'} ${status}`);
}

describe('results', () => {
  it('returns the records of the requested location', async () => {
    const { source } = await connectClient();

    expect(await source.fetchNotams('LSZH')).toMatchObject([buildNotamRecord({ location: 'LSZH' })]);
  });

  it('returns no records for a success with empty data', async () => {
    const { source } = await connectClient({}, { getFeatures: () => [] });

    expect(await source.fetchNotams('EGKA')).toEqual([]);
  });

  it('keeps a malformed record and the rest of its batch', async () => {
    const features = [{ text: 'RWY 09 CLSD' }, convertToFeature(buildNotamRecord())];
    const { source } = await connectClient({}, { getFeatures: () => features });

    expect(await source.fetchNotams('EGLL')).toMatchObject([
      { isMalformed: true, text: expect.stringContaining('RWY 09 CLSD') },
      { number: 'A0101/27' },
    ]);
  });

  it('encodes the code as one query parameter', async () => {
    const { source, server } = await connectClient();

    await expect(source.fetchNotams('EGLL&radius=1')).rejects.toMatchObject({ failure: 'refused' });

    expect(getRequestLog(server)).toEqual(['token 200', 'EGLL&radius=1 400']);
  });
});

describe('authorization', () => {
  it('shares one token request between concurrent calls', async () => {
    const { source, server } = await connectClient();

    await Promise.all(['EGLL', 'LSZH', 'KJFK'].map(source.fetchNotams));

    expect(getRequestLog(server).sort()).toEqual(['EGLL 200', 'KJFK 200', 'LSZH 200', 'token 200']);
  });

  it('renews a token that is about to expire', async () => {
    const { source, server } = await connectClient({}, { tokenLifetimeSeconds: 59 });

    await source.fetchNotams('EGLL');
    await source.fetchNotams('LSZH');

    expect(getRequestLog(server)).toEqual(['token 200', 'EGLL 200', 'token 200', 'LSZH 200']);
  });

  it('renews a revoked token and repeats the request', async () => {
    const { source, server } = await connectClient();
    await source.fetchNotams('EGLL');

    server.revokeTokens();
    await source.fetchNotams('LSZH');

    expect(getRequestLog(server).slice(2)).toEqual(['LSZH 401', 'token 200', 'LSZH 200']);
  });

  it('requests no token without credentials', async () => {
    const { source, server } = await connectClient(NO_CREDENTIALS, { requiresToken: false });

    await source.fetchNotams('EGLL');

    expect(getRequestLog(server)).toEqual(['EGLL 200']);
  });

  it('reports wrong credentials as refused', async () => {
    const { source } = await connectClient({ clientSecret: 'wrong-secret' });

    await expect(source.fetchNotams('EGLL')).rejects.toMatchObject({
      failure: 'refused',
      message: 'Token request returned HTTP status 401',
    });
  });

  it('keeps the credentials out of a transport error', async () => {
    const { source, server } = await connectClient();
    await server.close();

    const errorText = inspect(await source.fetchNotams('EGLL').catch((error) => error), { depth: null });

    expect(errorText).toContain('ECONNREFUSED');
    expect(errorText).not.toMatch(/mock-client|mock-secret|Basic/);
  });
});

describe('failures', () => {
  it.each<[MockFault, SourceFailure]>([
    ['serverError', 'unavailable'],
    ['connectionReset', 'unavailable'],
    ['serverTimeout', 'timeout'],
    ['throttled', 'throttled'],
    ['unauthorized', 'refused'],
    ['notFound', 'refused'],
    ['htmlPage', 'invalidResponse'],
    ['truncatedBody', 'invalidResponse'],
    ['failureEnvelope', 'invalidResponse'],
    ['partialFailure', 'invalidResponse'],
    ['otherFormat', 'invalidResponse'],
    ['oversizedBody', 'invalidResponse'],
    ['oversizedStream', 'invalidResponse'],
  ])('reports the fault %s as %s', async (fault, failure) => {
    const { source, server } = await connectClient();
    server.setFault(fault);

    await expect(source.fetchNotams('EGLL')).rejects.toMatchObject({ name: 'NotamSourceError', failure });
  });

  it.each<MockFault>(['noResponse', 'stalledBody'])('times out on the fault %s', async (fault) => {
    const { source, server } = await connectClient(
      { ...NO_CREDENTIALS, timeoutMs: 200 },
      { requiresToken: false },
    );
    server.setFault(fault);

    await expect(source.fetchNotams('EGLL')).rejects.toMatchObject({ failure: 'timeout' });
  });

  it('succeeds once the throttling ends', async () => {
    const { source, server } = await connectClient();
    server.setFault('throttled', { count: 3 });

    expect(await source.fetchNotams('EGLL')).toHaveLength(1);
  });

  it('stops after four throttled attempts', async () => {
    const { source, server } = await connectClient();
    server.setFault('throttled');

    await expect(source.fetchNotams('EGLL')).rejects.toThrow('429');

    expect(getRequestLog(server)).toEqual(['token 200', ...Array(4).fill('EGLL 429')]);
  });

  it('fails only the affected location', async () => {
    const { source, server } = await connectClient();
    server.setFault('serverError', { locations: ['LSZH'] });

    const results = await Promise.allSettled(['EGLL', 'LSZH', 'KJFK'].map(source.fetchNotams));

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('sends no request while offline', async () => {
    const { source, server, network } = await connectClient();
    network.setAirplaneMode(true);

    await expect(source.fetchNotams('EGLL')).rejects.toMatchObject({ failure: 'offline' });

    expect(server.requests).toEqual([]);
  });

  it('is not configured without a base URL', async () => {
    const source = createFaaNotamSource({ baseUrl: null, ...NO_CREDENTIALS }, createSwitchableNetwork());

    expect(source.isConfigured).toBe(false);
    await expect(source.fetchNotams('EGLL')).rejects.toMatchObject({ failure: 'notConfigured' });
  });
});
