import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import { cancelTicket, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('a correction changes only the given field of one passenger, and is logged', async () => {
  const company = await createTestCompany();
  const { id, passengers } = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  const { body: ticket } = await company.agent.patch(`/v1/tickets/${id}/passengers/A2`, {
    name: 'Rahima Begum',
  });

  expect(ticket.passengers).toEqual([passengers[0], { ...passengers[1], name: 'Rahima Begum' }]);
  expect(ticket.history.at(-1)).toMatchObject({ type: 'passenger_corrected' });
});

test('the passenger of a cancelled ticket cannot be corrected', async () => {
  const company = await createTestCompany();
  const { id } = await cancelTicket(company.agent, await createSoldTicket(company));

  const response = await company.agent.patch(`/v1/tickets/${id}/passengers/A1`, { name: 'Rahima Begum' });

  expect(response.body.code).toBe('INVALID_TICKET_STATUS');
});
