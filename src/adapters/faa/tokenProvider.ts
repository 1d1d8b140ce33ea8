import { z } from 'zod';

import { MS_PER_MINUTE, MS_PER_SECOND, type Timestamp } from '@/domain/time/time';

import type { HttpClient } from './httpClient';

const RENEWAL_MARGIN_MS = MS_PER_MINUTE;

/** `expires_in` is in seconds, as a string or a number. */
const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive(),
});

export interface Credentials {
  clientId: string;
  clientSecret: string;
}

export interface TokenProvider {
  /** Concurrent calls share one token request. */
  getToken(): Promise<string>;
  /** Discards `token` after the server rejected it, unless it has already been renewed. */
  discardToken(token: string): void;
}

export function createTokenProvider(
  httpClient: HttpClient,
  { clientId, clientSecret }: Credentials,
): TokenProvider {
  let cached: { token: string; renewAt: Timestamp } | null = null;
  let pendingRequest: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    const body = await httpClient.requestJson({
      description: 'Token request',
      bodySchema: tokenResponseSchema,
      config: {
        method: 'POST',
        url: '/v1/auth/token',
        auth: { username: clientId, password: clientSecret },
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: 'grant_type=client_credentials',
      },
    });
    cached = {
      token: body.access_token,
      renewAt: Date.now() + body.expires_in * MS_PER_SECOND - RENEWAL_MARGIN_MS,
    };
    return cached.token;
  }

  return {
    async getToken() {
      if (cached && Date.now() < cached.renewAt) return cached.token;
      pendingRequest ??= requestToken().finally(() => (pendingRequest = null));
      return pendingRequest;
    },
    discardToken(token) {
      if (cached?.token === token) cached = null;
    },
  };
}
