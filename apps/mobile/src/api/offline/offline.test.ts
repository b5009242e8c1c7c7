import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { getServerUrl, nodeFetch, readBody } from '@bus/test/api-client';
import { advanceClock, START_TIME, TODAY, TOMORROW } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createHold, createSoldTicket, refundTicket } from '@bus/test/factories/tickets';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { createSqlJsDatabaseFile } from '@bus/test/mobile/sql-js-database-file';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createSqlOfflineCache } from '../../adapters/offline-cache/sql-offline-cache';
import { createAppStore } from '../../root/store';
import { actorRefreshed, sessionEnded, sessionStarted } from '../../state/session-slice';
import { sendRequest } from '../send-request';
import { sendWithCache } from './send-with-cache';
import { syncTickets } from './sync-tickets';
import { createTicketEntry } from './ticket-policy';

const NO_CONNECTION = { error: { code: 'NO_CONNECTION' } };
const REPORT_REQUEST = {
  path: 'v1/reports/sales',
  query: { groupBy: 'date', fromDate: TODAY, toDate: TODAY },
};

setUpScreenTests();

let company;
let databaseFile;
let fetch;
let store;

beforeEach(async () => {
  company = await createTestCompany();
  databaseFile = await createSqlJsDatabaseFile();
  fetch = jest.fn(nodeFetch);
  const offlineCache = createSqlOfflineCache(databaseFile);
  store = createAppStore({ ...createFakeDevice(), apiUrl: getServerUrl(), fetch, offlineCache });
  store.dispatch(sessionStarted(company.agent.session));
});

function dispatchRequest(request) {
  return store.dispatch(sendWithCache(request, sendRequest(request)));
}

function requestTicket(ticket) {
  return dispatchRequest({ path: `v1/tickets/${ticket.id}` });
}

function disconnectServer() {
  fetch.mockRejectedValue(new Error('Connection refused'));
}

function getMinutesSinceStart(timeMs) {
  return Math.floor((timeMs - Date.parse(START_TIME)) / 60_000);
}

describe('ticket search', () => {
  test.each([
    ['part of a name in another letter case', { query: '  ÉLODIE  mar' }, 1],
    ['a Bengali name', { query: 'সালমা' }, 1],
    ['a name made of PNR characters', { query: 'margaret' }, 1],
    ['a phone with a country code', { query: '+880 1700-000123' }, 1],
    ['a phone in Bengali digits', { query: '০০০৪৫৬' }, 1],
    ['a date range with the journey', { query: 'margaret', fromDate: TOMORROW, toDate: TOMORROW }, 1],
    ['a date range without the journey', { query: 'margaret', toDate: TODAY }, 0],
    ['a wildcard character', { query: '%%%' }, 0],
    ['no text', {}, 2],
  ])('by %s finds offline what the server finds', async (_description, query, expectedCount) => {
    await createSoldTicket(company, { passenger: { name: 'Élodie Margaret', phone: '01700000123' } });
    await createSoldTicket(company, { passenger: { name: 'সালমা আক্তার', phone: '01800000456' } });
    const { items: expectedItems } = await readBody(company.agent.get('/v1/tickets', query));
    await store.dispatch(syncTickets());
    disconnectServer();

    const { data } = await dispatchRequest({ path: 'v1/tickets', query });

    expect(data.items).toEqual(expectedItems);
    expect(data.items).toHaveLength(expectedCount);
  });

  test('by PNR ignores letter case, a dash and the date range', async () => {
    const { id, pnr } = await createSoldTicket(company);
    await store.dispatch(syncTickets());
    disconnectServer();
    const query = { query: `${pnr.slice(0, 4)}-${pnr.slice(4)}`.toLowerCase(), toDate: TODAY };

    const { data } = await dispatchRequest({ path: 'v1/tickets', query });

    expect(data.items).toMatchObject([{ id }]);
  });

  test('before the first sync reports no connection instead of no match', async () => {
    disconnectServer();

    expect(await dispatchRequest({ path: 'v1/tickets', query: { query: 'nusrat' } })).toEqual(NO_CONNECTION);
  });

  test('uses the scheduled date of a journey that is delayed past midnight', () => {
    const ticket = { departAt: '2027-01-11T00:15:00+06:00', delayMinutes: 45, passengers: [] };

    expect(createTicketEntry(ticket, null, 0).journeyDate).toBe('2027-01-10');
  });
});

describe('a second sync', () => {
  let ticket;

  beforeEach(async () => {
    ticket = await createSoldTicket(company);
    await store.dispatch(syncTickets());
    fetch.mockClear();
  });

  test('downloads only the new ticket', async () => {
    const newTicket = await createSoldTicket(company);

    await store.dispatch(syncTickets());

    expect(new URL(fetch.mock.lastCall[0].url).searchParams.get('ids')).toBe(newTicket.id);
  });

  test('brings a refund made on another device', async () => {
    await refundTicket(company.supervisor, ticket);

    await store.dispatch(syncTickets());

    disconnectServer();
    expect((await requestTicket(ticket)).data.status).toBe('refunded');
  });

  test('renews the time of an unchanged ticket', async () => {
    await advanceClock({ minutes: 30 });

    await store.dispatch(syncTickets());

    disconnectServer();
    expect(getMinutesSinceStart((await requestTicket(ticket)).data.cachedAtMs)).toBe(30);
  });

  test('that is interrupted does not renew the time of a changed ticket', async () => {
    await advanceClock({ minutes: 30 });
    await refundTicket(company.supervisor, ticket);
    disconnectServer();
    fetch.mockImplementationOnce(nodeFetch);

    await store.dispatch(syncTickets());

    expect(getMinutesSinceStart((await requestTicket(ticket)).data.cachedAtMs)).toBe(0);
  });

  test('deletes a ticket whose journey is no longer recent', async () => {
    await advanceClock({ hours: 9 * 24 });
    await company.agent.renewSession();
    store.dispatch(sessionStarted(company.agent.session));

    await store.dispatch(syncTickets());

    disconnectServer();
    expect(await requestTicket(ticket)).toEqual(NO_CONNECTION);
  });
});

describe('responses', () => {
  test('an opened ticket is saved', async () => {
    const ticket = await createSoldTicket(company);
    await requestTicket(ticket);
    disconnectServer();

    expect((await requestTicket(ticket)).data).toMatchObject(ticket);
  });

  test('the ticket that an action returns is saved', async () => {
    const ticket = await createSoldTicket(company);
    const path = `v1/tickets/${ticket.id}/passengers/A1`;
    await dispatchRequest({ method: 'patch', path, body: { name: 'Rafiq Mia' } });
    disconnectServer();

    expect((await requestTicket(ticket)).data.passengers).toMatchObject([{ name: 'Rafiq Mia' }]);
  });

  test('a hold is not saved', async () => {
    const hold = await createHold(company);
    await requestTicket(hold);
    disconnectServer();

    expect(await requestTicket(hold)).toEqual(NO_CONNECTION);
  });

  test('a report is not answered with that of another date range', async () => {
    await dispatchRequest(REPORT_REQUEST);
    disconnectServer();
    const query = { ...REPORT_REQUEST.query, toDate: TOMORROW };

    expect(await dispatchRequest({ ...REPORT_REQUEST, query })).toEqual(NO_CONNECTION);
  });

  test('a server that is known to be unreachable is not asked for cached data', async () => {
    await dispatchRequest(REPORT_REQUEST);
    disconnectServer();
    await dispatchRequest({ path: 'health' });
    fetch.mockClear();

    await dispatchRequest(REPORT_REQUEST);

    expect(fetch).not.toHaveBeenCalled();
  });

  test('a cache that cannot be opened does not fail a request', async () => {
    jest.spyOn(databaseFile, 'openDatabase').mockRejectedValue(new Error('The disk is full'));

    expect((await dispatchRequest(REPORT_REQUEST)).data.totals).toBeDefined();
  });
});

describe('isolation', () => {
  test('signing out erases the cache', async () => {
    await dispatchRequest(REPORT_REQUEST);

    store.dispatch(sessionEnded('requested'));

    store.dispatch(sessionStarted(company.agent.session));
    disconnectServer();
    expect(await dispatchRequest(REPORT_REQUEST)).toEqual(NO_CONNECTION);
  });

  test('a response that arrives after sign-out is not saved for the next user', async () => {
    const pendingResult = dispatchRequest(REPORT_REQUEST);

    store.dispatch(sessionEnded('requested'));
    store.dispatch(sessionStarted(company.supervisor.session));
    await pendingResult;

    disconnectServer();
    expect(await dispatchRequest(REPORT_REQUEST)).toEqual(NO_CONNECTION);
  });

  test('a change of permissions erases the cache', async () => {
    await dispatchRequest(REPORT_REQUEST);

    store.dispatch(
      actorRefreshed({ ...company.agent.session, user: { ...company.agent.user, permissions: [] } }),
    );

    disconnectServer();
    expect(await dispatchRequest(REPORT_REQUEST)).toEqual(NO_CONNECTION);
  });
});
