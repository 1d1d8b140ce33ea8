import { Mutex } from 'async-mutex';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import type { NetworkStatus } from '@/ports/device';
import { NotamSourceError, type SourceFailure } from '@/ports/notamSource';

/** The largest real response is under 2 MB. */
export const MAX_RESPONSE_BYTES = 25_000_000;
/** A request after this much idle time can need a new connection, which delays its arrival at the server. */
const CONNECTION_IDLE_MS = 5000;
const NEW_CONNECTION_INTERVAL_FACTOR = 1.5;

export interface HttpClientOptions {
  baseUrl: string;
  requestIntervalMs: number;
  timeoutMs: number;
}

interface JsonRequest<Body> {
  /** Starts each error message, so it must hold no secret. */
  description: string;
  config: AxiosRequestConfig;
  bodySchema: z.ZodType<Body>;
}

export interface HttpClient {
  /** Rejects only with a `NotamSourceError`, which never holds a header or a body: both can hold credentials. */
  requestJson<Body>(request: JsonRequest<Body>): Promise<Body>;
}

function classifyStatus(status: number): SourceFailure {
  if (status === 408) return 'timeout';
  if (status === 429) return 'throttled';
  if (status >= 500) return 'unavailable';
  return status >= 400 ? 'refused' : 'invalidResponse';
}

export class HttpStatusError extends NotamSourceError {
  readonly status: number;

  constructor(status: number, description: string) {
    super(classifyStatus(status), `${description} returned HTTP status ${status}`);
    this.status = status;
  }
}

function createSizeError(description: string): NotamSourceError {
  return new NotamSourceError(
    'invalidResponse',
    `${description} returned more than ${MAX_RESPONSE_BYTES} bytes`,
  );
}

function parseBody<Body>(text: string, { description, bodySchema }: JsonRequest<Body>): Body {
  // Progress events can count compressed bytes, so the decoded length is checked too.
  if (text.length > MAX_RESPONSE_BYTES) throw createSizeError(description);
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) throw new NotamSourceError('invalidResponse', `${description} returned invalid JSON`);
  const result = bodySchema.safeParse(json);
  if (result.success) return result.data;
  const fieldNames = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new NotamSourceError(
    'invalidResponse',
    `${description} returned unexpected values for [${fieldNames}]`,
  );
}

export function createHttpClient(options: HttpClientOptions, network: NetworkStatus): HttpClient {
  const { baseUrl, requestIntervalMs, timeoutMs } = options;
  const axiosInstance = axios.create({ baseURL: baseUrl, responseType: 'text', validateStatus: null });
  const sendMutex = new Mutex();
  let lastSentAt = -Infinity;

  async function assertOnline(description: string): Promise<void> {
    const isOnline = await network.isOnline().catch(() => true);
    if (!isOnline) throw new NotamSourceError('offline', `${description} has no network connection`);
  }

  /** Each interval starts when a request is sent, so a late timer can never shorten the next interval. */
  async function waitForSendSlot(): Promise<void> {
    const releaseMutex = await sendMutex.acquire();
    const isNewConnection = Date.now() - lastSentAt > CONNECTION_IDLE_MS;
    lastSentAt = Date.now();
    setTimeout(releaseMutex, requestIntervalMs * (isNewConnection ? NEW_CONNECTION_INTERVAL_FACTOR : 1));
  }

  /** Axios ignores `maxContentLength` on XMLHttpRequest, the phone's transport, so progress events enforce it. */
  async function requestText({
    description,
    config,
  }: JsonRequest<unknown>): Promise<{ status: number; data: string }> {
    const controller = new AbortController();
    // React Native's AbortSignal has no `reason`.
    let abortReason: NotamSourceError | undefined;

    function abortRequest(reason: NotamSourceError): void {
      abortReason = reason;
      controller.abort();
    }

    const timeoutId = setTimeout(
      () => abortRequest(new NotamSourceError('timeout', `${description} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    try {
      return await axiosInstance.request<string>({
        ...config,
        signal: controller.signal,
        onDownloadProgress({ loaded, total = 0 }) {
          if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) abortRequest(createSizeError(description));
        },
      });
    } catch (error) {
      if (abortReason) throw abortReason;
      await assertOnline(description);
      const errorCode = isAxiosError(error) ? error.code : undefined;
      throw new NotamSourceError('unavailable', `${description} failed with error code ${errorCode}`);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    async requestJson(request) {
      await assertOnline(request.description);
      await waitForSendSlot();
      const { status, data } = await requestText(request);
      if (status !== 200) throw new HttpStatusError(status, request.description);
      return parseBody(data, request);
    },
  };
}
