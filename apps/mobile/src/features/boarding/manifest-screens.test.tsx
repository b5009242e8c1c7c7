import { boardTicket, createCompanyWithTrip, getTrip } from '@bus/test/factories/departures';
import { cancelTicket, createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { scanCode } from '@bus/test/mobile/scanner';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

setUpScreenTests();

async function createTripWithPassenger() {
  const { company, trip } = await createCompanyWithTrip();
  return { company, trip, ticket: await createSoldTicket(company, { trip }) };
}

function renderManifest({ company, trip }) {
  return renderApp({ client: company.supervisor, url: `/trips/${trip.id}/manifest` });
}

function renderBoardingList({ company, trip }) {
  return renderApp({ client: company.agent, url: `/trips/${trip.id}/boarding` });
}

test('the manifest has a section for each boarding point', async () => {
  const { company, trip } = await createTripWithPassenger();
  await createSoldTicket(company, { trip, seatNumbers: ['B1'], fromIndex: 1 });

  await renderManifest({ company, trip });

  expect(await screen.findByText('15:41 Dhaka Sayedabad')).toBeOnTheScreen();
  expect(screen.getByText('17:56 Cumilla')).toBeOnTheScreen();
});

test('a tap boards a passenger', async () => {
  await renderBoardingList(await createTripWithPassenger());

  await pressButton('Seat A1, Nusrat Jahan, Sold');

  expect(await screen.findByText('1 of 1 boarded here')).toBeOnTheScreen();
});

test('a boarded passenger can be marked as not boarded', async () => {
  const { company, trip, ticket } = await createTripWithPassenger();
  await boardTicket(company, ticket);
  await renderBoardingList({ company, trip });
  await pressButton('Seat A1, Nusrat Jahan, Boarded');

  await pressButton('Mark as not boarded');

  expect(await screen.findByText('0 of 1 boarded here')).toBeOnTheScreen();
});

test('a tap on an unpaid booking asks for the payment', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createBooking(company, { trip });
  await renderManifest({ company, trip });

  await pressButton('Seat A1, Nusrat Jahan, Unpaid');

  expect(await screen.findByText(/^This booking isn’t paid/)).toBeOnTheScreen();
});

test("the call button dials the passenger's phone", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  await renderManifest(await createTripWithPassenger());

  await pressButton('Call Nusrat Jahan');

  expect(openUrl).toHaveBeenCalledWith('tel:01700000123');
});

test('a device without a dialer shows the phone number', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await renderManifest(await createTripWithPassenger());

  await pressButton('Call Nusrat Jahan');

  expect(await screen.findByText(/The number is 01700000123/)).toBeOnTheScreen();
});

test("an agent starts boarding at the counter's stop", async () => {
  await renderBoardingList(await createCompanyWithTrip());

  await pressButton('Start boarding');

  expect(await screen.findByText('Boarding')).toBeOnTheScreen();
});

test('an agent is not offered Mark departed', async () => {
  await renderBoardingList(await createCompanyWithTrip());

  await screen.findByText('No passengers yet');

  expect(screen.queryByRole('button', { name: 'Mark departed' })).toBeNull();
});

test('Mark departed warns about passengers who have not boarded', async () => {
  await renderManifest(await createTripWithPassenger());

  await pressButton('Mark departed');

  expect(await screen.findByText(/^1 passenger hasn’t boarded/)).toBeOnTheScreen();
});

test('Mark departed applies to the chosen stop', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await renderManifest({ company, trip });
  await pressButton('Change stop');
  await pressControl('radio', /Cumilla/);

  await pressButton('Mark departed');
  await pressButton('Yes, mark departed');
  await screen.findByText('Departed');

  expect((await getTrip(company.agent, trip)).stops[1].status).toBe('departed');
});

test.each([
  ['Boarded', (company, trip) => createSoldTicket(company, { trip })],
  [
    'Already boarded',
    async (company, trip) => (await boardTicket(company, await createSoldTicket(company, { trip }))).ticket,
  ],
  ['Wrong trip', (company) => createSoldTicket(company)],
  ['Wrong boarding point', (company, trip) => createSoldTicket(company, { trip, fromIndex: 1 })],
  ['Not paid', (company, trip) => createBooking(company, { trip })],
  [
    'Ticket cancelled',
    async (company, trip) => cancelTicket(company.agent, await createSoldTicket(company, { trip })),
  ],
  ['Ticket not found', () => ({ pnr: 'not a ticket' })],
])('a scan shows the result "%s"', async (expectedTitle, createTicket) => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createTicket(company, trip);
  await renderBoardingList({ company, trip });
  await pressButton('Scan');

  await scanCode(pnr);

  expect(await screen.findByRole('alert', { name: new RegExp(`^${expectedTitle}`) })).toBeOnTheScreen();
});

test('a refused scan gives error haptic feedback', async () => {
  const device = await renderBoardingList(await createCompanyWithTrip());
  await pressButton('Scan');

  await scanCode('AAAAAAAA');
  await screen.findByText('Ticket not found');

  expect(device.haptics.signals.at(-1)).toBe('error');
});
