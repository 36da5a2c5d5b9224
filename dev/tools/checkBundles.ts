// Exports the phone bundles, and checks their contents, their size and the app's permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';

const MAX_BUNDLE_BYTES = 8_000_000;
const FORBIDDEN_SOURCE = /^\/(dev|test|bench|server)\/|@swathline\/server/;

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'INTERNET',
  'VIBRATE',
];
/** The development client's own local network entry is stripped from a release build. */
const IOS_PERMISSIONS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const permissionSchema = z.object({ $: z.record(z.string(), z.string()) });
const nativeConfigSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({
        manifest: z.object({
          manifest: z.object({ 'uses-permission': z.array(permissionSchema) }),
        }),
      }),
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
    }),
  }),
});

function runExpo(commandLine: string, cwd = '.'): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandLine.split(' ')], {
    cwd,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
}

function checkPermissions(): void {
  const { android, ios } = nativeConfigSchema.parse(
    JSON.parse(runExpo('config --type introspect --json')),
  )._internal.modResults;
  const androidNames = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidNames.sort(), ANDROID_PERMISSIONS);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    IOS_PERMISSIONS,
  );
}

function checkProductionBundle(platform: string): void {
  const directory = `output/bundles/production/_expo/static/js/${platform}`;
  const [bundlePath] = readdirSync(directory)
    .filter((name) => name.endsWith('.hbc'))
    .map((name) => join(directory, name));
  const sources = sourceMapSchema.parse(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  ).sources;
  assert.ok(
    sources.includes('/src/AppRoot.tsx'),
    `the ${platform} source map does not list /src/AppRoot.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${size} bytes; MAX_BUNDLE_BYTES is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} production modules`,
  );
}

checkPermissions();
runExpo('export --source-maps --output-dir output/bundles/production');
['ios', 'android'].forEach(checkProductionBundle);
runExpo('export', 'dev/phone');
console.log('dev/phone bundles for ios and android');
