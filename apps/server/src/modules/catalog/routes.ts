import type { Route, RouteInput } from '@bus/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

export function getRoute(db: Database, companyId: string, routeId: string): Promise<Route> {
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
    ])
    .where('route.companyId', '=', companyId)
    .where('route.archivedAt', 'is', null)
    .where('route.id', '=', routeId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Route', routeId));
}

export async function insertRoute(db: Database, companyId: string, input: RouteInput): Promise<string> {
  const route = { id: createId(), companyId, name: input.name };
  const routeStops = input.stops.map((stop, stopIndex) => ({ ...stop, routeId: route.id, stopIndex }));
  await rejectDuplicate('name', db.insertInto('route').values(route).execute());
  await db.insertInto('routeStop').values(routeStops).execute();
  return route.id;
}
