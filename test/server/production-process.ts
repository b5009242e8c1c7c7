import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LISTENING_PATTERN = /listening at (http:\/\/[\d.:]+)/;

/** Runs a file of apps/server/src to its end, with `environment` as its only variables. */
export function runServerScript(path, args, environment) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', `apps/server/src/${path}`, ...args],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts the production entry on a free loopback port. `stop` sends a signal and resolves to the exit code. */
export async function spawnProductionServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = LISTENING_PATTERN.exec(line);
      if (match) resolve(match[1]);
    });
    exit.then(([exitCode]) => reject(new Error(`The server exited with status ${exitCode}`)));
  });

  async function stopServer(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url, stop: stopServer };
}
