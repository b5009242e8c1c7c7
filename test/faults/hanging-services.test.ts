import { CONCURRENT_JOB_COUNT, startWorker } from '@bus/server/jobs/worker';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { readBody } from '../api-client';
import { startQrSale } from '../factories/charges';
import { createUser } from '../factories/companies';
import { createCompanyWithTrip, delayTrip } from '../factories/departures';
import { registerPushDevice } from '../factories/notifications';
import { createSoldTicket, requestSale } from '../factories/tickets';
import { sendGatewayCallback } from '../payment-gateway';
import { setUpTestServer } from '../server/set-up-test-server';
import { waitUntil } from './support/wait-until';

const server = setUpTestServer();
let worker;

beforeAll(() => {
  worker = startWorker(server.pool, server.environment);
});

afterAll(() => worker.stop());

/**
 * Makes `service[methodName]` hang until the test ends, and runs `startCall` until `callCount` calls hang.
 * There is no timeout, so a sale that waits for one of these calls never completes.
 */
async function startHangingCalls(service, methodName, callCount, startCall) {
  const originalMethod = service[methodName];
  const pendingRequests = [];
  let resumeCalls;
  const resumption = new Promise((resolve) => (resumeCalls = resolve));
  const spy = vi.spyOn(service, methodName).mockImplementation(async (...args) => {
    await resumption;
    return originalMethod(...args);
  });
  onTestFinished(async () => {
    resumeCalls();
    await Promise.all(pendingRequests);
    spy.mockRestore();
  });

  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    pendingRequests.push(startCall(callIndex));
    await waitUntil(() => spy.mock.calls.length > callIndex);
  }
}

test.for([
  {
    name: 'charge requests',
    methodName: 'createQrCharge',
    startCall: (company, payment) => company.agent.post(`/v1/payments/${payment.id}/charge`),
  },
  {
    name: 'status polls',
    methodName: 'getStatus',
    startCall: (company, payment) => company.agent.post(`/v1/payments/${payment.id}/poll`),
  },
  {
    name: 'callbacks',
    methodName: 'getStatus',
    startCall: (company, payment) => sendGatewayCallback(company, payment.id),
  },
])('a ticket sells for cash while its $name hang at the gateway', async ({ methodName, startCall }) => {
  const { company, ticket, payment } = await startQrSale();
  const gateway = server.paymentGateways.get(company.code);
  const poolSize = server.pool.options.max;
  await startHangingCalls(gateway, methodName, poolSize + 1, () => startCall(company, payment));

  const sale = await readBody(requestSale(company.agent, ticket));

  expect(sale.status).toBe('sold');
});

test('a cash sale completes while every job worker hangs at the SMTP server', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await startHangingCalls(server.mailer, 'sendEmail', CONCURRENT_JOB_COUNT, (callIndex) =>
    createUser(company, { email: `user${callIndex}@example.com` }),
  );

  const sale = await createSoldTicket(company, { trip });

  expect(sale.status).toBe('sold');
});

test('a cash sale on a delayed trip completes while every job worker hangs at the push service', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await registerPushDevice(company.agent);
  await startHangingCalls(server.notifier, 'sendMessages', CONCURRENT_JOB_COUNT, (callIndex) =>
    delayTrip(company, trip, callIndex + 1),
  );

  const sale = await createSoldTicket(company, { trip });

  expect(sale.status).toBe('sold');
});
