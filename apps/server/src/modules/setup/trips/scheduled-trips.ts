import {
  dateSchema,
  idSchema,
  type Page,
  type ScheduledTrip,
  timestampSchema,
  type TripListQuery,
} from '@bus/contract';
import { type InferResult, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { ActorContext } from '../../../context';
import { containsText, createPage, decodeCursor } from '../../../db/paging';
import { createNotFoundError } from '../../../errors';
import { formatTimestamp } from '../../../values/business-time';
import { getTripStatus } from '../../trips/departure-rules';
import { selectTrips } from '../trip-usage';

const SORT_KEY = sql`trip.departure_date, trip.depart_at, trip.id`;
const sortKeySchema = z.tuple([dateSchema, timestampSchema, idSchema]);

function selectScheduledTrips(context: ActorContext) {
  return selectTrips(context)
    .innerJoin('route', 'route.id', 'trip.routeId')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .innerJoin('tripStop', (join) =>
      join.onRef('tripStop.tripId', '=', 'trip.id').on('tripStop.stopIndex', '=', 0),
    )
    .select(['trip.id', 'routeId', 'layoutId', 'coachNumber', 'departAt', 'departureDate', 'cancelledAt'])
    .select(['route.name as routeName', 'coachLayout.name as coachType'])
    .select(['expectedAt', 'boardingStartedAt', 'departedAt'])
    .select((eb) =>
      eb
        .selectFrom('trip as laterTrip')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('laterTrip.seriesId', '=', 'trip.seriesId')
        .whereRef('laterTrip.departAt', '>', 'trip.departAt')
        .where('laterTrip.archivedAt', 'is', null)
        .where('laterTrip.cancelledAt', 'is', null)
        .$asScalar()
        .as('laterTripCount'),
    );
}

type ScheduledTripRow = InferResult<ReturnType<typeof selectScheduledTrips>>[number];

function convertToScheduledTrip({ actor, clock }: ActorContext, row: ScheduledTripRow): ScheduledTrip {
  return {
    ...row,
    departAt: formatTimestamp(row.departAt, actor.company.timezone),
    status: getTripStatus(row.cancelledAt, row, clock.now()),
  };
}

export async function getScheduledTrip(context: ActorContext, tripId: string): Promise<ScheduledTrip> {
  const row = await selectScheduledTrips(context)
    .where('trip.id', '=', tripId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Trip', tripId));
  return convertToScheduledTrip(context, row);
}

/** `filter.query` matches the route's name or the coach number. */
export async function listScheduledTrips(
  context: ActorContext,
  filter: TripListQuery,
): Promise<Page<ScheduledTrip>> {
  let query = selectScheduledTrips(context)
    .where((eb) =>
      eb.or([containsText('route.name', filter.query), containsText('trip.coachNumber', filter.query)]),
    )
    .orderBy(SORT_KEY)
    .limit(filter.limit + 1);
  if (filter.date !== undefined) query = query.where('trip.departureDate', '=', filter.date);
  if (filter.cursor !== undefined) {
    const [date, departAt, id] = decodeCursor(filter.cursor, sortKeySchema);
    query = query.where(sql<SqlBool>`(${SORT_KEY}) > (${date}, ${new Date(departAt)}, ${id})`);
  }
  const page = createPage(await query.execute(), filter.limit, (row) => [
    row.departureDate,
    row.departAt,
    row.id,
  ]);
  return { ...page, items: page.items.map((row) => convertToScheduledTrip(context, row)) };
}
