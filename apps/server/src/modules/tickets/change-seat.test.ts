import { expect, test } from 'vitest';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import {
  createBooking,
  createSoldTicket,
  getSeat,
  getSeatMap,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function createTicketOnSeatA1(createTicket = createSoldTicket) {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 3 });
  return { company, trip, ticket: await createTicket(company, { trip }) };
}

async function requestSeatChange({ company, trip, ticket }, newSeatNumber) {
  const { seatMapVersion } = await getSeatMap(company.agent, trip);
  return company.agent.post(`/v1/tickets/${ticket.id}/change-seat`, {
    seatNumber: 'A1',
    newSeatNumber,
    seatMapVersion,
  });
}

test('a seat change moves the passenger and is logged', async () => {
  const { body: ticket } = await requestSeatChange(await createTicketOnSeatA1(), 'B2');

  expect(ticket).toMatchObject({ seatNumbers: ['B2'], passengers: [{ seatNumber: 'B2' }] });
  expect(ticket.history.at(-1)).toMatchObject({
    type: 'seat_changed',
    details: { previousSeatNumbers: ['A1'], seatNumbers: ['B2'] },
  });
});

test('a seat change frees the old seat and takes the new one', async () => {
  const sale = await createTicketOnSeatA1();

  await requestSeatChange(sale, 'B2');

  expect(await getSeat(sale.company.agent, sale.trip, 'A1')).toMatchObject({ status: 'free' });
  expect(await getSeat(sale.company.agent, sale.trip, 'B2')).toMatchObject({ status: 'sold' });
});

test('a booking can be sold after a seat change', async () => {
  const booking = await createTicketOnSeatA1(createBooking);
  const { body: ticket } = await requestSeatChange(booking, 'B2');

  const response = await requestSale(booking.company.agent, ticket);

  expect(response.body).toMatchObject({ status: 'sold', seatNumbers: ['B2'] });
});

test('a passenger cannot move to a taken seat', async () => {
  const sale = await createTicketOnSeatA1();
  await createSoldTicket(sale.company, { trip: sale.trip, seatNumbers: ['B2'], fromIndex: 1 });

  expect((await requestSeatChange(sale, 'B2')).body.code).toBe('SEAT_TAKEN');
});

test('a passenger cannot move to a seat that the coach lacks', async () => {
  const response = await requestSeatChange(await createTicketOnSeatA1(), 'Z9');

  expect(response.body.details.fields).toMatchObject([{ field: 'newSeatNumber' }]);
});

test('a seat cannot change after departure', async () => {
  const sale = await createTicketOnSeatA1();
  await advanceClock({ hours: 4 });

  expect((await requestSeatChange(sale, 'B2')).body.code).toBe('TRIP_DEPARTED');
});
