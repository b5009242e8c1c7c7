import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { onTestFinished } from 'vitest';
import { createApiClient, readBody } from '../../api-client';
import { createCompanyWithTrip } from '../../factories/departures';
import { buildHoldInput, buildPassengers, getSeatMap } from '../../factories/tickets';
import { spawnProductionServer } from '../../server/production-process';
import { RUN_SEEDS } from './settings';

const CLIENT_COUNT = 6;
const RETRY_DELAY_MS = 50;

/** The passenger of the one sale in a load that a test interrupts. */
export const MARKER_NAME = 'Interrupted Passenger';
export const NO_RESPONSE = 'no response';
export const INTERRUPTION_CASES = RUN_SEEDS.flatMap((seed) => [
  { seed, phase: 'before' },
  { seed, phase: 'after' },
]);

export function spawnServer({ databaseUrl }, environment) {
  return spawnProductionServer({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '8', ...environment });
}

/** Moves the test server's clock to the system time, so that a production process accepts its sessions and trips. */
export function createCompanyAtSystemTime(testServer) {
  testServer.clock.freezeAt(new Date());
  return createCompanyWithTrip();
}

/** Repeats a request with one Idempotency-Key, on each of `serverUrls` in turn, until it gets a final answer. */
async function postUntilAnswered({ token, serverUrls, failures, signal }, path, body) {
  const headers = { 'idempotency-key': randomUUID() };
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const client = createApiClient({ token, serverUrl: serverUrls[attemptIndex % serverUrls.length] });
    const response = await client.post(path, body, headers).catch(() => null);
    if (response !== null && response.status !== 503) return readBody(response);

    failures.push(response?.body.code ?? NO_RESPONSE);
    await sleep(RETRY_DELAY_MS, undefined, { signal });
  }
}

/**
 * Sells every seat of `trip` from concurrent clients, and resolves to the acknowledged sales in seat order.
 * `seed` selects the sale that has `MARKER_NAME`, which starts at the first of `serverUrls`.
 * Each failed attempt appends its error code, or `NO_RESPONSE`, to `failures`.
 */
export async function sellAllSeats({ company: { agent }, trip, serverUrls, seed, failures }) {
  const testEnd = new AbortController();
  onTestFinished(() => testEnd.abort());
  const holdInput = await buildHoldInput(agent, trip);
  const { seats } = await getSeatMap(agent, trip);
  const seatIndexArbitrary = fc.noBias(fc.integer({ min: CLIENT_COUNT, max: seats.length - CLIENT_COUNT }));
  const [markerIndex] = fc.sample(seatIndexArbitrary, { seed, numRuns: 1 });
  const unsoldSeats = seats.entries();
  const sales = [];

  async function runClient() {
    for (const [seatIndex, { seatNumber }] of unsoldSeats) {
      const orderedUrls = seatIndex % 2 === markerIndex % 2 ? serverUrls : serverUrls.toReversed();
      const options = { token: agent.token, serverUrls: orderedUrls, failures, signal: testEnd.signal };
      const hold = await postUntilAnswered(options, '/v1/tickets', {
        ...holdInput,
        seatNumbers: [seatNumber],
      });
      const ticket = await postUntilAnswered(options, `/v1/tickets/${hold.id}/sell`, {
        passengers: buildPassengers(hold, seatIndex === markerIndex ? { name: MARKER_NAME } : {}),
        payment: { method: 'cash' },
      });
      sales[seatIndex] = { id: ticket.id, status: 'sold', paymentIds: [ticket.payments[0].id] };
    }
  }

  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return sales;
}

/** Lists every stored ticket of `trip`, in the form and order of the result of `sellAllSeats`. */
export async function listStoredSales({ pool }, trip) {
  const { rows } = await pool.query(
    `select id, status, array(select id::text from payment where ticket_id = ticket.id) as "paymentIds"
     from ticket where trip_id = $1 order by seat_numbers`,
    [trip.id],
  );
  return rows;
}
