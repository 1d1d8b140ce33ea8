import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0a0a14';
const BRAND_COLOR = '#7c3aed';
const APPLICATION_ID = 'app.clearway.notam';

const REQUIRED_PRODUCTION_VARIABLES = [
  'NOTAM_API_URL',
  'AIRPORT_DATABASE_URL',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'TERMS_URL',
  'PRIVACY_URL',
];

const isProduction = process.env.APP_VARIANT === 'production';

function readVariable(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

function readUrl(name: string): string | undefined {
  const url = readVariable(name);
  const protocols = isProduction ? ['https:'] : ['https:', 'http:'];
  if (url && !(URL.canParse(url) && protocols.includes(new URL(url).protocol))) {
    throw new Error(`${name} must be a URL with protocol ${protocols.join(' or ')}, received "${url}"`);
  }
  return url;
}

function readMilliseconds(name: string): number | undefined {
  const value = readVariable(name);
  if (value && !/^\d+$/.test(value))
    throw new Error(`${name} must be a non-negative integer, received "${value}"`);
  return value ? Number(value) : undefined;
}

function validateVariables(): void {
  const missingNames = REQUIRED_PRODUCTION_VARIABLES.filter((name) => !readVariable(name));
  if (isProduction && missingNames.length > 0) {
    throw new Error(`A production build requires these environment variables: ${missingNames.join(', ')}`);
  }
  if (Boolean(readVariable('NOTAM_API_CLIENT_ID')) !== Boolean(readVariable('NOTAM_API_CLIENT_SECRET'))) {
    throw new Error('NOTAM_API_CLIENT_ID and NOTAM_API_CLIENT_SECRET must be set together');
  }
}

export default function createConfig(): ExpoConfig {
  validateVariables();
  const googleMapsApiKeys = {
    ios: readVariable('GOOGLE_MAPS_IOS_API_KEY'),
    android: readVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
  };

  return {
    name: 'Clearway',
    slug: 'clearway',
    scheme: 'clearway',
    version: '1.0.0',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: BRAND_COLOR,
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: { package: APPLICATION_ID },
    extra: {
      notamApi: {
        baseUrl: readUrl('NOTAM_API_URL'),
        clientId: readVariable('NOTAM_API_CLIENT_ID'),
        clientSecret: readVariable('NOTAM_API_CLIENT_SECRET'),
        requestIntervalMs: readMilliseconds('NOTAM_API_REQUEST_INTERVAL_MS'),
      },
      urls: {
        airportDatabase: readUrl('AIRPORT_DATABASE_URL'),
        terms: readUrl('TERMS_URL'),
        privacy: readUrl('PRIVACY_URL'),
      },
      googleMapsApiKeys,
    },
  };
}
