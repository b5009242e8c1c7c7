import { addDays } from '@bus/contract';
import { readBody } from '@bus/test/api-client';
import { setClock } from '@bus/test/clock';
import { signIn } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from './demo-network';
import { seedDemoData } from './seed-demo-data';

const server = setUpTestServer();

test.each([
  ['a first start', '2027-01-09', '09:41'],
  ['a start three weeks later, just after midnight', '2027-01-30', '00:05'],
])(
  'after %s, DEMO has upcoming departures and a month of sales',
  { timeout: 240_000 },
  async (_description, today, time) => {
    await setClock(`${today}T${time}:00+06:00`);

    await seedDemoData(server.environment);

    const agent = await signIn('DEMO', 'agent1', DEMO_PASSWORD);
    const dashboard = await readBody(agent.get('/v1/dashboard'));
    const report = await readBody(
      agent.get('/v1/reports/sales', { groupBy: 'date', fromDate: addDays(today, -30), toDate: today }),
    );
    expect(dashboard.upcomingDepartures).toHaveLength(5);
    expect(report.rows.filter((row) => row.grossSalesCents > 0)).toHaveLength(31);
  },
);
