import { createCompanyWithTrip } from '@bus/test/factories/departures';
import { createLayout } from '@bus/test/factories/network';
import { createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

/** Sells `seatNumbers`, then chooses a layout that has only A1 to A4. */
async function chooseMinibus(seatNumbers) {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip, seatNumbers });
  await createLayout(company, { name: 'Minibus', rowCount: 1 });
  await renderApp({ client: company.supervisor, url: `/trips/${trip.id}/coach` });
  await pressButton(/^Coach layout/);
  await pressControl('radio', /Minibus/);
  return { company, trip, ticket };
}

async function saveCoach() {
  await pressButton('Save coach');
  await screen.findByText('Coach changed.');
}

test('Save is disabled, with the reason, while a passenger has no seat', async () => {
  await chooseMinibus(['A1', 'J1']);

  expect(await screen.findByText('Choose a seat for 1 more passenger.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save coach' })).toBeDisabled();
});

test('a passenger moves to the chosen seat', async () => {
  const { company, ticket } = await chooseMinibus(['J1']);
  await pressButton(/Nusrat Jahan/);
  await pressButton('Seat A3, Free');

  await saveCoach();

  expect((await getTicket(company.agent, ticket)).seatNumbers).toEqual(['A3']);
});

test('Assign all gives each passenger a different free seat', async () => {
  const { company, ticket } = await chooseMinibus(['A1', 'J1', 'J2']);
  await pressButton('Assign all');

  await saveCoach();

  expect((await getTicket(company.agent, ticket)).seatNumbers).toEqual(['A1', 'A2', 'A3']);
});

test('a coach with too few seats is reported', async () => {
  await chooseMinibus(['A1', 'A2', 'A3', 'A4', 'J1']);

  expect(await screen.findByText(/^This coach has no free seat/)).toBeOnTheScreen();
});

test('a chosen seat that is sold before the save must be chosen again', async () => {
  const { company, trip } = await chooseMinibus(['J1']);
  await pressButton('Assign all');
  await createSoldTicket(company, { trip, seatNumbers: ['A1'] });

  await pressButton('Save coach');

  expect(await screen.findByText('Choose a seat for 1 more passenger.')).toBeOnTheScreen();
});

test('seats chosen for another layout are not saved', async () => {
  const { company, ticket } = await chooseMinibus(['J1']);
  await pressButton('Assign all');
  await pressButton(/^Coach layout/);
  await pressControl('radio', /^AC/);
  await screen.findByText('Every passenger keeps their seat number.');

  await saveCoach();

  expect((await getTicket(company.agent, ticket)).seatNumbers).toEqual(['J1']);
});
