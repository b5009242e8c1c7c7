import { formatPnr } from '@bus/contract';
import { advanceClock, TODAY } from '@bus/test/clock';
import { cancelTrip, createCompanyWithTrip, getTrip } from '@bus/test/factories/departures';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function renderTrip(role = 'supervisor') {
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T23:30:00+06:00` });
  await renderApp({ client: company[role], url: `/trips/${trip.id}` });
  return { company, trip };
}

test("an agent sees the boarding list and none of a supervisor's actions", async () => {
  await renderTrip('agent');

  expect(await screen.findByRole('button', { name: 'Boarding list' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Manifest|Delay|Change coach|Block seats|Costs|Cancel trip/ }),
  ).toBeNull();
});

test('the delay sheet previews the new time', async () => {
  await renderTrip();
  await pressButton('Delay');

  await pressControl('radio', '1 h');

  expect(await screen.findByText(/^Expected at Dhaka Sayedabad: Tomorrow 00:30/)).toBeOnTheScreen();
});

test('a delay is saved from the chosen stop onward', async () => {
  const { company, trip } = await renderTrip();
  await pressButton('Delay');
  await pressButton(/^From this stop onward/);
  await pressControl('radio', /Cumilla/);
  await fillField('Minutes behind schedule', '45');

  await pressButton('Save delay');
  await screen.findAllByText('45 min late');

  const { stops } = await getTrip(company.agent, trip);
  expect(stops.map((stop) => stop.delayMinutes)).toEqual([0, 45, 45]);
});

test('a delay that is not whole minutes shows an error', async () => {
  await renderTrip();
  await pressButton('Delay');
  await fillField('Minutes behind schedule', '1.5');

  await pressButton('Save delay');

  expect(await screen.findByText(/^Enter whole minutes/)).toBeOnTheScreen();
});

test('cancelling a trip requires a reason', async () => {
  await renderTrip();
  await pressButton('Cancel trip');

  await pressButton('Yes, cancel trip');

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
});

test('closing a sheet with typed text asks first', async () => {
  await renderTrip();
  await pressButton('Cancel trip');
  await fillField('Reason', 'Road closed');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('after a cancellation, a waiting passenger leads to their ticket', async () => {
  const { company, trip } = await renderTrip();
  const ticket = await createSoldTicket(company, { trip });
  await pressButton('Cancel trip');
  await fillField('Reason', 'Road closed');
  await pressButton('Yes, cancel trip');

  await pressButton(/^Nusrat Jahan/);

  expect(await screen.findByText(formatPnr(ticket.pnr))).toBeOnTheScreen();
});

test('an agent sees why a trip is cancelled, without its passengers', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip });
  await cancelTrip(company, trip);

  await renderApp({ client: company.agent, url: `/trips/${trip.id}` });

  expect(await screen.findByText('This trip is cancelled: Engine failure')).toBeOnTheScreen();
  expect(screen.queryByText('Still waiting')).toBeNull();
});

test('the cancellation sheet names the last stop that counts as reached', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ hours: 4 });
  await renderApp({ client: company.supervisor, url: `/trips/${trip.id}` });

  await pressButton('Cancel trip');

  expect(await screen.findByText(/^Passengers going no further than Cumilla/)).toBeOnTheScreen();
});

test("Sell a ticket opens the seat map from the counter's stop to the last stop", async () => {
  await renderTrip('agent');

  await pressButton('Sell a ticket');

  expect(await screen.findByText(/Dhaka Sayedabad – Chattogram/)).toBeOnTheScreen();
});
