import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, resolveModule } from '../expo.mjs';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE up to API 32',
  'WRITE_EXTERNAL_STORAGE up to API 32',
];

/** expo-secure-store depends on androidx.biometric, whose manifest is not among the packages, and which asks for these. */
const ANDROID_BLOCKED = ['USE_BIOMETRIC', 'USE_FINGERPRINT'];

const IOS_USAGE_TEXTS = {
  NSPhotoLibraryUsageDescription:
    'Video Stamp opens the photos and videos that you choose, and reads when they were taken. They stay on this device.',
  NSPhotoLibraryAddUsageDescription: 'Video Stamp saves your stamped copies to your photo library.',
  // The development client takes this one out of release builds.
  NSLocalNetworkUsageDescription:
    'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
};

const readManifest = async (path) => (await configPlugins.XML.readXMLAsync({ path })).manifest;

function autolinking(command, platform) {
  const args = [resolveModule('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP, encoding: 'utf8' }));
}

function libraryManifests() {
  const { modules } = autolinking('resolve', 'android');
  const { dependencies } = autolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map((d) => d.platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Gradle adds each library's permissions to the app's, whose own entry wins and may remove one. */
export async function checkAndroid(project) {
  const app = await readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));
  const libraries = await Promise.all(libraryManifests().map(readManifest));
  const entries = [...libraries, app].flatMap((manifest) => manifest?.['uses-permission'] ?? []);
  const merged = new Map(entries.map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]));
  const permissions = [...merged]
    .filter(([, entry]) => entry['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': last }]) => (last ? `${name} up to API ${last}` : name));

  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  for (const name of ANDROID_BLOCKED)
    assert.equal(merged.get(name)?.['tools:node'], 'remove', `${name} is not blocked`);
  const filters = app.application[0].activity.flatMap((activity) => activity['intent-filter'] ?? []);
  for (const name of ['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE']) {
    const types = filters
      .find(({ action }) => action[0].$['android:name'] === name)
      ?.data.map(({ $ }) => $['android:mimeType']);
    assert.deepEqual(types, ['image/*', 'video/*'], `The gallery could not share by ${name}`);
  }
  assert.equal(app.application[0].$['android:allowBackup'], 'false', 'Media would go into cloud backups');
  const shared = readFileSync(join(project, 'android/app/src/main/res/xml/share_download_paths.xml'), 'utf8');
  assert.match(shared, /<files-path [^>]*path="media\/projects\/"/, "A batch's files could not be shared");
}

export function checkIos(project) {
  const info = plist.default.parse(readFileSync(join(project, 'ios/VideoStamp/Info.plist'), 'utf8'));
  const usageTexts = Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')));

  assert.deepEqual(usageTexts, IOS_USAGE_TEXTS);
  assert.deepEqual(info.UIBackgroundModes ?? [], []);
  const extension = plist.default.parse(readFileSync(join(project, 'ios/expo-sharing-extension/Info.plist'), 'utf8'));
  const schemes = info.CFBundleURLTypes.flatMap(({ CFBundleURLSchemes }) => CFBundleURLSchemes);
  assert.ok(schemes.includes(extension.MainTargetUrlScheme), 'The share extension could not open the app');
  // WatermelonDB's pod needs this one, and CocoaPods finds it only if it is linked.
  assert.ok(autolinking('react-native-config', 'ios').dependencies['@nozbe/simdjson'], 'simdjson is not linked');
}
