import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import type { Credentials } from '@/adapters/faa/tokenProvider';
import { MS_PER_SECOND, type Timestamp } from '@/domain/time/time';

import { createFaultInjector, type FaultInjector } from './faults';
import { createSuccessBody, sendError, sendJson, sendThrottled } from './responses';

const CREDENTIALS: Credentials = { clientId: 'mock-client', clientSecret: 'mock-secret' };
/** Examples: `EGLL`, `W63`. */
const LOCATION_CODE = /^[A-Z0-9]{3,4}$/;

export interface MockFaaServerOptions {
  getFeatures(location: string): unknown[];
  /** The default is the loopback address. */
  host?: string;
  /** The default is a free port. */
  port?: number;
  /** A request sooner than this after the last accepted one gets status 429. The default is 1000. */
  minRequestIntervalMs?: number;
  tokenLifetimeSeconds?: number;
  /** False imitates a proxy that adds the authorization. */
  requiresToken?: boolean;
}

interface RecordedRequest {
  /** Null for a token request. */
  location: string | null;
  /** On the `performance.now()` time scale. */
  receivedAtMs: number;
  /** Null while no response has been sent. */
  status: number | null;
}

export interface MockFaaServer extends Pick<FaultInjector, 'setFault'> {
  url: string;
  credentials: Credentials;
  /** In order of arrival, without CORS preflight requests. */
  requests: RecordedRequest[];
  revokeTokens(): void;
  close(): Promise<void>;
}

/** Serves the token and location endpoints of the NMS API. */
export async function startMockFaaServer(options: MockFaaServerOptions): Promise<MockFaaServer> {
  const { getFeatures, host = '127.0.0.1', port = 0 } = options;
  const { minRequestIntervalMs = 1000, tokenLifetimeSeconds = 1799, requiresToken = true } = options;
  const { setFault, consumeFault } = createFaultInjector();
  const expiryByAuthorization = new Map<string, Timestamp>();
  const requests: RecordedRequest[] = [];
  let lastAcceptedAtMs = -Infinity;

  async function serveToken(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const form = new URLSearchParams(await readText(request));
    if (
      request.headers.authorization !== `Basic ${btoa(`${CREDENTIALS.clientId}:${CREDENTIALS.clientSecret}`)}`
    ) {
      return sendJson(response, 401, { ErrorCode: 'invalid_client' });
    }
    const isForm = request.headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    if (!isForm || form.get('grant_type') !== 'client_credentials') {
      return sendError(response, 400, 'Form parameter grant_type must be client_credentials');
    }
    const token = randomUUID();
    expiryByAuthorization.set(`Bearer ${token}`, Date.now() + tokenLifetimeSeconds * MS_PER_SECOND);
    sendJson(response, 200, {
      access_token: token,
      token_type: 'BearerToken',
      expires_in: String(tokenLifetimeSeconds),
      client_id: CREDENTIALS.clientId,
    });
  }

  function serveNotams({ headers }: IncomingMessage, response: ServerResponse, location: string): void {
    const expiresAt = expiryByAuthorization.get(headers.authorization ?? '') ?? 0;
    if (requiresToken && expiresAt <= Date.now())
      return sendError(response, 401, 'Invalid or expired access token');
    if (headers.nmsresponseformat !== 'GEOJSON')
      return sendError(response, 400, 'Header nmsResponseFormat must be GEOJSON');
    if (!LOCATION_CODE.test(location))
      return sendError(response, 400, 'Parameter location must be 3 or 4 letters or digits');

    const body = createSuccessBody(getFeatures(location));
    const sendFault = consumeFault(location);
    if (sendFault) sendFault(response, JSON.stringify(body));
    else sendJson(response, 200, body);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const record: RecordedRequest = {
      location: searchParams.get('location'),
      receivedAtMs: performance.now(),
      status: null,
    };
    requests.push(record);
    const isThrottled = record.receivedAtMs - lastAcceptedAtMs < minRequestIntervalMs;
    if (!isThrottled) lastAcceptedAtMs = record.receivedAtMs;

    const endpoint = `${request.method} ${pathname}`;
    if (isThrottled) sendThrottled(response);
    else if (endpoint === 'POST /v1/auth/token') await serveToken(request, response);
    else if (endpoint === 'GET /nmsapi/v1/notams') serveNotams(request, response, record.location ?? '');
    else sendError(response, 404, `Unknown endpoint ${endpoint}`);
    if (response.headersSent) record.status = response.statusCode;
  }

  const server = createServer((request, response) => {
    // The real API has no CORS support, but the browser preview needs it.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type, nmsResponseFormat');
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else handleRequest(request, response).catch((error: unknown) => sendError(response, 500, String(error)));
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    credentials: CREDENTIALS,
    requests,
    setFault,
    revokeTokens: () => expiryByAuthorization.clear(),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
