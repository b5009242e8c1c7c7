import { ticketVersionSchema } from '@bus/contract';
import { z } from 'zod';
import {
  MAX_RESPONSE_COUNT,
  MAX_UNSYNCED_TICKET_COUNT,
  type OfflineStore,
  type TicketEntry,
  type TicketFilter,
} from '../../services/offline-cache';
import type { SqlDatabase, SqlStatement } from './sql-database';

/** Increment it when a table or the shape of a ticket changes. A database of another version is erased. */
const SCHEMA_VERSION = 1;

const SCHEMA_STATEMENTS = [
  'create table metadata (schema_version integer not null, owner_key text not null, synced_at_ms integer)',
  'create table response (key text primary key, saved_at_ms integer not null, json text not null)',
  `create table ticket (
    id text primary key,
    version text,
    pnr text not null,
    journey_date text not null,
    names text not null,
    phones text not null,
    saved_at_ms integer not null,
    json text not null
  )`,
  // The indexes cover the sync, the eviction and the search, which then decrypt no page of unneeded JSON.
  'create index ticket_version_index on ticket (version, saved_at_ms, id)',
  'create index ticket_search_index on ticket (id, pnr, journey_date, names, phones)',
];

const UPSERT_RESPONSE_SQL = 'insert or replace into response (key, saved_at_ms, json) values (?, ?, ?)';
const EVICT_RESPONSES_SQL = `delete from response where key in (
  select key from response order by saved_at_ms desc limit -1 offset ?)`;

const UPSERT_TICKET_SQL = `insert or replace into ticket
  (id, version, pnr, journey_date, names, phones, saved_at_ms, json)
  values (?1, coalesce(?2, (select version from ticket where id = ?1)), ?3, ?4, ?5, ?6, ?7, ?8)`;
const EVICT_TICKETS_SQL = `delete from ticket where id in (
  select id from ticket where version is null order by saved_at_ms desc limit -1 offset ?)`;

const syncTimeRowSchema = z.object({ syncedAtMs: z.number().nullable() });
const responseRowSchema = z.object({ json: z.string(), savedAtMs: z.number() });
const ticketRowSchema = responseRowSchema.extend({
  id: z.string(),
  version: z.string().nullable(),
  pnr: z.string(),
  journeyDate: z.string(),
  names: z.string(),
  phones: z.string(),
});

export function createSchema(database: SqlDatabase, ownerKey: string): Promise<void> {
  return database.executeBatch([
    ...SCHEMA_STATEMENTS.map((sql): SqlStatement => [sql, []]),
    ['insert into metadata (schema_version, owner_key) values (?, ?)', [SCHEMA_VERSION, ownerKey]],
  ]);
}

/** False if the database is new, unreadable, of another schema version or of another owner. */
export async function isUsableBy(database: SqlDatabase, ownerKey: string): Promise<boolean> {
  const rows = await database
    .selectRows('select 1 from metadata where schema_version = ? and owner_key = ?', [
      SCHEMA_VERSION,
      ownerKey,
    ])
    .catch(() => []);
  return rows.length > 0;
}

function buildTicketUpsert(entry: TicketEntry): SqlStatement {
  const { id, version, pnr, journeyDate, names, phones, savedAtMs, json } = entry;
  return [UPSERT_TICKET_SQL, [id, version, pnr, journeyDate, names, phones, savedAtMs, json]];
}

function buildTicketQuery(filter: TicketFilter, limit: number): SqlStatement {
  const valueByCondition = {
    'id = ?': filter.id,
    'pnr = ?': filter.pnr,
    'instr(names, ?) > 0': filter.name,
    'instr(phones, ?) > 0': filter.phone,
    'journey_date >= ?': filter.fromDate,
    'journey_date <= ?': filter.toDate,
  };
  const conditions = ['true'];
  const parameters = [];
  for (const [condition, value] of Object.entries(valueByCondition)) {
    if (value === undefined) continue;
    conditions.push(condition);
    parameters.push(value);
  }
  const sql = `select id, version, pnr, journey_date as journeyDate, names, phones, saved_at_ms as savedAtMs, json
    from ticket indexed by ticket_search_index where ${conditions.join(' and ')} order by id desc limit ?`;
  return [sql, [...parameters, limit]];
}

export function createSqlOfflineStore(database: SqlDatabase): OfflineStore {
  async function readRows<Row>(rowSchema: z.ZodType<Row>, [sql, parameters]: SqlStatement): Promise<Row[]> {
    return z.array(rowSchema).parse(await database.selectRows(sql, parameters));
  }

  return {
    async readResponse(key) {
      const sql = 'select json, saved_at_ms as savedAtMs from response where key = ?';
      const [row] = await readRows(responseRowSchema, [sql, [key]]);
      return row ?? null;
    },
    writeResponse: (key, { savedAtMs, json }) =>
      database.executeBatch([
        [UPSERT_RESPONSE_SQL, [key, savedAtMs, json]],
        [EVICT_RESPONSES_SQL, [MAX_RESPONSE_COUNT]],
      ]),
    findTickets: (filter, limit) => readRows(ticketRowSchema, buildTicketQuery(filter, limit)),
    writeTickets: (entries) =>
      database.executeBatch([
        ...entries.map(buildTicketUpsert),
        [EVICT_TICKETS_SQL, [MAX_UNSYNCED_TICKET_COUNT]],
      ]),
    deleteTickets: (ticketIds) =>
      database.executeBatch([
        ['delete from ticket where id in (select value from json_each(?))', [JSON.stringify(ticketIds)]],
      ]),
    listTicketVersions: () =>
      readRows(ticketVersionSchema, ['select id, version from ticket where version is not null', []]),
    async readSyncTimeMs() {
      const [row] = await readRows(syncTimeRowSchema, [
        'select synced_at_ms as syncedAtMs from metadata',
        [],
      ]);
      return row?.syncedAtMs ?? null;
    },
    writeSyncTimeMs: (timeMs) => database.executeBatch([['update metadata set synced_at_ms = ?', [timeMs]]]),
  };
}
