// Asserts the native settings that app.json and its plugins produce. Writes no files.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  // expo-screen-capture registers a callback that needs it at start-up on Android 14 and later.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [expoCliPath, 'config', '--type', 'introspect', '--json'],
    { cwd: rootDirectory, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(rootDirectory, relativePath), 'utf8'));
}

/** Gradle merges the permissions of every installed library into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(readJson('package-lock.json').packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) =>
      path.join(rootDirectory, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

function getName(element) {
  return element.$['android:name'];
}

function listPromptKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android requests only the expected permissions', () => {
  const permissions = manifest['uses-permission'];
  const blockedNames = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const mergedNames = new Set([...permissions.map(getName), ...listLibraryPermissions()]);

  const requestedNames = [...mergedNames].filter((name) => !blockedNames.includes(name));

  assert.deepEqual(requestedNames.sort(), EXPECTED_ANDROID_PERMISSIONS);
});

test('Android requests storage access only up to Android 9', () => {
  const permission = manifest['uses-permission'].find(
    (element) => getName(element) === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );

  assert.equal(permission.$['android:maxSdkVersion'], '28');
});

test('Android can query both WhatsApp packages', () => {
  const packageNames = manifest.queries.flatMap((query) => query.package ?? []).map(getName);

  assert.deepEqual(packageNames, ['com.whatsapp', 'com.whatsapp.w4b']);
});

test('Android backup is off', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('AsyncStorage on Android holds 1024 MB', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  assert.equal(property?.value, '1024');
});

test('iOS can query the WhatsApp scheme', () => {
  assert.deepEqual(ios.infoPlist.LSApplicationQueriesSchemes, ['whatsapp']);
});

test('iOS declares only the expected permission prompts', () => {
  assert.deepEqual(listPromptKeys(ios.infoPlist), EXPECTED_IOS_PROMPT_KEYS);
});

for (const language of ['en', 'ar']) {
  test(`iOS has every permission prompt in language=${language}`, () => {
    const strings = readJson(config.locales[language]).ios;

    assert.deepEqual(listPromptKeys(strings), EXPECTED_IOS_PROMPT_KEYS);
  });
}
