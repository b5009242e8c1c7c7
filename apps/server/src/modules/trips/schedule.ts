import type { Company, Route } from '@bus/contract';
import type { Database } from '../../db/schema';
import { addMinutes, getBusinessDate } from '../../values/business-time';

// Keeps one insert below PostgreSQL's limit of 65,535 parameters.
const TRIP_STOP_BATCH_SIZE = 5000;

export interface TripDeparture {
  id: string;
  departAt: Date;
}

interface TripFields extends TripDeparture {
  layoutId: string;
  coachNumber: string;
  seriesId?: string;
}

async function insertTripStops(
  db: Database,
  company: Company,
  route: Route,
  trips: TripDeparture[],
): Promise<void> {
  const tripStops = trips.flatMap((trip) =>
    route.stops.map(({ stopId, offsetMinutes }, stopIndex) => {
      const scheduledAt = addMinutes(trip.departAt, offsetMinutes);
      const scheduledDate = getBusinessDate(scheduledAt, company.timezone);
      return { tripId: trip.id, stopIndex, stopId, scheduledAt, scheduledDate, expectedAt: scheduledAt };
    }),
  );
  for (let startIndex = 0; startIndex < tripStops.length; startIndex += TRIP_STOP_BATCH_SIZE) {
    const batch = tripStops.slice(startIndex, startIndex + TRIP_STOP_BATCH_SIZE);
    await db.insertInto('tripStop').values(batch).execute();
  }
}

/** Copies the route's stops into trip stops, so that a later edit of the route cannot change sold legs. */
export async function insertTrips(
  db: Database,
  company: Company,
  route: Route,
  trips: TripFields[],
): Promise<void> {
  const rows = trips.map((trip) => ({
    ...trip,
    companyId: company.id,
    routeId: route.id,
    departureDate: getBusinessDate(trip.departAt, company.timezone),
  }));
  await db.insertInto('trip').values(rows).execute();
  await insertTripStops(db, company, route, trips);
}

/** Copies the route's stops again. This renumbers the legs, so the trips must be locked and have no occupied seat. */
export async function replaceTripStops(
  db: Database,
  company: Company,
  route: Route,
  trips: TripDeparture[],
): Promise<void> {
  const tripIds = trips.map((trip) => trip.id);
  await db
    .deleteFrom('seatInventory')
    .where((eb) => eb('tripId', '=', eb.fn.any(eb.val(tripIds))))
    .execute();
  await db
    .deleteFrom('tripStop')
    .where((eb) => eb('tripId', '=', eb.fn.any(eb.val(tripIds))))
    .execute();
  await insertTripStops(db, company, route, trips);
}

export async function updateTrip(
  db: Database,
  company: Company,
  { id, ...fields }: TripFields & { routeId: string },
): Promise<void> {
  await db
    .updateTable('trip')
    .set({ ...fields, departureDate: getBusinessDate(fields.departAt, company.timezone) })
    .where('id', '=', id)
    .execute();
}

export async function archiveTrips(db: Database, tripIds: string[], archivedAt: Date): Promise<void> {
  await db
    .updateTable('trip')
    .set({ archivedAt })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(tripIds))))
    .execute();
}
