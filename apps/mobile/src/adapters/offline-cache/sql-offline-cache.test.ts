import { createFakeKeyValueStore } from '@bus/dev-mobile/src/fake-key-value-store';
import { createFakeOfflineCache } from '@bus/dev-mobile/src/fake-offline-cache';
import { createSqlJsDatabaseFile } from '@bus/test/mobile/sql-js-database-file';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { MAX_RESPONSE_COUNT, MAX_UNSYNCED_TICKET_COUNT } from '../../services/offline-cache';
import { createSqlOfflineCache } from './sql-offline-cache';

const RESPONSE = { json: '{"netCashCents":50000}', savedAtMs: 1_800_000_000_000 };

function buildEntry(fields) {
  return {
    id: 'ticket-1',
    version: 'v1',
    pnr: 'KXM7TPQ3',
    journeyDate: '2027-01-10',
    names: 'nusrat jahan\nসালমা আক্তার',
    phones: '01700000123\n+8801800000456',
    savedAtMs: 1000,
    json: '{}',
    ...fields,
  };
}

// The fake runs the same tests, so that it behaves like the adapter that it stands in for.
describe.each([
  ['SQLite', createSqlJsDatabaseFile, createSqlOfflineCache],
  ['the fake', createFakeKeyValueStore, createFakeOfflineCache],
])('on %s', (_name, createStorage, createCache) => {
  let storage;
  let cache;
  let store;

  beforeEach(async () => {
    storage = await createStorage();
    cache = createCache(storage);
    store = await cache.openStore('user-1');
  });

  async function findIds(filter = {}, limit = 1000) {
    return (await store.findTickets(filter, limit)).map((entry) => entry.id);
  }

  test('a response survives a restart', async () => {
    await store.writeResponse('dashboard', RESPONSE);

    const reopenedStore = await createCache(storage).openStore('user-1');

    expect(await reopenedStore.readResponse('dashboard')).toEqual(RESPONSE);
  });

  test('a response replaces the one with the same key', async () => {
    await store.writeResponse('dashboard', { json: '{}', savedAtMs: 1 });

    await store.writeResponse('dashboard', RESPONSE);

    expect(await store.readResponse('dashboard')).toEqual(RESPONSE);
  });

  test('the oldest response is evicted over the limit', async () => {
    for (let index = 0; index <= MAX_RESPONSE_COUNT; index += 1)
      await store.writeResponse(`report-${index}`, { json: '{}', savedAtMs: index });

    expect(await store.readResponse('report-0')).toBeNull();
    expect(await store.readResponse('report-1')).not.toBeNull();
  });

  test.each([
    { id: 'ticket-1' },
    { pnr: 'KXM7TPQ3' },
    { name: '' },
    { name: 'rat jah' },
    { name: 'সালমা' },
    { phone: '1800000456' },
    { fromDate: '2027-01-10', toDate: '2027-01-10' },
  ])('filter %j matches', async (filter) => {
    await store.writeTickets([buildEntry()]);

    expect(await store.findTickets(filter, 10)).toEqual([buildEntry()]);
  });

  test.each([
    { id: 'ticket-2' },
    { pnr: 'KXM7' },
    { name: 'n_srat' },
    { name: '%%%' },
    { name: "o'brien" },
    { name: 'jahan সালমা' },
    { name: 'nusrat', fromDate: '2027-01-11' },
    { toDate: '2027-01-09' },
  ])('filter %j does not match', async (filter) => {
    await store.writeTickets([buildEntry()]);

    expect(await findIds(filter)).toEqual([]);
  });

  test('a search returns the newest tickets up to its limit', async () => {
    await store.writeTickets(['ticket-2', 'ticket-3', 'ticket-1'].map((id) => buildEntry({ id })));

    expect(await findIds({}, 2)).toEqual(['ticket-3', 'ticket-2']);
  });

  test('opening a synced ticket updates it and keeps its version', async () => {
    await store.writeTickets([buildEntry()]);

    await store.writeTickets([buildEntry({ version: null, json: '{"printCount":1}' })]);

    expect(await store.findTickets({}, 10)).toMatchObject([{ version: 'v1', json: '{"printCount":1}' }]);
  });

  test('the version list omits unsynced tickets', async () => {
    await store.writeTickets([buildEntry(), buildEntry({ id: 'ticket-2', version: null })]);

    expect(await store.listTicketVersions()).toEqual([{ id: 'ticket-1', version: 'v1' }]);
  });

  test('only the oldest unsynced ticket is evicted over the limit', async () => {
    const unsyncedEntries = Array.from({ length: MAX_UNSYNCED_TICKET_COUNT + 1 }, (_, index) =>
      buildEntry({ id: `opened-${index}`, version: null, savedAtMs: 2000 + index }),
    );

    await store.writeTickets([buildEntry({ savedAtMs: 1 }), ...unsyncedEntries]);

    expect(await findIds()).toHaveLength(MAX_UNSYNCED_TICKET_COUNT + 1);
    expect(await findIds()).not.toContain('opened-0');
  });

  test('deleteTickets deletes only the given tickets', async () => {
    await store.writeTickets([buildEntry(), buildEntry({ id: 'ticket-2' })]);

    await store.deleteTickets(['ticket-1']);

    expect(await findIds()).toEqual(['ticket-2']);
  });

  test('the sync time is null until it is written', async () => {
    expect(await store.readSyncTimeMs()).toBeNull();

    await store.writeSyncTimeMs(1_800_000_000_000);

    expect(await store.readSyncTimeMs()).toBe(1_800_000_000_000);
  });

  test('erasing empties the store', async () => {
    await store.writeTickets([buildEntry()]);

    await cache.eraseStore();

    store = await createCache(storage).openStore('user-1');
    expect(await findIds()).toEqual([]);
  });

  test('another owner gets an empty store, even if nothing erased it', async () => {
    await store.writeTickets([buildEntry()]);

    store = await createCache(storage).openStore('user-2');

    expect(await findIds()).toEqual([]);
  });

  test("a late write does not reach the next owner's store", async () => {
    const [, nextStore] = await Promise.all([cache.eraseStore(), cache.openStore('user-2')]);

    await Promise.allSettled([store.writeResponse('dashboard', RESPONSE)]);

    expect(await nextStore.readResponse('dashboard')).toBeNull();
  });
});

describe('recovery', () => {
  async function createFileWithResponse(initialBytes) {
    const file = await createSqlJsDatabaseFile(initialBytes);
    const store = await createSqlOfflineCache(file).openStore('user-1');
    await store.writeResponse('dashboard', RESPONSE);
    return file;
  }

  async function readResponse(cache) {
    return (await cache.openStore('user-1')).readResponse('dashboard');
  }

  test('an unreadable file is replaced', async () => {
    const file = await createFileWithResponse(new Uint8Array(4096).fill(7));

    expect(await readResponse(createSqlOfflineCache(file))).toEqual(RESPONSE);
  });

  test('a database of another schema version is erased', async () => {
    const file = await createFileWithResponse();

    file.database.run('update metadata set schema_version = 0');

    expect(await readResponse(createSqlOfflineCache(file))).toBeNull();
  });

  test('a failure to open the file keeps its data for the next attempt', async () => {
    const file = await createFileWithResponse();
    const cache = createSqlOfflineCache(file);
    jest.spyOn(file, 'openDatabase').mockRejectedValueOnce(new Error('The keychain is locked'));

    await expect(cache.openStore('user-1')).rejects.toThrow('The keychain is locked');

    expect(await readResponse(cache)).toEqual(RESPONSE);
  });
});
