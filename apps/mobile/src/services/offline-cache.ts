import type { TicketVersion } from '@bus/contract';

export const MAX_RESPONSE_COUNT = 100;
export const MAX_UNSYNCED_TICKET_COUNT = 500;

export interface CacheEntry {
  json: string;
  /** By the server's clock. */
  savedAtMs: number;
}

export interface TicketEntry extends CacheEntry {
  id: string;
  /** Null for an unsynced ticket: one that the user opened or changed, and no sync has delivered. */
  version: string | null;
  pnr: string;
  journeyDate: string;
  /** The passengers' names in lower case, one per line. */
  names: string;
  /** The passengers' phones, one per line. */
  phones: string;
}

/** A ticket must match every given field. `name` and `phone` match any part of `names` and `phones`. */
export interface TicketFilter {
  id?: string;
  pnr?: string;
  name?: string;
  phone?: string;
  fromDate?: string;
  toDate?: string;
}

export interface OfflineStore {
  readResponse(key: string): Promise<CacheEntry | null>;
  /** Keeps the newest MAX_RESPONSE_COUNT responses. */
  writeResponse(key: string, entry: CacheEntry): Promise<void>;
  /** Returns the newest tickets first. */
  findTickets(filter: TicketFilter, limit: number): Promise<TicketEntry[]>;
  /** A null `version` leaves the stored one. Keeps the newest MAX_UNSYNCED_TICKET_COUNT unsynced tickets. */
  writeTickets(entries: TicketEntry[]): Promise<void>;
  deleteTickets(ticketIds: string[]): Promise<void>;
  /** Omits unsynced tickets. */
  listTicketVersions(): Promise<TicketVersion[]>;
  /** When the last complete sync started, or null if there has been none. */
  readSyncTimeMs(): Promise<number | null>;
  writeSyncTimeMs(timeMs: number): Promise<void>;
}

export interface OfflineCache {
  /** Returns the store of `ownerKey`. A store that belongs to another key is erased first. */
  openStore(ownerKey: string): Promise<OfflineStore>;
  /** A later write to the erased store never reaches its successor. */
  eraseStore(): Promise<void>;
}
