import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { z } from 'zod';

import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { NetworkStatus } from '@/ports/device';
import { type NotamSource, NotamSourceError } from '@/ports/notamSource';

import { createHttpClient, HttpStatusError } from './httpClient';
import { parseFeature } from './parseFeature';
import { createTokenProvider } from './tokenProvider';

/** The API allows about one request a second, token requests included, and two requests in flight. */
const DEFAULT_REQUEST_INTERVAL_MS = 1100;
const MAX_CONCURRENT_REQUEST_COUNT = 2;
const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_THROTTLED_RETRY_COUNT = 3;

export interface FaaApiConfig {
  /** The host of the NMS API or of a proxy, without `/nmsapi`. */
  baseUrl: string | null;
  /** Both are null behind a proxy that adds the authorization. */
  clientId: string | null;
  clientSecret: string | null;
  requestIntervalMs?: number;
  /** Counted from sending a request until its last byte arrives. */
  timeoutMs?: number;
}

const notamResponseSchema = z.object({
  status: z.literal('Success'),
  errors: z.array(z.unknown()).max(0).nullish(),
  // Only an empty object means "no NOTAMs". Other keys, such as `aixm`, hold NOTAMs in another format.
  data: z.union([
    z.object({ geojson: z.array(z.unknown()) }),
    z.strictObject({}).transform(() => ({ geojson: [] })),
  ]),
});

const UNCONFIGURED_SOURCE: NotamSource = {
  isConfigured: false,
  fetchNotams: (sourceCode) =>
    Promise.reject(new NotamSourceError('notConfigured', `NOTAM request for ${sourceCode} has no baseUrl`)),
};

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof HttpStatusError && error.status === status;
}

export function createFaaNotamSource(config: FaaApiConfig, network: NetworkStatus): NotamSource {
  const { baseUrl, clientId, clientSecret } = config;
  if (!baseUrl) return UNCONFIGURED_SOURCE;

  const { requestIntervalMs = DEFAULT_REQUEST_INTERVAL_MS, timeoutMs = DEFAULT_TIMEOUT_MS } = config;
  const httpClient = createHttpClient({ baseUrl, requestIntervalMs, timeoutMs }, network);
  const tokenProvider =
    clientId && clientSecret ? createTokenProvider(httpClient, { clientId, clientSecret }) : null;
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUEST_COUNT });

  async function requestRecords(sourceCode: string, token?: string): Promise<NotamRecord[]> {
    const { data } = await httpClient.requestJson({
      description: `NOTAM request for ${sourceCode}`,
      bodySchema: notamResponseSchema,
      config: {
        url: '/nmsapi/v1/notams',
        params: { location: sourceCode },
        headers: { nmsResponseFormat: 'GEOJSON', Authorization: token && `Bearer ${token}` },
      },
    });
    return data.geojson.map(parseFeature);
  }

  async function requestAuthorizedRecords(sourceCode: string): Promise<NotamRecord[]> {
    if (!tokenProvider) return requestRecords(sourceCode);
    const token = await tokenProvider.getToken();
    try {
      return await requestRecords(sourceCode, token);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      tokenProvider.discardToken(token);
      return requestRecords(sourceCode, await tokenProvider.getToken());
    }
  }

  /** The backoff occupies a slot of the queue, so a throttled source also receives fewer other requests. */
  function requestWithBackoff(sourceCode: string): Promise<NotamRecord[]> {
    return pRetry(() => requestAuthorizedRecords(sourceCode), {
      retries: MAX_THROTTLED_RETRY_COUNT,
      minTimeout: requestIntervalMs,
      randomize: true,
      shouldRetry: ({ error }) => hasStatus(error, 429),
    });
  }

  return {
    isConfigured: true,
    fetchNotams: (sourceCode) => queue.add(() => requestWithBackoff(sourceCode), { throwOnTimeout: true }),
  };
}
