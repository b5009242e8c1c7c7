import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from '@bus/dev-server/expo-cli';
import { type LinkedModule, listLinkedModules } from './autolinking';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
];

const ANDROID_ONLY_MODULE = 'react-native-bluetooth-classic';
const ADAPTER_MODULES = [
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'react-native-ble-manager',
];

function listAdapterModules(modules: LinkedModule[]): string[] {
  return [...ADAPTER_MODULES, ANDROID_ONLY_MODULE].filter((name) =>
    modules.some(({ packageName }) => packageName === name),
  );
}

/** Merges the app's manifest with its libraries' manifests, as Gradle does. */
function listAndroidPermissions(projectDirectory: string, modules: LinkedModule[]): string[] {
  const sourceDirectories = modules.flatMap(({ projects }) =>
    projects.flatMap((project) => project.sourceDir ?? []),
  );
  const elements = [join(projectDirectory, 'android/app'), ...sourceDirectories]
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(
      (path) =>
        readFileSync(path, 'utf8')
          .replace(/<!--.*?-->/gs, '')
          .match(/<uses-permission[^>]*>/g) ?? [],
    );

  const getName = (element: string): string =>
    element.replace(/.*android:name="(?:android\.permission\.)?([^"]+)".*/s, '$1');
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function listIosUsageKeys(projectDirectory: string): string[] {
  const infoPlist = readFileSync(join(projectDirectory, 'ios/BusTicketCounter/Info.plist'), 'utf8');
  return (infoPlist.match(/NS\w+UsageDescription/g) ?? []).sort();
}

/** Generates both native projects from a copy of the app's configuration, and checks permissions and linking. */
export async function checkNativeProjects(appDirectory: string, projectDirectory: string): Promise<void> {
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(appDirectory, name), join(projectDirectory, name), { recursive: true });
  }
  await runExpo(projectDirectory, ['prebuild', '--no-install']);

  const androidModules = listLinkedModules(appDirectory, 'android');
  assert.deepEqual(listAdapterModules(androidModules), [...ADAPTER_MODULES, ANDROID_ONLY_MODULE]);
  assert.deepEqual(listAdapterModules(listLinkedModules(appDirectory, 'ios')), ADAPTER_MODULES);
  assert.deepEqual(listAndroidPermissions(projectDirectory, androidModules), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(listIosUsageKeys(projectDirectory), EXPECTED_IOS_USAGE_KEYS);
}
