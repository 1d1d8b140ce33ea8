import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { convertToFeature } from '@dev/samples/convertToFeature';
import { startTestServer } from '@tests/support/faaFixtures';
import { buildNotamRecord } from '@tests/support/factories';

import { loadRecording } from './recording';

async function getResponseStatus(
  baseUrl: string,
  headers: HeadersInit = { nmsResponseFormat: 'GEOJSON' },
): Promise<number> {
  return (await fetch(`${baseUrl}/nmsapi/v1/notams?location=EGLL`, { headers })).status;
}

it('listens on the loopback address by default', async () => {
  expect(new URL((await startTestServer()).url).hostname).toBe('127.0.0.1');
});

it('requires a token', async () => {
  expect(await getResponseStatus((await startTestServer()).url)).toBe(401);
});

it('requires the format header', async () => {
  const { url } = await startTestServer({ requiresToken: false });

  expect(await getResponseStatus(url, {})).toBe(400);
});

it('requires a form-encoded grant type', async () => {
  const { url, credentials } = await startTestServer();

  const response = await fetch(`${url}/v1/auth/token`, {
    method: 'POST',
    headers: { Authorization: `Basic ${btoa(`${credentials.clientId}:${credentials.clientSecret}`)}` },
    body: 'grant_type=client_credentials',
  });

  expect(response.status).toBe(400);
});

it('throttles a request that follows another too soon', async () => {
  const { url } = await startTestServer({ requiresToken: false, minRequestIntervalMs: 600_000 });

  expect([await getResponseStatus(url), await getResponseStatus(url)]).toEqual([200, 429]);
});

it('files a recorded US NOTAM under both of its codes', () => {
  const directory = mkdtempSync(join(tmpdir(), 'clearway-'));
  const path = join(directory, 'recording.jsonl');
  writeFileSync(
    path,
    JSON.stringify(convertToFeature(buildNotamRecord({ location: 'JFK', icaoLocation: 'KJFK' }))),
  );

  const recording = loadRecording(path);
  rmSync(directory, { recursive: true });

  expect(['JFK', 'KJFK', 'EGLL'].map((code) => recording.getFeatures(code).length)).toEqual([1, 1, 0]);
});
