import { expect, test } from 'vitest';
import { runJobs } from '@bus/test/clock';
import { OVERPAYMENT_REFUND, startQrSale, WITHOUT_CALLBACK } from '@bus/test/factories/charges';
import { getTicket, requestSale } from '@bus/test/factories/tickets';
import { setChargeStatus, setGatewayMode } from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

const server = setUpTestServer();

async function runJobsWithoutBackoff() {
  await server.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await runJobs();
}

test('cancelling a charge is still retried after 10 gateway timeouts', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', WITHOUT_CALLBACK);
  await setGatewayMode(company, 'timeout');
  await requestSale(company.agent, ticket);
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) await runJobsWithoutBackoff();
  await setGatewayMode(company, 'normal');

  await runJobsWithoutBackoff();

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});
