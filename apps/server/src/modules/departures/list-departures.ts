import {
  addDays,
  type Actor,
  ALL_DEPARTURES_PERMISSIONS,
  type Departure,
  type DepartureListQuery,
  idSchema,
  MAX_DELAY_DAYS,
  type Page,
  timestampInputSchema,
} from '@bus/contract';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { ActorContext } from '../../context';
import { createPage, decodeCursor } from '../../db/paging';
import type { Database } from '../../db/schema';
import { formatTimestamp, getBusinessDate } from '../../values/business-time';
import { hasPermission, requireCounter } from '../identity/actor';
import { calculateDelayMinutes, getTripStatus } from '../trips/departure-rules';
import { isLegOccupied } from '../trips/seat-inventory';
import { selectOpenOrigins } from '../trips/trip-offers';
import { assertCanBoardAtStop } from './trip-access';

const sortKeySchema = z.tuple([timestampInputSchema, idSchema]);

/** Returns the stop whose departures are listed, or undefined for every trip at its first stop. */
function resolveStopId(actor: Actor, requestedStopId: string | undefined): string | undefined {
  if (ALL_DEPARTURES_PERMISSIONS.some((permission) => hasPermission(actor, permission)))
    return requestedStopId;
  const stopId = requestedStopId ?? requireCounter(actor).stopId;
  assertCanBoardAtStop(actor, stopId);
  return stopId;
}

/** Selects every trip stop except a trip's last, which has no departure. */
function selectDepartures(db: Database, companyId: string, now: Date) {
  return db
    .selectFrom('tripStop')
    .innerJoin('trip', 'trip.id', 'tripStop.tripId')
    .innerJoin('route', 'route.id', 'trip.routeId')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('tripStop as laterStop')
          .innerJoin('stop', 'stop.id', 'laterStop.stopId')
          .select('stop.name')
          .whereRef('laterStop.tripId', '=', 'trip.id')
          .whereRef('laterStop.stopIndex', '>', 'tripStop.stopIndex')
          .orderBy('laterStop.stopIndex', 'desc')
          .limit(1)
          .as('destination'),
      (join) => join.onTrue(),
    )
    .selectAll('tripStop')
    .select(['trip.id', 'trip.coachNumber', 'trip.cancelledAt', 'route.name as routeName'])
    .select(['coachLayout.name as coachType', 'destination.name as destinationName'])
    .select((eb) => [
      eb.fn<number>('cardinality', ['coachLayout.seatNumbers']).as('seatCount'),
      eb
        .selectFrom('seatInventory')
        .select((inner) => inner.fn.countAll<number>().as('count'))
        .whereRef('seatInventory.tripId', '=', 'trip.id')
        .whereRef('seatInventory.legIndex', '=', 'tripStop.stopIndex')
        .where('seatInventory.status', 'in', ['booked', 'sold'])
        .where(isLegOccupied(now))
        .$asScalar()
        .$notNull()
        .as('passengerCount'),
    ])
    .where('trip.companyId', '=', companyId)
    .where('trip.archivedAt', 'is', null);
}

/** Lists the departures scheduled on `date`. Today's list includes an earlier date's that has not yet departed. */
export async function listDepartures(
  { db, actor, clock }: ActorContext,
  { date, stopId: requestedStopId, status, cursor, limit }: DepartureListQuery,
): Promise<Page<Departure>> {
  const { id: companyId, timezone } = actor.company;
  const stopId = resolveStopId(actor, requestedStopId);
  const now = clock.now();
  const earliestDate = date === getBusinessDate(now, timezone) ? addDays(date, -MAX_DELAY_DAYS - 1) : date;
  const sameStopIfOpen = selectOpenOrigins(db, companyId, now)
    .select('origin.tripId')
    .where(sql<SqlBool>`origin.trip_id = trip_stop.trip_id and origin.stop_index = trip_stop.stop_index`)
    .limit(1);

  let query = selectDepartures(db, companyId, now)
    .where((eb) => eb.between('tripStop.scheduledDate', earliestDate, date))
    .where((eb) => eb.or([eb('tripStop.scheduledDate', '=', date), eb.exists(sameStopIfOpen)]))
    .orderBy('tripStop.scheduledAt')
    .orderBy('trip.id')
    .limit(limit + 1);
  if (status === 'open') query = query.where((eb) => eb.exists(sameStopIfOpen));
  if (stopId === undefined) {
    query = query
      .where('tripStop.stopIndex', '=', 0)
      .where((eb) => eb.between('trip.departureDate', earliestDate, date));
  } else {
    // These bounds only select the index range. They cover `date` at any UTC offset, with any delay.
    query = query
      .where('tripStop.stopId', '=', stopId)
      .where('tripStop.expectedAt', '>=', new Date(addDays(date, -1)))
      .where('tripStop.expectedAt', '<', new Date(addDays(date, 2 + MAX_DELAY_DAYS)));
  }
  if (cursor !== undefined) {
    const [scheduledAt, tripId] = decodeCursor(cursor, sortKeySchema);
    query = query.where(
      sql<SqlBool>`(trip_stop.scheduled_at, trip.id) > (${new Date(scheduledAt)}, ${tripId})`,
    );
  }

  const departures = (await query.execute()).map((row) => ({
    ...row,
    scheduledAt: formatTimestamp(row.scheduledAt, timezone),
    expectedAt: formatTimestamp(row.expectedAt, timezone),
    delayMinutes: calculateDelayMinutes(row),
    status: getTripStatus(row.cancelledAt, row, now),
  }));
  return createPage(departures, limit, (departure) => [departure.scheduledAt, departure.id]);
}
