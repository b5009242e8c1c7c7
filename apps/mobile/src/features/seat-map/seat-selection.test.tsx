import { getSeatMapUrl } from '@bus/test/app-urls';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold, getSeat, getTicket } from '@bus/test/factories/tickets';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

async function renderSeatMap() {
  const company = await createTestCompany({ fareCents: 50_000 });
  const trip = await createTrip(company);
  const device = await renderApp({ client: company.agent, url: getSeatMapUrl(trip) });
  return { company, trip, device };
}

async function selectSeats(seatNumbers) {
  for (const seatNumber of seatNumbers) await pressButton(`Seat ${seatNumber}, Free`);
}

test('the summary shows the total of the picked seats', async () => {
  await renderSeatMap();

  await selectSeats(['A1', 'A2']);

  expect(await screen.findByText('৳1,000')).toBeOnTheScreen();
});

test('a seat tap gives haptic feedback', async () => {
  const { device } = await renderSeatMap();

  await selectSeats(['A1']);

  expect(device.haptics.signals).toEqual(['selection']);
});

test('an eleventh seat is refused', async () => {
  await renderSeatMap();

  await selectSeats(['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'B4', 'C1', 'C2', 'C3']);

  expect(await screen.findByText('A ticket can have up to 10 seats.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seat C3, Free')).toBeOnTheScreen();
});

test('another sub-route recomputes the fare', async () => {
  await renderSeatMap();
  await selectSeats(['A1', 'A2']);

  await pressButton(/^Sub-route/);
  await pressControl('radio', /Dhaka Sayedabad – Cumilla/);

  expect(await screen.findByText('৳600')).toBeOnTheScreen();
});

test('the hold uses the chosen boarding point', async () => {
  const { company, trip } = await renderSeatMap();
  await selectSeats(['A1']);
  await pressButton(/^Boarding/);
  await pressControl('radio', /Cumilla/);

  await pressButton('Hold');
  await screen.findByLabelText('Seat A1, Held');

  const { ticketId } = await getSeat(company.agent, trip, 'A1');
  expect(await getTicket(company.agent, { id: ticketId })).toMatchObject({ boardingStopName: 'Cumilla' });
});

test('a picked seat that another agent takes leaves the selection, with a notice', async () => {
  const { company, trip } = await renderSeatMap();
  await selectSeats(['A1', 'A2']);

  await createHold(company, { trip, client: company.supervisor, seatNumbers: ['A2'] });

  expect(await screen.findByText('Seat just taken. Pick another seat.')).toBeOnTheScreen();
  expect(screen.getByText('৳500')).toBeOnTheScreen();
});

test('leaving the payment screen releases a hold made by Continue', async () => {
  const { company, trip } = await renderSeatMap();
  await selectSeats(['A1']);
  await pressButton('Continue');
  await screen.findByLabelText('Phone');

  await pressButton('Back');

  await waitFor(async () =>
    expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free' }),
  );
});

test('leaving the payment screen keeps a hold made by Hold', async () => {
  const { company, trip } = await renderSeatMap();
  await selectSeats(['A1']);
  await pressButton('Hold');
  await pressButton('Seat A1, Held');
  await pressButton('Resume sale');
  await screen.findByLabelText('Phone');

  await pressButton('Back');
  await screen.findByLabelText('Seat A1, Held');

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'held' });
});

test('the owner releases a hold from its seat', async () => {
  await renderSeatMap();
  await selectSeats(['A1']);
  await pressButton('Hold');

  await pressButton('Seat A1, Held');
  await pressButton('Release seats');

  expect(await screen.findByLabelText('Seat A1, Free')).toBeOnTheScreen();
});

test("a hold's sheet closes when the hold expires", async () => {
  const { company, trip } = await renderSeatMap();
  await createHold(company, { trip });
  await pressButton('Seat A1, Held');

  await advanceClock({ minutes: 10 });
  await screen.findByLabelText('Seat A1, Free');

  expect(screen.queryByRole('button', { name: 'Resume sale' })).toBeNull();
});
