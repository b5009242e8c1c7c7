import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock, TOMORROW } from '@bus/test/clock';
import {
  blockSeats,
  createCompanyWithTrip,
  createSmallLayout,
  getManifest,
  markDeparted,
  requestCoachChange,
  searchTripsFrom,
} from '@bus/test/factories/departures';
import {
  buildHoldInput,
  createBooking,
  createHold,
  createSoldTicket,
  getSeatMap,
  getTicket,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

/** Creates a 40-seat trip. `changeCoach` requests the 36-seat layout, which has no row J. */
async function setUpCoachChange(tripFields) {
  const { company, trip } = await createCompanyWithTrip(tripFields);
  const layout = await createSmallLayout(company);
  const changeCoach = (seatAssignments) =>
    requestCoachChange(company.supervisor, trip, layout, seatAssignments);
  return { company, trip, layout, changeCoach };
}

function buildAssignment(ticket, seatNumber, newSeatNumber) {
  return { ticketId: ticket.id, seatNumber, newSeatNumber };
}

test('the trip takes the new layout and coach number', async () => {
  const { changeCoach } = await setUpCoachChange();

  const response = await changeCoach();

  expect(response.body).toMatchObject({ coachType: 'Non-AC', coachNumber: '108' });
});

test('the preview lists only the seats that the new layout lacks', async () => {
  const { company, trip, layout } = await setUpCoachChange();
  await createSoldTicket(company, { trip, seatNumbers: ['A1', 'J1'] });

  const response = await company.supervisor.get(`/v1/trips/${trip.id}/coach-change`, { layoutId: layout.id });

  expect(response.body.displacedSeats).toMatchObject([
    { seatNumber: 'J1', passengerName: 'Nusrat Jahan', freeSeatNumbers: expect.not.arrayContaining(['A1']) },
  ]);
});

test('every passenger has a seat after a change from 40 to 36 seats', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'J1', 'J2'] });

  await changeCoach([buildAssignment(ticket, 'J1', 'B1'), buildAssignment(ticket, 'J2', 'B2')]);

  const { passengers } = await getManifest(company, trip);
  const { seats } = await getSeatMap(company.agent, trip);
  expect(passengers.map((passenger) => passenger.seatNumber)).toEqual(['A1', 'B1', 'B2']);
  expect(seats.filter((seat) => seat.status === 'sold').map((seat) => seat.seatNumber)).toEqual([
    'A1',
    'B1',
    'B2',
  ]);
});

test.each([
  ['no assignment', undefined, 'SEAT_ASSIGNMENT_REQUIRED'],
  ['a sold seat', 'A1', 'SEAT_TAKEN'],
  ['a seat that is assigned twice', 'B1', 'SEAT_TAKEN'],
  ['a seat that the new layout lacks', 'J3', 'VALIDATION_FAILED'],
])('nothing changes when one passenger gets %s', async (_description, newSeatNumber, expectedCode) => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'J1', 'J2'] });
  const seatMapBefore = await getSeatMap(company.agent, trip);
  const assignments = [buildAssignment(ticket, 'J1', 'B1'), buildAssignment(ticket, 'J2', newSeatNumber)];

  const response = await changeCoach(assignments.filter((assignment) => assignment.newSeatNumber));

  expect(response.body.code).toBe(expectedCode);
  expect(await getSeatMap(company.agent, trip)).toEqual(seatMapBefore);
  expect((await getTicket(company.agent, ticket)).seatNumbers).toEqual(['A1', 'J1', 'J2']);
});

test('two passengers on different legs can take the same new seat', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  const firstLegTicket = await createSoldTicket(company, { trip, seatNumbers: ['J1'], toIndex: 1 });
  const secondLegTicket = await createSoldTicket(company, { trip, seatNumbers: ['J1'], fromIndex: 1 });

  const response = await changeCoach([
    buildAssignment(firstLegTicket, 'J1', 'B1'),
    buildAssignment(secondLegTicket, 'J1', 'B1'),
  ]);

  expect(response.status).toBe(200);
});

test("a moved seat is logged in the ticket's history", async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['J1'] });

  await changeCoach([buildAssignment(ticket, 'J1', 'B1')]);

  expect((await getTicket(company.agent, ticket)).history.at(-1)).toMatchObject({
    type: 'seat_changed',
    details: { previousSeatNumbers: ['J1'], seatNumbers: ['B1'] },
  });
});

test.each([
  ['hold', createHold],
  ['booking', createBooking],
])('a moved %s can be sold', async (_kind, createTicket) => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  const ticket = await createTicket(company, { trip, seatNumbers: ['J1'] });
  await readBody(changeCoach([buildAssignment(ticket, 'J1', 'B1')]));

  const response = await requestSale(company.agent, await getTicket(company.agent, ticket));

  expect(response.body).toMatchObject({ status: 'sold', seatNumbers: ['B1'] });
});

test('an expired hold needs no seat', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  await createHold(company, { trip, seatNumbers: ['J1'] });
  await advanceClock({ minutes: 10 });

  expect((await changeCoach()).status).toBe(200);
});

test('a passenger whose dropping stop is marked departed needs no seat', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  await createSoldTicket(company, { trip, seatNumbers: ['J1'], toIndex: 1 });
  await markDeparted(company, trip, 1);

  expect((await changeCoach()).status).toBe(200);
});

test('a passenger whose dropping time has only passed still needs a seat', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange({ hoursUntilDeparture: 1 });
  await createSoldTicket(company, { trip, seatNumbers: ['J1'], toIndex: 1 });
  await advanceClock({ hours: 4 });

  expect((await changeCoach()).body.code).toBe('SEAT_ASSIGNMENT_REQUIRED');
});

test('only the blocks of seats that the new layout has count against its free seats', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  await blockSeats(company, trip, { seatNumbers: ['A1', 'J1'] });

  await changeCoach();

  expect(await searchTripsFrom(company, 0, TOMORROW)).toMatchObject([{ freeSeatCount: 35 }]);
});

test('of a coach change and a concurrent hold on a seat that it removes, exactly one succeeds', async () => {
  const { company, trip, changeCoach } = await setUpCoachChange();
  const holdInput = await buildHoldInput(company.agent, trip, { seatNumbers: ['J1'] });

  const responses = await Promise.all([changeCoach(), company.agent.post('/v1/tickets', holdInput)]);

  expect(responses.filter((response) => response.status < 300)).toHaveLength(1);
});

test('an agent cannot change the coach', async () => {
  const { company, trip, layout } = await setUpCoachChange();

  expect((await requestCoachChange(company.agent, trip, layout)).status).toBe(403);
});
