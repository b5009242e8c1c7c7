import {
  type BlockingRecord,
  getTimestampDate,
  getTimestampTime,
  listSeatNumbers,
  type Trip,
  type TripChanges,
  type TripScope,
} from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { createValidationError } from '../../../errors';
import { formatTimestamp } from '../../../values/business-time';
import { getCoachLayout } from '../../catalog/coach-layouts';
import { getRoute } from '../../catalog/routes';
import { assertTripOpen } from '../../trips/departure-rules';
import { getTrip } from '../../trips/get-trip';
import { notifyDisruption } from '../../trips/notify-disruption';
import { getTripRecord } from '../../trips/queries';
import { replaceTripStops, updateTrip } from '../../trips/schedule';
import { assertNotInUse } from '../record-in-use';
import {
  canReplaceStops,
  hasActiveTicket,
  hasOccupiedSeatOutside,
  listBlockingTrips,
  selectTripsById,
} from '../trip-usage';
import { type EditableTrip, lockTripsInScope } from './lock-trips-in-scope';
import { resolveDepartureTime } from './resolve-departure-time';

function calculateDepartAt(
  context: ActorTransactionContext,
  trip: EditableTrip,
  { departAt, date, time }: TripChanges,
): Date {
  if (departAt !== undefined) return new Date(departAt);
  if (date === undefined && time === undefined) return trip.departAt;
  const timestamp = formatTimestamp(trip.departAt, context.actor.company.timezone);
  return resolveDepartureTime(
    context,
    date ?? getTimestampDate(timestamp),
    time ?? getTimestampTime(timestamp),
  );
}

function applyChanges(
  context: ActorTransactionContext,
  trip: EditableTrip,
  changes: TripChanges,
): EditableTrip {
  return {
    id: trip.id,
    routeId: changes.routeId ?? trip.routeId,
    layoutId: changes.layoutId ?? trip.layoutId,
    coachNumber: changes.coachNumber ?? trip.coachNumber,
    departAt: calculateDepartAt(context, trip, changes),
  };
}

function hasNewSchedule(oldTrip: EditableTrip, trip: EditableTrip): boolean {
  return trip.routeId !== oldTrip.routeId || trip.departAt.getTime() !== oldTrip.departAt.getTime();
}

async function listTripsLosingSeats(
  context: ActorTransactionContext,
  trips: EditableTrip[],
  layoutId: string,
): Promise<BlockingRecord[]> {
  const layout = await getCoachLayout(context.db, context.actor.company.id, layoutId);
  const isLosingSeat = hasOccupiedSeatOutside(listSeatNumbers(layout.cells), context.clock.now());
  return listBlockingTrips(context, selectTripsById(context, trips).where(isLosingSeat));
}

/** Gives trips with a new route or departure time their route's current stops. */
async function rebuildTripStops(context: ActorTransactionContext, trips: EditableTrip[]): Promise<void> {
  const { db, actor, clock } = context;
  // Earlier edits of single trips can leave a series on several routes.
  for (const routeId of new Set(trips.map((trip) => trip.routeId))) {
    const route = await getRoute(db, actor.company.id, routeId);
    const routeTrips = trips.filter((trip) => trip.routeId === routeId);
    const stopIds = route.stops.map((stop) => stop.stopId);
    const ticketedTrips = selectTripsById(context, routeTrips).where((eb) =>
      eb.not(canReplaceStops(stopIds, clock.now())),
    );
    assertNotInUse('routeId or departAt', await listBlockingTrips(context, ticketedTrips), 'seatsTaken');
    await replaceTripStops(db, actor.company, route, routeTrips);
  }
}

/** Only trips with tickets notify, or one edit of a series could send hundreds of notifications. */
async function notifyLayoutChanges(context: ActorTransactionContext, trips: EditableTrip[]): Promise<void> {
  const { db, actor, clock } = context;
  const ticketedTrips = await selectTripsById(context, trips)
    .select('trip.id')
    .where(hasActiveTicket(clock.now()))
    .execute();
  for (const { id } of ticketedTrips) {
    const trip = await getTripRecord(db, actor.company.id, id);
    const { coachType, coachNumber } = trip;
    await notifyDisruption(context, trip, { kind: 'layout_changed', coachType, coachNumber });
  }
}

export async function editTrips(
  context: ActorTransactionContext,
  tripId: string,
  scope: TripScope,
  changes: TripChanges,
): Promise<Trip> {
  const { db, actor } = context;
  if (scope === 'restOfSeries' && (changes.departAt ?? changes.date) !== undefined) {
    throw createValidationError('scope', 'restOfSeries accepts time, but neither departAt nor date');
  }
  const oldTrips = await lockTripsInScope(context, tripId, scope);
  assertTripOpen(tripId, (await getTrip(context, tripId)).status);
  if (changes.layoutId !== undefined) {
    assertNotInUse('layoutId', await listTripsLosingSeats(context, oldTrips, changes.layoutId), 'seatsTaken');
  }

  const edits = oldTrips.map((oldTrip) => ({
    oldTrip,
    trip: applyChanges(context, oldTrip, changes),
  }));
  const movedTrips = edits
    .filter(({ oldTrip, trip }) => hasNewSchedule(oldTrip, trip))
    .map(({ trip }) => trip);
  await rebuildTripStops(context, movedTrips);
  for (const { trip } of edits) await updateTrip(db, actor.company, trip);

  const tripsWithNewLayout = edits
    .filter(({ oldTrip, trip }) => trip.layoutId !== oldTrip.layoutId)
    .map(({ trip }) => trip);
  await notifyLayoutChanges(context, tripsWithNewLayout);
  return getTrip(context, tripId);
}
