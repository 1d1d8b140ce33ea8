import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { AppUrls } from '@/ports/ports';

const optionalText = z.string().nullable().default(null);

/** The shape of `extra` in app.config.ts. */
const extraSchema = z.object({
  notamApi: z.object({
    baseUrl: optionalText,
    clientId: optionalText,
    clientSecret: optionalText,
    requestIntervalMs: z.number().optional(),
  }),
  urls: z.object({ airportDatabase: optionalText, terms: optionalText, privacy: optionalText }),
  googleMapsApiKeys: z.object({ ios: optionalText, android: optionalText }),
});

export interface AppConfig {
  appVersion: string;
  notamApi: z.infer<typeof extraSchema>['notamApi'];
  urls: AppUrls;
  hasGoogleMapsApiKey: boolean;
}

export function readAppConfig(): AppConfig {
  const { version, extra } = z
    .object({ version: z.string(), extra: extraSchema })
    .parse(Constants.expoConfig);
  return {
    appVersion: version,
    notamApi: extra.notamApi,
    urls: extra.urls,
    hasGoogleMapsApiKey: Boolean(Platform.select(extra.googleMapsApiKeys)),
  };
}
