import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { nodeFetch } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket, getTicket, refundTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { createSqlJsDatabaseFile } from '@bus/test/mobile/sql-js-database-file';
import { beforeEach, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createSqlOfflineCache } from '../../adapters/offline-cache/sql-offline-cache';

setUpScreenTests();

let company;
let ticket;
let databaseFile;
let device;

beforeEach(async () => {
  // Mid-minute, so that the tolerated clock skew cannot change the minute in the banner.
  await advanceClock({ seconds: 30 });
  company = await createTestCompany();
  ticket = await createSoldTicket(company);
  databaseFile = await createSqlJsDatabaseFile();
  device = { ...createFakeDevice(), offlineCache: createSqlOfflineCache(databaseFile) };
});

/** Opens `url` online, and waits for `text` and for the ticket sync. */
async function openOnline(url, text) {
  await renderApp({ client: company.agent, device, url });
  await screen.findAllByText(text);
  await waitFor(() =>
    expect(databaseFile.database.exec('select 1 from metadata where synced_at_ms is not null')).toHaveLength(
      1,
    ),
  );
}

function setHasNetwork(hasNetwork) {
  return act(() => device.connectivity.setHasNetwork(hasNetwork));
}

/** By default the device has a network, and the server is unreachable. */
async function restartApp(url, fetch = () => Promise.reject(new Error('Connection refused'))) {
  await screen.unmount();
  await renderApp({ device, url, fetch });
}

test('the app opens offline on the saved dashboard, with its time', async () => {
  await openOnline('/', 'Tickets sold');

  await restartApp('/');

  expect(await screen.findByLabelText('Tickets sold 1')).toBeOnTheScreen();
  expect(await screen.findByText('as of 09:41')).toBeOnTheScreen();
});

test('a report that was viewed opens offline, with its time', async () => {
  await openOnline('/reports', 'Transactions');

  await restartApp('/reports');

  expect(await screen.findAllByText('৳500')).not.toHaveLength(0);
  expect(await screen.findByText('as of 09:41')).toBeOnTheScreen();
});

test('a search that never ran online finds a synced ticket', async () => {
  await createSoldTicket(company, { passenger: { name: 'Rafiq Mia' } });
  await openOnline('/', 'Tickets sold');
  await restartApp('/find');

  await fillField('PNR, phone or name', 'rafiq');
  await screen.findByText('Matching tickets');

  expect(await screen.findByText('Rafiq Mia')).toBeOnTheScreen();
  expect(screen.queryByText('Nusrat Jahan')).toBeNull();
  expect(await screen.findByText('as of 09:41')).toBeOnTheScreen();
});

test('a synced ticket that was never opened online opens offline', async () => {
  await openOnline('/', 'Tickets sold');

  await restartApp(`/tickets/${ticket.id}`);

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('data that is on screen when the network is lost gets its time', async () => {
  await openOnline(`/tickets/${ticket.id}`, 'Nusrat Jahan');

  await setHasNetwork(false);

  expect(await screen.findByText('as of 09:41')).toBeOnTheScreen();
});

test('reconnecting replaces the saved ticket and removes its time', async () => {
  await openOnline(`/tickets/${ticket.id}`, 'Nusrat Jahan');
  await setHasNetwork(false);
  await refundTicket(company.supervisor, ticket);

  await setHasNetwork(true);

  expect(await screen.findAllByText('Refunded')).not.toHaveLength(0);
  expect(screen.queryByText(/^as of/)).toBeNull();
});

test('a refund pressed offline says so, and is not sent after reconnecting', async () => {
  await openOnline(`/tickets/${ticket.id}`, 'Nusrat Jahan');
  await pressButton('Refund');
  await screen.findByRole('button', { name: 'Refund ৳500', disabled: false });
  await setHasNetwork(false);

  await pressButton('Refund ৳500');
  await screen.findByText(/Check Wi-Fi or mobile data/);
  await setHasNetwork(true);
  await restartApp('/', nodeFetch);
  await screen.findByText('Tickets sold');

  expect((await getTicket(company.agent, ticket)).status).toBe('sold');
});
