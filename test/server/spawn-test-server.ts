import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a test server in its own process, for Jest and Playwright. It also stops when this process exits. */
export async function spawnTestServer(previewDirectory) {
  const child = fork('test/server/server-process.ts', previewDirectory ? [previewDirectory] : [], {
    execArgv: ['--import', 'tsx'],
    // Differs from the time zones of the test companies and the browser.
    env: { ...process.env, TZ: 'America/Los_Angeles' },
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (message?.url === undefined) throw new Error(`The test server exited with status ${message}`);
  process.env.TEST_SERVER_URL = message.url;

  return {
    ...message,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
