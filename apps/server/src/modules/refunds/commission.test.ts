import { expect, test } from 'vitest';
import { updateUser } from '@bus/test/factories/accounts';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { cancelTicket, createSoldTicket, refundTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries, sumTicketLedger } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();
const cancelRules = [{ minHoursBeforeDeparture: 24, feePercent: 10 }];

test("another agent's refund reverses the seller's commission at the rate of the sale", async () => {
  const company = await createTestCompany({ cancelRules, agent: { commissionRate: 0.05 } });
  const payer = await createSignedInUser(company, { commissionRate: 0.1 });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
  await updateUser(company, company.agent.user, { commissionRate: 0.2 });

  await refundTicket(payer, ticket);

  expect((await listTicketLedgerEntries(server, ticket)).at(-1)).toMatchObject({
    type: 'commission',
    userId: company.agent.user.id,
    amountCents: -5000,
  });
});

test('a seat that is cancelled at a 100% fee keeps its commission when the other seat is refunded', async () => {
  const company = await createTestCompany({ cancelRules, agent: { commissionRate: 0.05 } });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'], hoursUntilDeparture: 5 });
  await cancelTicket(company.agent, ticket, { seatNumbers: ['A1'] });

  await refundTicket(company.supervisor, ticket, { feeWaiverReason: 'Illness' });

  expect(await sumTicketLedger(server, ticket, 'commission')).toBe(2500);
});
