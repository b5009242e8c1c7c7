import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { createHold, createSoldTicket, requestSale } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();
const CARD_PAYMENT = { method: 'card', reference: '004217' };

async function createAgentAtOtherCounter(company) {
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Cumilla counter', stopId: company.stops[1].id }),
  );
  return createSignedInUser(company, { counterId: counter.id });
}

test.each(['card', 'qr'])('a %s sale records its typed reference', async (method) => {
  const payment = { method, reference: 'TX42' };

  const ticket = await createSoldTicket(await createTestCompany(), { payment });

  const [saleEntry] = await listTicketLedgerEntries(server, ticket);
  expect(ticket).toMatchObject({ status: 'sold', payments: [{ ...payment, status: 'paid' }] });
  expect(saleEntry).toMatchObject({ ...payment, isGatewayCharge: false });
});

test.each(['card', 'qr'])('without a gateway, a %s sale needs a reference', async (method) => {
  const company = await createTestCompany();

  const response = await requestSale(company.agent, await createHold(company), { payment: { method } });

  expect(response).toMatchObject({
    status: 400,
    body: { details: { fields: [{ field: 'payment.reference' }] } },
  });
});

test('a QR reference that another counter used is refused in any letter case', async () => {
  const company = await createTestCompany();
  const client = await createAgentAtOtherCounter(company);
  await createSoldTicket(company, { client, payment: { method: 'qr', reference: 'TX42' } });

  const response = await requestSale(company.agent, await createHold(company), {
    payment: { method: 'qr', reference: ' tx42 ' },
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'PAYMENT_REFERENCE_USED' } });
});

test('a card reference that the counter used today is refused', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { payment: CARD_PAYMENT });

  const response = await requestSale(company.agent, await createHold(company), { payment: CARD_PAYMENT });

  expect(response.body.code).toBe('PAYMENT_REFERENCE_USED');
});

test('a card reference can repeat at another counter', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, {
    client: await createAgentAtOtherCounter(company),
    payment: CARD_PAYMENT,
  });

  const ticket = await createSoldTicket(company, { payment: CARD_PAYMENT });

  expect(ticket.status).toBe('sold');
});

test('a card reference can repeat on the next business date', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { payment: CARD_PAYMENT });
  await advanceClock({ hours: 15 });
  await Promise.all([company.agent.renewSession(), company.admin.renewSession()]);

  const ticket = await createSoldTicket(company, { payment: CARD_PAYMENT });

  expect(ticket.status).toBe('sold');
});

test('a fare of 0 sells by QR without a charge', async () => {
  const ticket = await createSoldTicket(await createTestCompany({ fareCents: 0 }), {
    payment: { method: 'qr' },
  });

  expect(ticket).toMatchObject({ status: 'sold', payments: [{ amountCents: 0, isGatewayCharge: false }] });
});
