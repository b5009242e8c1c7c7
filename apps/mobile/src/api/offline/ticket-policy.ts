import {
  getTimestampDate,
  getTimestampTime,
  MINUTE_MS,
  type Page,
  parsePassengerQuery,
  parsePnr,
  type Ticket,
  ticketSchema,
  type TicketSearchQuery,
  ticketSearchQuerySchema,
  type TicketSummary,
  ticketSummarySchema,
} from '@bus/contract';
import type { OfflineStore, TicketEntry } from '../../services/offline-cache';
import type { ApiRequest } from '../send-request';
import type { CachedData, CachePolicy } from './cache-policy';

const SEARCH_PATH = 'v1/tickets';
const TICKET_PATH_PATTERN = /^v1\/tickets\/([^/]+)$/;
const MAX_RESULT_COUNT = 100;

/** Returns the scheduled date at the boarding stop, which a delay does not change. */
function getJourneyDate({ departAt, delayMinutes }: Ticket): string {
  const wallClockMs = Date.parse(`${getTimestampDate(departAt)}T${getTimestampTime(departAt)}:00Z`);
  return getTimestampDate(new Date(wallClockMs - delayMinutes * MINUTE_MS).toISOString());
}

export function createTicketEntry(ticket: Ticket, version: string | null, savedAtMs: number): TicketEntry {
  return {
    id: ticket.id,
    version,
    pnr: ticket.pnr,
    journeyDate: getJourneyDate(ticket),
    // SQLite's own case folding covers only ASCII.
    names: ticket.passengers.map(({ name }) => name.toLowerCase()).join('\n'),
    phones: ticket.passengers.map(({ phone }) => phone).join('\n'),
    savedAtMs,
    json: JSON.stringify(ticket),
  };
}

/** A complete sync confirms every synced ticket, also those that it did not need to download again. */
function getConfirmationTimeMs({ version, savedAtMs }: TicketEntry, syncTimeMs: number | null): number {
  return version === null || syncTimeMs === null ? savedAtMs : Math.max(savedAtMs, syncTimeMs);
}

/** Ignores `data` that is not a ticket. A hold is not saved, because it lasts only minutes. */
async function saveTicket(store: OfflineStore, data: unknown, savedAtMs: number): Promise<void> {
  const ticket = ticketSchema.safeParse(data).data;
  if (ticket === undefined || ticket.status === 'held' || ticket.passengers.length === 0) return;
  await store.writeTickets([createTicketEntry(ticket, null, savedAtMs)]);
}

async function readTicket(store: OfflineStore, ticketId: string): Promise<(Ticket & CachedData) | null> {
  const [entry] = await store.findTickets({ id: ticketId }, 1);
  if (entry === undefined) return null;
  const cachedAtMs = getConfirmationTimeMs(entry, await store.readSyncTimeMs());
  return { ...ticketSchema.parse(JSON.parse(entry.json)), cachedAtMs };
}

/** Applies the server's rules: a PNR ignores the dates, and text that is no ticket's PNR may be a name. */
async function findMatchingEntries(store: OfflineStore, search: TicketSearchQuery): Promise<TicketEntry[]> {
  const { query, fromDate, toDate } = search;
  const pnr = parsePnr(query);
  const pnrEntries = pnr === null ? [] : await store.findTickets({ pnr }, 1);
  if (pnrEntries.length > 0) return pnrEntries;

  const { field, text } = parsePassengerQuery(query);
  return store.findTickets({ [field]: text.toLowerCase(), fromDate, toDate }, MAX_RESULT_COUNT);
}

async function searchTickets(
  store: OfflineStore,
  search: TicketSearchQuery,
): Promise<(Page<TicketSummary> & CachedData) | null> {
  // Only the server can continue one of its own result lists.
  if (search.cursor !== undefined) return null;
  const [entries, syncTimeMs] = await Promise.all([
    findMatchingEntries(store, search),
    store.readSyncTimeMs(),
  ]);
  const confirmationTimesMs = entries.map((entry) => getConfirmationTimeMs(entry, syncTimeMs));
  const cachedAtMs = entries.length > 0 ? Math.min(...confirmationTimesMs) : syncTimeMs;
  if (cachedAtMs === null) return null;

  const items = entries.map((entry) => ticketSummarySchema.parse(JSON.parse(entry.json)));
  return { items, nextCursor: null, cachedAtMs };
}

export function findTicketPolicy({ method = 'get', path, query = {} }: ApiRequest): CachePolicy | null {
  if (method !== 'get') return path.startsWith(`${SEARCH_PATH}/`) ? { saveData: saveTicket } : null;
  if (path === SEARCH_PATH)
    return { readData: (store) => searchTickets(store, ticketSearchQuerySchema.parse(query)) };

  const ticketId = TICKET_PATH_PATTERN.exec(path)?.[1];
  if (ticketId === undefined) return null;
  return { saveData: saveTicket, readData: (store) => readTicket(store, ticketId) };
}
