import { createCompanyWithTrip, delayTrip, markDeparted } from '@bus/test/factories/departures';
import { createRoute, createTrip } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

test('a departure shows its load and its delay', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 2 });
  await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });
  await delayTrip(company, trip, 15);

  await renderApp({ client: company.agent, url: '/departures' });

  expect(await screen.findByText('2 of 40 seats')).toBeOnTheScreen();
  expect(screen.getByText('15 min late')).toBeOnTheScreen();
});

test('an empty day offers the next day', async () => {
  const { company } = await createCompanyWithTrip({ hoursUntilDeparture: 24 });
  await renderApp({ client: company.agent, url: '/departures' });

  await pressButton('Show Sun 10 Jan');

  expect(await screen.findByText('0 of 40 seats')).toBeOnTheScreen();
});

test("All trips includes a route that does not pass the supervisor's counter", async () => {
  const { company } = await createCompanyWithTrip();
  const route = await createRoute(company, { name: 'Cumilla local', stops: company.stops.slice(1) });
  await createTrip(company, { routeId: route.id, hoursUntilDeparture: 2 });
  await renderApp({ client: company.supervisor, url: '/departures' });
  await screen.findByText('No departures on this day');

  await pressControl('radio', 'All trips');

  expect(await screen.findByText('Cumilla local')).toBeOnTheScreen();
});

test('an agent cannot choose another stop', async () => {
  const { company } = await createCompanyWithTrip();

  await renderApp({ client: company.agent, url: '/departures' });
  await screen.findByText('No departures on this day');

  expect(screen.queryByRole('radio', { name: 'All trips' })).toBeNull();
});

test('Show upcoming only hides a departed trip', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 2 });
  await markDeparted(company, trip);
  await renderApp({ client: company.agent, url: '/departures' });

  await pressButton('Show upcoming only');

  expect(await screen.findByText('No more departures on this day')).toBeOnTheScreen();
});
