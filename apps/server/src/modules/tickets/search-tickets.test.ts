import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { TODAY, TOMORROW } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { createBooking, createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function searchTicketIds(client, query) {
  const { items } = await readBody(client.get('/v1/tickets', query));
  return items.map((ticket) => ticket.id);
}

test('a PNR in lower case with a dash finds exactly its ticket, whatever the dates', async () => {
  const company = await createTestCompany();
  const { id, pnr } = await createSoldTicket(company);
  await createSoldTicket(company);
  const query = ` ${pnr.slice(0, 4)}-${pnr.slice(4)} `.toLowerCase();

  expect(await searchTicketIds(company.supervisor, { query, toDate: '2020-01-01' })).toEqual([id]);
});

test.each([
  ['part of a name in another letter case', { name: 'Rahim Uddin' }, 'UDD'],
  ['part of a Bengali name', { name: 'রহিমা বেগম' }, 'বেগম'],
  ['a name that consists of PNR characters', { name: 'Farzanah' }, 'farzanah'],
  ['part of a phone in Bengali digits', { phone: '01811222333' }, '২২২-৩৩'],
  ['a phone without its last digit', { phone: '01811222333' }, '0181122233'],
  ['a phone with its country code', { phone: '01811222333' }, '+880 1811 222333'],
])('search finds a ticket by %s', async (_description, passenger, query) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { passenger, seatNumbers: ['A1', 'A2'] });
  await createSoldTicket(company);

  expect(await searchTicketIds(company.agent, { query })).toEqual([ticket.id]);
});

test('wildcard characters in a query are literal', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company);

  expect(await searchTicketIds(company.agent, { query: '%_%' })).toEqual([]);
});

test('the date range applies to the journey date', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { hoursUntilDeparture: 3 });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 30 });
  await createSoldTicket(company, { hoursUntilDeparture: 60 });

  const ticketIds = await searchTicketIds(company.agent, {
    query: 'Nusrat',
    fromDate: TOMORROW,
    toDate: TOMORROW,
  });

  expect(ticketIds).toEqual([ticket.id]);
});

test.each([
  ['query', { query: 'Nu' }],
  ['toDate', { fromDate: TOMORROW, toDate: TODAY }],
  ['cursor', { cursor: 'invalid' }],
])('an invalid %s gets a 400 that names it', async (field, query) => {
  const company = await createTestCompany();

  const response = await company.agent.get('/v1/tickets', query);

  expect(response).toMatchObject({ status: 400, body: { details: { fields: [{ field }] } } });
});

test("an empty query lists the counter's sales and bookings, newest first", async () => {
  const company = await createTestCompany();
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Cumilla counter', stopId: company.stops[1].id }),
  );
  await createSoldTicket(company, { client: await createSignedInUser(company, { counterId: counter.id }) });
  const sale = await createSoldTicket(company);
  const booking = await createBooking(company, { client: company.supervisor });
  const hold = await createHold(company);
  await company.agent.post(`/v1/tickets/${hold.id}/release`);

  expect(await searchTicketIds(company.agent, {})).toEqual([booking.id, sale.id]);
});

test('the next page continues after the cursor', async () => {
  const company = await createTestCompany();
  const olderTicket = await createSoldTicket(company);
  await createSoldTicket(company);
  const query = { query: 'Nusrat', limit: 1 };
  const { nextCursor } = await readBody(company.agent.get('/v1/tickets', query));

  expect(await searchTicketIds(company.agent, { ...query, cursor: nextCursor })).toEqual([olderTicket.id]);
});

test("search finds nothing of another company's", async () => {
  const ticket = await createSoldTicket(await createTestCompany());
  const { agent } = await createTestCompany();

  expect(await searchTicketIds(agent, { query: ticket.pnr })).toEqual([]);
  expect(await searchTicketIds(agent, { query: 'Nusrat' })).toEqual([]);
});
