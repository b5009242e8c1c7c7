import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseJsonMessage } from '@bus/contract';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { TripChange, TripChangeBus, TripChangeEvents } from '../services/trip-change-bus';
import { splitIntoBatches } from '../values/batches';

const CHANNEL = 'trip_changes';
const FLUSH_INTERVAL_MS = 25;
// A NOTIFY payload must be shorter than 8,000 bytes, and a change takes at most 80.
const MAX_CHANGES_PER_PAYLOAD = 90;
// A connection that only listens would never notice a network that drops its packets.
const HEALTH_CHECK_INTERVAL_MS = 5000;
const DATABASE_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 500;

const payloadSchema = z.array(z.object({ tripId: z.string(), seatMapVersion: z.int() }));

/**
 * Uses LISTEN and NOTIFY on one connection outside the pool. NOTIFY takes a global lock at commit, so changes are
 * sent in batches from here instead of from the transactions that make them.
 */
class PostgresTripChangeBus implements TripChangeBus {
  readonly events = new EventEmitter<TripChangeEvents>();
  private readonly pendingChangeByTripId = new Map<string, TripChange>();
  private readonly connectionLoop: Promise<void>;
  private isListening = false;
  private isClosed = false;

  constructor(databaseUrl: string, logger: Logger) {
    this.connectionLoop = this.maintainConnection(databaseUrl, logger);
  }

  isConnected(): boolean {
    return this.isListening;
  }

  publishChange({ tripId, seatMapVersion }: TripChange): void {
    const pendingVersion = this.pendingChangeByTripId.get(tripId)?.seatMapVersion ?? 0;
    if (seatMapVersion > pendingVersion) this.pendingChangeByTripId.set(tripId, { tripId, seatMapVersion });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.connectionLoop;
  }

  private async maintainConnection(databaseUrl: string, logger: Logger): Promise<void> {
    while (!this.isClosed) {
      const client = new pg.Client({
        connectionString: databaseUrl,
        application_name: CHANNEL,
        connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
        query_timeout: DATABASE_TIMEOUT_MS,
      });
      await this.exchangeChanges(client).catch((error: unknown) => {
        logger.warn({ err: error }, `The connection for channel ${CHANNEL} failed`);
      });
      this.setListening(false);
      await client.end();
      if (!this.isClosed) await sleep(RECONNECT_DELAY_MS);
    }
  }

  /** Resolves when the bus is closed, and rejects when `client` fails. */
  private async exchangeChanges(client: pg.Client): Promise<void> {
    const failure = new AbortController();
    client.on('error', (error) => failure.abort(error));
    client.on('notification', ({ payload = '' }) => {
      for (const change of parseJsonMessage(payloadSchema, payload) ?? []) this.events.emit('change', change);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    this.setListening(true);

    let lastQueryTimeMs = performance.now();
    do {
      await sleep(FLUSH_INTERVAL_MS);
      failure.signal.throwIfAborted();
      const isHealthCheckDue = performance.now() - lastQueryTimeMs >= HEALTH_CHECK_INTERVAL_MS;
      if (this.pendingChangeByTripId.size > 0 || isHealthCheckDue) {
        await this.flushChanges(client);
        lastQueryTimeMs = performance.now();
      }
    } while (!this.isClosed || this.pendingChangeByTripId.size > 0);
  }

  /** Runs one statement, also when no change is pending. After a failure the changes stay pending. */
  private async flushChanges(client: pg.Client): Promise<void> {
    const changes = [...this.pendingChangeByTripId.values()];
    this.pendingChangeByTripId.clear();
    const payloads = splitIntoBatches(changes, MAX_CHANGES_PER_PAYLOAD).map((batch) => JSON.stringify(batch));
    try {
      await client.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        CHANNEL,
        payloads,
      ]);
    } catch (error) {
      for (const change of changes) this.publishChange(change);
      throw error;
    }
  }

  private setListening(isListening: boolean): void {
    if (isListening === this.isListening) return;
    this.isListening = isListening;
    this.events.emit(isListening ? 'connect' : 'disconnect');
  }
}

/** Connects in the background, and reconnects after every failure until the bus is closed. */
export function startTripChangeBus(databaseUrl: string, logger: Logger): TripChangeBus {
  return new PostgresTripChangeBus(databaseUrl, logger);
}
