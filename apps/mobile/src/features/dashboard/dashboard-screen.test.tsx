import { nodeFetch } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

setUpScreenTests();

test('a hold is resumed from the dashboard', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createHold(company, { seatNumbers: ['B1', 'B2'] });
  await renderApp({ client: company.agent });

  await pressButton(/B1, B2/);
  await pressButton('Resume sale');

  expect(await screen.findByText('Sell · ৳1,000')).toBeOnTheScreen();
});

test("a supervisor switches to the company's figures", async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);
  await renderApp({ client: company.supervisor });

  await pressButton('Show the whole company');

  expect(await screen.findByLabelText('Company gross sales today ৳500')).toBeOnTheScreen();
});

test('losing the network shows the banner and keeps the figures', async () => {
  const device = await renderApp({ client: (await createTestCompany()).agent });
  await screen.findByText('Tickets sold');

  await act(() => device.connectivity.setHasNetwork(false));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Tickets sold')).toBeOnTheScreen();
});

test('Retry loads the dashboard after a 503', async () => {
  let isDatabaseDown = true;
  const unavailableBody = JSON.stringify({
    code: 'DATABASE_UNAVAILABLE',
    message: 'The database is unreachable',
  });
  const fetch = async (request) =>
    isDatabaseDown ? new Response(unavailableBody, { status: 503 }) : nodeFetch(request);
  await renderApp({ client: (await createTestCompany()).agent, fetch });
  await screen.findByText('The server is unavailable. Try again in a moment.');
  isDatabaseDown = false;

  await pressButton('Retry');

  expect(await screen.findByText('Tickets sold')).toBeOnTheScreen();
});
