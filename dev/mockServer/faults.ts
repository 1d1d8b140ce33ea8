import { noop } from 'es-toolkit';
import type { ServerResponse } from 'node:http';

import { MAX_RESPONSE_BYTES } from '@/adapters/faa/httpClient';

import { createSuccessBody, sendError, sendJson, sendThrottled } from './responses';

/** `validBody` is the JSON text that the request would have received. */
type FaultHandler = (response: ServerResponse, validBody: string) => void;

function getFirstHalf(text: string): string {
  return text.slice(0, Math.floor(text.length / 2));
}

const FAULT_HANDLERS = {
  serverError: (response) => response.writeHead(503).end('Service Unavailable'),
  serverTimeout: (response) => sendError(response, 408, 'Request timeout'),
  throttled: sendThrottled,
  unauthorized: (response) => sendError(response, 401, 'Access token expired'),
  notFound: (response) => sendError(response, 404, 'Not found'),
  htmlPage: (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html><h1>Sign in to Wi-Fi</h1></html>'),
  failureEnvelope: (response) =>
    sendJson(response, 200, { status: 'Failure', message: 'Query failed', data: {} }),
  partialFailure: (response) =>
    sendJson(response, 200, { status: 'Success', errors: [{ code: '500' }], data: {} }),
  otherFormat: (response) => sendJson(response, 200, { status: 'Success', data: { aixm: ['<message/>'] } }),
  emptyResult: (response) => sendJson(response, 200, createSuccessBody([])),
  truncatedBody: (response, validBody) => response.end(getFirstHalf(validBody)),
  connectionReset: (response, validBody) => response.write(getFirstHalf(validBody), () => response.destroy()),
  stalledBody: (response, validBody) => response.write(getFirstHalf(validBody)),
  noResponse: noop,
  // Trailing whitespace keeps the JSON valid, so only its size is wrong.
  oversizedBody: (response, validBody) => response.end(validBody.padEnd(MAX_RESPONSE_BYTES + 1)),
  oversizedStream: (response, validBody) => response.write(validBody.padEnd(MAX_RESPONSE_BYTES + 1)),
} satisfies Record<string, FaultHandler>;

export type MockFault = keyof typeof FAULT_HANDLERS;

interface FaultScope {
  /** The default is every location. */
  locations?: string[];
  /** The number of requests to affect. The default is unlimited. */
  count?: number;
}

export interface FaultInjector {
  /** Affects NOTAM requests, not token requests. Null ends the fault. */
  setFault(fault: MockFault | null, scope?: FaultScope): void;
  consumeFault(location: string): FaultHandler | null;
}

export function createFaultInjector(): FaultInjector {
  let active: { fault: MockFault; locations?: string[]; remainingCount: number } | null = null;
  return {
    setFault(fault, { locations, count = Infinity } = {}) {
      active = fault && { fault, locations, remainingCount: count };
    },
    consumeFault(location) {
      if (!active || active.remainingCount === 0) return null;
      if (active.locations && !active.locations.includes(location)) return null;
      active.remainingCount -= 1;
      return FAULT_HANDLERS[active.fault];
    },
  };
}
