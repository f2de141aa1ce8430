/** Bundles for iOS and Android, generates both native projects, and checks what they ask for. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import plist from '@expo/plist';
import { expo } from './expo.mjs';

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];
expo(['export', ...platforms, '--output-dir', 'build/native', ...bytecode], {
  // These bundles are never shipped, and a release bundle is refused without the addresses.
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
});

const generatedHere = ['ios', 'android'].filter((folder) => !existsSync(folder));
expo(['prebuild', '--no-install']);

const text = (path) => readFileSync(path, 'utf8');
const plistAt = (path) => plist.default.parse(text(`ios/StandWind/${path}`));

assert.deepEqual(Object.keys(plistAt('StandWind.entitlements')).sort(), [
  'com.apple.developer.icloud-container-environment',
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
  'com.apple.developer.ubiquity-container-identifiers',
  'com.apple.developer.ubiquity-kvstore-identifier',
  'com.apple.security.application-groups',
]);

const info = plistAt('Info.plist');
assert.deepEqual(
  // The development client adds the local network's, and takes it out of a release build.
  Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
  ),
  ['NSLocationWhenInUseUsageDescription'],
);
assert.deepEqual([...info.UIBackgroundModes].sort(), ['fetch', 'processing']);
assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
assert.equal(info.NSUbiquitousContainers, undefined);
assert.equal(info.NSSupportsLiveActivities, undefined);

const manifest = text('android/app/src/main/AndroidManifest.xml');
const permissions = (removed) =>
  manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="[\w.]+\.(\w+)"/)[1])
    .sort();
assert.deepEqual(permissions(false), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BILLING',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
]);
assert.deepEqual(permissions(true), [
  'READ_EXTERNAL_STORAGE',
  'RECEIVE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.match(manifest, /android:allowBackup="true"/);
assert.match(manifest, /\.widget\.StandWind"/);
assert.match(text('android/gradle.properties'), /AsyncStorage_db_size_in_MB=20/);

for (const folder of generatedHere) rmSync(folder, { recursive: true });
console.log('Entitlements, usage strings and permissions are as intended.');
