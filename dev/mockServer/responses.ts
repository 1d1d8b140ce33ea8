import type { ServerResponse } from 'node:http';

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendError(response: ServerResponse, status: number, message: string): void {
  sendJson(response, status, { timestamp: new Date().toISOString(), status: String(status), message });
}

export function sendThrottled(response: ServerResponse): void {
  sendJson(response, 429, { fault: { detail: { errorcode: 'policies.ratelimit.SpikeArrestViolation' } } });
}

export function createSuccessBody(features: unknown[]): object {
  return { status: 'Success', data: features.length > 0 ? { geojson: features } : {} };
}
