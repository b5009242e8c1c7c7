import { readFile } from 'node:fs/promises';
import type { Api } from '@bus/server/http/api';
import type { DevEnvironment } from '../environment';
import { analyticsPanel } from './analytics-panel';
import { clockPanel } from './clock-panel';
import { companiesPanel } from './companies-panel';
import { emailsPanel } from './emails-panel';
import type { ConsolePanel } from './panel';
import { pushPanel } from './push-panel';
import { paymentGatewayPanel } from './payment-gateway-panel';

// prettier-ignore
const PANELS: ConsolePanel[] = [
  analyticsPanel,
  clockPanel,
  companiesPanel,
  emailsPanel,
  paymentGatewayPanel,
  pushPanel,
];

export function registerDevConsole(api: Api, environment: DevEnvironment): void {
  for (const panel of PANELS) panel.registerEndpoints(api, environment);

  api.get('/dev', async (_request, reply) => {
    reply.type('text/html; charset=utf-8');
    return readFile(new URL('console.html', import.meta.url));
  });

  api.get('/dev/panels', () =>
    Promise.all(
      PANELS.map(async (panel) => ({ title: panel.title, rows: await panel.listRows(environment) })),
    ),
  );
}
