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

/** Requested by the project template or by a library. */
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_WIFI_STATE',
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
    platforms: ['ios', 'android'],
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Without this permission Android can deliver an alert late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      // Mods run in reverse order, so this one must precede expo-notifications.
      './plugins/withoutPushEntitlement',
      ...(isProduction ? [] : ['./plugins/withoutStoreBilling']),
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Clearway uses your position to centre the map when you tap Locate me.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: googleMapsApiKeys.ios, androidGoogleMapsApiKey: googleMapsApiKeys.android },
      ],
      'expo-background-task',
    ],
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
