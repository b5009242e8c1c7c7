import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  cancelTicket,
  createSoldTicket,
  getTicket,
  refundTicket,
  requestPayout,
  requestRefund,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

/** Sells two seats of 500.00 as an agent whose refund limit is 500.00. */
async function createTicketOverLimit() {
  const company = await createTestCompany({ fareCents: 50_000, agent: { refundLimitCents: 50_000 } });
  return { company, ticket: await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] }) };
}

async function createRefundOverLimit() {
  const { company, ticket } = await createTicketOverLimit();
  const { refunds } = await cancelTicket(company.agent, ticket);
  return { company, ticket, refund: refunds[0] };
}

function requestApproval(client, refund) {
  return client.post(`/v1/refunds/${refund.id}/approve`);
}

async function listItems(client, path, query) {
  return (await readBody(client.get(path, query))).items;
}

test("an agent's refund over the limit changes nothing", async () => {
  const { company, ticket } = await createTicketOverLimit();

  const response = await requestRefund(company.agent, ticket);

  expect(response).toMatchObject({ status: 409, body: { code: 'REFUND_APPROVAL_REQUIRED' } });
  expect(await getTicket(company.agent, ticket)).toEqual(ticket);
  expect(await listItems(company.supervisor, '/v1/notifications')).toEqual([]);
});

test('seat-by-seat refunds need approval once they add up to more than the limit', async () => {
  const { company, ticket } = await createTicketOverLimit();
  await refundTicket(company.agent, ticket, { seatNumbers: ['A1'] });

  const response = await requestRefund(company.agent, ticket, { seatNumbers: ['A2'] });

  expect(response.body.code).toBe('REFUND_APPROVAL_REQUIRED');
});

test('cancelling over the limit notifies supervisors', async () => {
  const { company, ticket } = await createRefundOverLimit();

  expect(await listItems(company.supervisor, '/v1/notifications')).toMatchObject([
    { kind: 'refund_approval_requested', refId: ticket.id },
  ]);
});

test('an agent cannot pay a refund over the limit before its approval', async () => {
  const { company, refund } = await createRefundOverLimit();

  const response = await requestPayout(company.agent, refund);

  expect(refund).toMatchObject({ isAwaitingApproval: true, payoutMethods: [] });
  expect(response.body.code).toBe('REFUND_APPROVAL_REQUIRED');
});

test('an agent can pay a refund over the limit after its approval', async () => {
  const { company, refund } = await createRefundOverLimit();
  await requestApproval(company.supervisor, refund);

  const response = await requestPayout(company.agent, refund);

  expect(response.body).toMatchObject({ status: 'paid', approvedByUserId: company.supervisor.user.id });
});

test('a repeated approval notifies the agent once', async () => {
  const { company, refund } = await createRefundOverLimit();

  await requestApproval(company.supervisor, refund);
  await requestApproval(company.admin, refund);

  expect(await listItems(company.agent, '/v1/notifications')).toMatchObject([{ kind: 'refund_approved' }]);
});

test('a supervisor can pay a refund over the limit', async () => {
  const { company, refund } = await createRefundOverLimit();

  const response = await requestPayout(company.supervisor, refund);

  expect(response.body.status).toBe('paid');
});

test('an agent cannot approve a refund', async () => {
  const { company, refund } = await createRefundOverLimit();

  expect(await requestApproval(company.agent, refund)).toMatchObject({ status: 403 });
});

test('the list of refunds due leaves out paid ones', async () => {
  const { company, ticket } = await createRefundOverLimit();
  await refundTicket(company.agent, await createSoldTicket(company));

  const refunds = await listItems(company.agent, '/v1/refunds/due');

  expect(refunds).toMatchObject([{ pnr: ticket.pnr, passengerName: 'Nusrat Jahan', amountCents: 100_000 }]);
});

test('the list can be limited to refunds that await approval', async () => {
  const { company, refund } = await createRefundOverLimit();
  await cancelTicket(company.agent, await createSoldTicket(company));

  const refunds = await listItems(company.supervisor, '/v1/refunds/due', { filter: 'awaitingApproval' });

  expect(refunds).toMatchObject([{ id: refund.id }]);
});

test("another company's refund is not listed", async () => {
  await createRefundOverLimit();
  const { supervisor } = await createTestCompany();

  expect(await listItems(supervisor, '/v1/refunds/due')).toEqual([]);
});

test.each([
  ['approved', requestApproval],
  ['paid', requestPayout],
])("another company's refund cannot be %s", async (_action, sendRequest) => {
  const { refund } = await createRefundOverLimit();
  const { supervisor } = await createTestCompany();

  expect(await sendRequest(supervisor, refund)).toMatchObject({ status: 404 });
});
