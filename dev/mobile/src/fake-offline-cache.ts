import { type KeyValueStore, readJsonItem, writeJsonItem } from '@bus/mobile/src/services/key-value-store';
import {
  type CacheEntry,
  MAX_RESPONSE_COUNT,
  MAX_UNSYNCED_TICKET_COUNT,
  type OfflineCache,
  type OfflineStore,
  type TicketEntry,
  type TicketFilter,
} from '@bus/mobile/src/services/offline-cache';
import { z } from 'zod';

const STORAGE_KEY = 'fake-offline-cache';

interface CacheContents {
  ownerKey: string;
  syncTimeMs: number | null;
  /** Both lists have the most recently written entry first. */
  responses: { key: string; entry: CacheEntry }[];
  tickets: TicketEntry[];
}

function matchesFilter(ticket: TicketEntry, filter: TicketFilter): boolean {
  return (
    (filter.id === undefined || ticket.id === filter.id) &&
    (filter.pnr === undefined || ticket.pnr === filter.pnr) &&
    (filter.name === undefined || ticket.names.includes(filter.name)) &&
    (filter.phone === undefined || ticket.phones.includes(filter.phone)) &&
    (filter.fromDate === undefined || ticket.journeyDate >= filter.fromDate) &&
    (filter.toDate === undefined || ticket.journeyDate <= filter.toDate)
  );
}

function upsertTicket(tickets: TicketEntry[], entry: TicketEntry): TicketEntry[] {
  const version = entry.version ?? tickets.find(({ id }) => id === entry.id)?.version ?? null;
  const updatedTickets = [{ ...entry, version }, ...tickets.filter(({ id }) => id !== entry.id)];
  const evictedTicket = updatedTickets.filter((ticket) => ticket.version === null)[MAX_UNSYNCED_TICKET_COUNT];
  return updatedTickets.filter((ticket) => ticket !== evictedTicket);
}

function createStore(contents: CacheContents, saveContents: () => Promise<void>): OfflineStore {
  function updateContents(changes: Partial<CacheContents>): Promise<void> {
    Object.assign(contents, changes);
    return saveContents();
  }

  return {
    readResponse: async (key) => contents.responses.find((response) => response.key === key)?.entry ?? null,
    writeResponse(key, entry) {
      const otherResponses = contents.responses.filter((response) => response.key !== key);
      return updateContents({ responses: [{ key, entry }, ...otherResponses].slice(0, MAX_RESPONSE_COUNT) });
    },
    findTickets: async (filter, limit) =>
      contents.tickets
        .filter((ticket) => matchesFilter(ticket, filter))
        .sort((first, second) => second.id.localeCompare(first.id))
        .slice(0, limit),
    writeTickets: (entries) => updateContents({ tickets: entries.reduce(upsertTicket, contents.tickets) }),
    deleteTickets: (ticketIds) =>
      updateContents({ tickets: contents.tickets.filter(({ id }) => !ticketIds.includes(id)) }),
    listTicketVersions: async () =>
      contents.tickets.flatMap(({ id, version }) => (version === null ? [] : { id, version })),
    readSyncTimeMs: async () => contents.syncTimeMs,
    writeSyncTimeMs: (syncTimeMs) => updateContents({ syncTimeMs }),
  };
}

/** Keeps the cache as one unencrypted item of `storage`. */
export function createFakeOfflineCache(storage: KeyValueStore): OfflineCache {
  let currentContents: CacheContents | null = null;
  const loading = readJsonItem(storage, STORAGE_KEY, z.custom<CacheContents>()).then((storedContents) => {
    currentContents = storedContents;
  });

  return {
    async openStore(ownerKey) {
      await loading;
      if (currentContents?.ownerKey !== ownerKey)
        currentContents = { ownerKey, syncTimeMs: null, responses: [], tickets: [] };
      const contents = currentContents;
      return createStore(contents, async () => {
        if (contents !== currentContents) throw new Error('The store is erased');
        await writeJsonItem(storage, STORAGE_KEY, contents);
      });
    },
    async eraseStore() {
      await loading;
      currentContents = null;
      await storage.removeItem(STORAGE_KEY);
    },
  };
}
