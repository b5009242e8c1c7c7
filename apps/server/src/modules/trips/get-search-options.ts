import type { SearchOptions, StopReference } from '@bus/contract';
import type { ActorContext } from '../../context';

const RECENT_SALE_COUNT = 100;
const RECENT_DESTINATION_COUNT = 6;

function listRecentDestinations({ db, actor }: ActorContext): Promise<StopReference[]> {
  const recentSales = db
    .selectFrom('ticket')
    .select(['droppingStopId', 'soldAt'])
    .where('agentId', '=', actor.user.id)
    .where('soldAt', 'is not', null)
    .orderBy('soldAt', 'desc')
    .limit(RECENT_SALE_COUNT);
  return db
    .selectFrom(recentSales.as('sale'))
    .innerJoin('stop', 'stop.id', 'sale.droppingStopId')
    .select(['stop.id', 'stop.name'])
    .where('stop.archivedAt', 'is', null)
    .groupBy('stop.id')
    .orderBy((eb) => eb.fn.max('sale.soldAt'), 'desc')
    .limit(RECENT_DESTINATION_COUNT)
    .execute();
}

export async function getSearchOptions(context: ActorContext): Promise<SearchOptions> {
  const anyTrip = await context.db
    .selectFrom('trip')
    .select('id')
    .where('companyId', '=', context.actor.company.id)
    .where('archivedAt', 'is', null)
    .orderBy('departureDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { hasTrips: anyTrip !== undefined, recentDestinations: await listRecentDestinations(context) };
}
