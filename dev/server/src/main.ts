import { once } from 'node:events';
import { runCommand, waitForShutdownSignal } from '@bus/server/commands/process';
import { startWorker } from '@bus/server/jobs/worker';
import { createLogger } from '@bus/server/logger';
import { getDatabaseUrl } from './databases';
import { DEMO_PASSWORD, DEMO_USERS } from './demo/demo-network';
import { seedDemoData } from './demo/seed-demo-data';
import { buildDevApp, PREVIEW_PORT } from './dev-app';
import { closeDevEnvironment, createDevEnvironment } from './environment';
import { spawnExpo } from './expo-cli';

const SERVER_PORT = 3000;

function printInstructions(): void {
  const usernames = ['admin', ...DEMO_USERS.map((user) => user.username)];
  console.log(`
  App          http://localhost:${PREVIEW_PORT}
  API          http://localhost:${SERVER_PORT} (described at /openapi.json)
  Dev console  http://localhost:${SERVER_PORT}/dev

  Company DEMO   ${usernames.join(', ')}
  Company EMPTY  admin
  Password       ${DEMO_PASSWORD}
`);
}

await runCommand(async () => {
  const environment = await createDevEnvironment(getDatabaseUrl(), createLogger('warn'));
  console.log('Preparing demo data');
  await seedDemoData(environment);

  const app = buildDevApp(environment);
  await app.listen({ host: process.env.HOST ?? 'localhost', port: SERVER_PORT });
  const worker = startWorker(environment.pool, environment);
  const expo = spawnExpo('dev/mobile', ['start', '--dev-client', '--port', String(PREVIEW_PORT)]);
  printInstructions();

  await Promise.race([waitForShutdownSignal(), once(expo, 'exit')]);
  process.exitCode = expo.exitCode ?? 0;
  expo.kill();
  await app.close();
  await worker.stop();
  await closeDevEnvironment(environment);
});
