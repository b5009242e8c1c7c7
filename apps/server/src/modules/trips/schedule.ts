import type { Company, Route } from '@bus/contract';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import { addMinutes, getBusinessDate } from '../../values/business-time';

interface NewTrip {
  route: Route;
  layoutId: string;
  departAt: Date;
  coachNumber: string;
}

/** Copies the route's stops into trip stops, so that a later edit of the route cannot change sold legs. */
export async function insertTrip(
  db: Database,
  company: Company,
  { route, ...fields }: NewTrip,
): Promise<string> {
  const tripId = createId();
  const departureDate = getBusinessDate(fields.departAt, company.timezone);
  const tripStops = route.stops.map(({ stopId, offsetMinutes }, stopIndex) => {
    const scheduledAt = addMinutes(fields.departAt, offsetMinutes);
    const scheduledDate = getBusinessDate(scheduledAt, company.timezone);
    return { tripId, stopIndex, stopId, scheduledAt, scheduledDate, expectedAt: scheduledAt };
  });

  await db
    .insertInto('trip')
    .values({ ...fields, id: tripId, companyId: company.id, routeId: route.id, departureDate })
    .execute();
  await db.insertInto('tripStop').values(tripStops).execute();
  return tripId;
}
