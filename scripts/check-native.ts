import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { runCommand } from '@bus/server/commands/process';
import { checkBundles } from './native/check-bundles';
import { checkNativeProjects } from './native/check-native-projects';

const APP_DIRECTORY = resolve('apps/mobile');
const OUTPUT_DIRECTORY = resolve(APP_DIRECTORY, 'dist');

// A release build requires an HTTPS address. Nothing connects to this one.
process.env.EXPO_PUBLIC_API_URL = 'https://server.invalid';

await runCommand(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await checkNativeProjects(APP_DIRECTORY, resolve(OUTPUT_DIRECTORY, 'prebuild'));
  await rm(OUTPUT_DIRECTORY, { recursive: true });
  await checkBundles(APP_DIRECTORY, OUTPUT_DIRECTORY);
  console.log('The Android and iOS checks passed');
});
