import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLYFILL_URL = new URL('./node-20-polyfill.js', import.meta.url).href;

const EXPO_ENVIRONMENT = {
  // With these three, Expo needs no network and no display.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The TypeScript configuration is at the repository's root, and Expo's search for it fails on Node 20.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, ['--import', POLYFILL_URL, EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(
  projectDirectory: string,
  args: string[],
  environment?: Record<string, string>,
): Promise<void> {
  const child = spawnExpo(projectDirectory, args, environment);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`"expo ${args.join(' ')}" exited with status ${child.exitCode}`);
}
