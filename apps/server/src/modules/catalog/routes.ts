import type { Page, Route, RouteInput, SearchPageQuery } from '@bus/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

function selectRoutes(db: Database, companyId: string) {
  return db
    .selectFrom('route')
    .select((eb) => [
      'route.id',
      'route.name',
      jsonArrayFrom(
        eb
          .selectFrom('routeStop')
          .innerJoin('stop', 'stop.id', 'routeStop.stopId')
          .select(['routeStop.stopId', 'stop.name', 'routeStop.offsetMinutes'])
          .whereRef('routeStop.routeId', '=', 'route.id')
          .orderBy('routeStop.stopIndex'),
      ).as('stops'),
      eb
        .selectFrom(
          eb
            .selectFrom('fare')
            .select(['fromStopId', 'toStopId'])
            .distinct()
            .whereRef('fare.routeId', '=', 'route.id')
            .as('segment'),
        )
        .select(eb.fn.countAll<number>().as('count'))
        .$asScalar()
        .as('pricedSegmentCount'),
    ])
    .where('route.companyId', '=', companyId)
    .where('route.archivedAt', 'is', null);
}

export function getRoute(db: Database, companyId: string, routeId: string): Promise<Route> {
  return selectRoutes(db, companyId)
    .where('route.id', '=', routeId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Route', routeId));
}

export function listRoutes(db: Database, companyId: string, filter: SearchPageQuery): Promise<Page<Route>> {
  const query = selectRoutes(db, companyId).where(containsText('route.name', filter.query));
  return readPageByName(query, 'route', filter);
}

export async function replaceRouteStops(
  db: Database,
  routeId: string,
  stops: RouteInput['stops'],
): Promise<void> {
  const routeStops = stops.map((stop, stopIndex) => ({ ...stop, routeId, stopIndex }));
  await db.deleteFrom('routeStop').where('routeId', '=', routeId).execute();
  await db.insertInto('routeStop').values(routeStops).execute();
}

export async function insertRoute(db: Database, companyId: string, input: RouteInput): Promise<string> {
  const route = { id: createId(), companyId, name: input.name };
  await rejectDuplicate('name', db.insertInto('route').values(route).execute());
  await replaceRouteStops(db, route.id, input.stops);
  return route.id;
}

export async function renameRoute(db: Database, routeId: string, name: string): Promise<void> {
  await rejectDuplicate('name', db.updateTable('route').set({ name }).where('id', '=', routeId).execute());
}

export async function archiveRoute(db: Database, routeId: string, archivedAt: Date): Promise<void> {
  await db.updateTable('route').set({ archivedAt }).where('id', '=', routeId).execute();
}
