import type { SetupSummary } from '@bus/contract';
import type { ActorContext } from '../../../context';
import { selectFares } from '../../catalog/fares';
import { selectTrips } from '../trip-usage';

function selectRowCount({ db, actor }: ActorContext, table: 'stop' | 'route' | 'coachLayout' | 'counter') {
  return db
    .selectFrom(table)
    .select(db.fn.countAll<number>().as('count'))
    .where('companyId', '=', actor.company.id)
    .where('archivedAt', 'is', null)
    .$asScalar();
}

export function getSetupSummary(context: ActorContext): Promise<SetupSummary> {
  const { db, actor } = context;
  const counterStaff = db
    .selectFrom('appUser')
    .select('id')
    .where('companyId', '=', actor.company.id)
    .where('archivedAt', 'is', null)
    .where('isActive', '=', true)
    .where('counterId', 'is not', null);
  return db
    .selectNoFrom((eb) => [
      selectRowCount(context, 'stop').as('stopCount'),
      selectRowCount(context, 'route').as('routeCount'),
      selectRowCount(context, 'coachLayout').as('layoutCount'),
      selectRowCount(context, 'counter').as('counterCount'),
      eb.exists(selectFares(db, actor.company.id)).$castTo<boolean>().as('hasFares'),
      eb.exists(selectTrips(context).select('trip.id')).$castTo<boolean>().as('hasTrips'),
      eb.exists(counterStaff).$castTo<boolean>().as('hasCounterStaff'),
    ])
    .executeTakeFirstOrThrow();
}
