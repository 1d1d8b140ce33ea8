// Checks the release configuration and bundles without a native toolchain. Usage: npm run check:release
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = '.cache/export';

const PRODUCTION_VARIABLES = {
  APP_VARIANT: 'production',
  NOTAM_API_URL: 'https://example.com',
  AIRPORT_DATABASE_URL: 'https://example.com/airport-database.json',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
/** expo-dev-client adds the local network key, and a build phase that removes it from release builds. */
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'];

/** Matches `/dev/fakes/fakeBilling.ts` and `/node_modules/leaflet/dist/leaflet.js`. */
const DEVELOPMENT_SOURCE = /^\/(dev|tests|scripts|node_modules\/(leaflet|react-native-web|world-atlas))\//;

function runExpoCommand(commandArguments: string[], variables: Record<string, string> = {}): string {
  return execFileSync('npx', commandArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_NO_DOTENV: '1', ...PRODUCTION_VARIABLES, ...variables },
  });
}

function checkMissingVariable(): void {
  assert.throws(() => runExpoCommand(['expo', 'config'], { TERMS_URL: '' }), /requires .*TERMS_URL/);
}

function checkPermissions(): void {
  const { ios, android } = JSON.parse(runExpoCommand(['expo', 'config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  const permissionElements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const androidPermissions = permissionElements
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.sort(), ['fetch', 'processing']);
  assert.deepEqual(ios.entitlements, {});
}

function checkAutolinking(): void {
  for (const platform of ['apple', 'android']) {
    assert.match(
      runExpoCommand(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']),
      /StoreBillingModule/,
    );
  }
}

function checkBundles(): void {
  // The Hermes compiler is not published for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpoCommand([
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
    ...bytecodeFlags,
  ]);

  const sourceMapPaths = readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.map'),
  );
  assert.equal(sourceMapPaths.length, 2, 'Expected one source map for each platform');
  for (const sourceMapPath of sourceMapPaths) {
    const sources: string[] = JSON.parse(
      readFileSync(path.join(EXPORT_DIRECTORY, sourceMapPath), 'utf8'),
    ).sources;
    assert.ok(sources.includes('/src/App.tsx'), `${sourceMapPath} does not list /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  }
}

for (const runCheck of [checkMissingVariable, checkPermissions, checkAutolinking, checkBundles]) {
  runCheck();
  console.log(`${runCheck.name}: ok`);
}
