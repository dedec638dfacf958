// Exports the production bundles, and checks their content, their size and the app's permissions.
import { deepEqual, ok } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 10_000_000;
// three's CommonJS build calls a function that only Node has.
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|tools)\/|three\.cjs$/;
const ANDROID_PERMISSIONS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
const IOS_ENTITLEMENTS = ['com.apple.developer.applesignin'];
const IOS_USAGE_DESCRIPTIONS = [
  'NSPhotoLibraryAddUsageDescription',
  // expo-dev-client adds this one, and removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

function runExpo(...expoArguments: string[]): string {
  return execFileSync('npx', ['expo', ...expoArguments], {
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { size } = statSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );
  ok(sources.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
  deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  ok(
    size <= MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
}

function checkPermissions({ ios, android }: NativeConfig): void {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  deepEqual(Object.keys(ios.entitlements), IOS_ENTITLEMENTS);
  deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    IOS_USAGE_DESCRIPTIONS,
  );
}

checkPermissions(JSON.parse(runExpo('config', '--type=introspect', '--json'))._internal.modResults);

runExpo(
  'export',
  '--platform=ios',
  '--platform=android',
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
);
const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, 'metadata.json'),
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
