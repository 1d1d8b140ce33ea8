/* eslint-disable @typescript-eslint/no-require-imports -- each platform's modules throw when the other evaluates them */
import { Platform } from 'react-native';

import { readAppConfig } from '@/adapters/appConfig';
import { startApp } from '@/startApp';

import type * as browserPlatform from './browser/browserPlatform';
import { createDevDependencies } from './createDevDependencies';
import type * as phonePlatform from './phonePlatform';

const config = readAppConfig();
// Sample NOTAMs have their own database, so they can never appear beside real ones.
const databaseName = config.notamApi.baseUrl ? 'clearway-api.db' : 'clearway-samples.db';

const platform =
  Platform.OS === 'web'
    ? (require('./browser/browserPlatform') as typeof browserPlatform).createBrowserPlatform(databaseName)
    : (require('./phonePlatform') as typeof phonePlatform).createPhonePlatform(databaseName, config);

startApp(createDevDependencies(platform, config));
