import { anonymousClient, readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import {
  createBooking,
  createHold,
  createSoldTicket,
  getTicket,
  refundTicket,
} from '@bus/test/factories/tickets';
import { createTrip } from '@bus/test/factories/network';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

const server = setUpTestServer();
let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function listVersions(client = company.agent) {
  return (await readBody(client.get('/v1/offline/ticket-versions'))).items;
}

async function listIds(client) {
  return (await listVersions(client)).map((item) => item.id).sort();
}

async function getVersion(ticket) {
  return (await listVersions()).find((item) => item.id === ticket.id).version;
}

async function insertTicketCopies(ticket, copyCount) {
  await sql`
    with copy as (
      insert into ticket
      select (jsonb_populate_record(ticket, jsonb_build_object('id', gen_random_uuid(), 'pnr', number::text))).*
      from ticket, generate_series(1, ${copyCount}::int) as number where id = ${ticket.id}
      returning id, company_id
    )
    insert into passenger (ticket_id, passenger_index, company_id, seat_number, name, phone, gender)
    select id, 0, company_id, 'A1', 'Nusrat Jahan', '01700000123', 'female' from copy
  `.execute(server.db);
}

test.each(['ticket-versions', 'tickets'])('/offline/%s needs a session', async (resource) => {
  expect((await anonymousClient.get(`/v1/offline/${resource}`)).status).toBe(401);
});

describe('the version list', () => {
  test('has the sales and bookings of every user at the counter', async () => {
    const sale = await createSoldTicket(company);
    const booking = await createBooking(company, { client: company.supervisor });

    expect(await listIds()).toEqual([sale.id, booking.id]);
  });

  test('omits holds, released or not', async () => {
    await createHold(company);
    const releasedHold = await createHold(company);
    await readBody(company.agent.post(`/v1/tickets/${releasedHold.id}/release`));

    expect(await listIds()).toEqual([]);
  });

  test("omits another counter's tickets", async () => {
    const counter = await readBody(
      company.admin.post('/v1/counters', { name: 'Cumilla counter', stopId: company.stops[1].id }),
    );
    await createSoldTicket(company);

    expect(await listIds(await createSignedInUser(company, { counterId: counter.id }))).toEqual([]);
  });

  test('is empty for a user without a counter', async () => {
    await createSoldTicket(company);

    expect(await listIds(company.admin)).toEqual([]);
  });

  test.each([
    [7, 1],
    [8, 0],
  ])('%i days after the journey has %i tickets', async (dayCount, expectedCount) => {
    await createSoldTicket(company, { hoursUntilDeparture: 3 });

    await advanceClock({ hours: dayCount * 24 });
    await company.agent.renewSession();

    expect(await listIds()).toHaveLength(expectedCount);
  });

  test('keeps the 2,000 journeys nearest to today', async () => {
    const nearestTicket = await createSoldTicket(company, { hoursUntilDeparture: 3 });
    await insertTicketCopies(await createSoldTicket(company, { hoursUntilDeparture: 100 }), 2000);

    const ids = await listIds();

    expect(ids).toHaveLength(2000);
    expect(ids).toContain(nearestTicket.id);
  });
});

describe('a version', () => {
  test.each([
    ['a refund', (ticket) => refundTicket(company.agent, ticket)],
    [
      'a corrected name',
      (ticket) =>
        readBody(company.agent.patch(`/v1/tickets/${ticket.id}/passengers/A1`, { name: 'Rafiq Mia' })),
    ],
    [
      'a departure',
      ({ tripId, boardingStopId }) =>
        readBody(company.supervisor.post(`/v1/trips/${tripId}/depart`, { stopId: boardingStopId })),
    ],
    ['the departure time', () => advanceClock({ hours: 1 })],
  ])('changes after %s', async (_description, changeTicket) => {
    const ticket = await createSoldTicket(company, { hoursUntilDeparture: 0.5 });
    const previousVersion = await getVersion(ticket);

    await changeTicket(ticket);

    expect(await getVersion(ticket)).not.toBe(previousVersion);
  });

  test('stays the same after another sale on the trip', async () => {
    const trip = await createTrip(company);
    const ticket = await createSoldTicket(company, { trip });
    const previousVersion = await getVersion(ticket);

    await createSoldTicket(company, { trip, seatNumbers: ['B1'] });

    expect(await getVersion(ticket)).toBe(previousVersion);
  });
});

describe('a batch', () => {
  test('has each ticket as its own endpoint returns it', async () => {
    const tickets = [await createSoldTicket(company), await createBooking(company)];

    const response = await company.agent.get('/v1/offline/tickets', {
      ids: tickets.map(({ id }) => id).join(),
    });

    for (const ticket of tickets)
      expect(response.body.items).toContainEqual(await getTicket(company.agent, ticket));
  });

  test("omits another company's ticket", async () => {
    const ticket = await createSoldTicket(await createTestCompany());

    const response = await company.agent.get('/v1/offline/tickets', { ids: ticket.id });

    expect(response.body.items).toEqual([]);
  });

  test.each([
    ['no id', ''],
    ['a malformed id', 'KXM7TPQ3'],
    ['101 ids', Array(101).fill('01a3185c-5000-7000-8000-000000000001').join()],
  ])('with %s is refused', async (_description, ids) => {
    const response = await company.agent.get('/v1/offline/tickets', { ids });

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});
