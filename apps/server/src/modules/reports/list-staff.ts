import type { Page, SearchPageQuery, StaffMember } from '@bus/contract';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { hasOpenAccount } from './get-balance';

/** Includes disabled users, who can still have sales to report and cash to deposit. */
export function listStaff(
  db: Database,
  companyId: string,
  filter: SearchPageQuery,
): Promise<Page<StaffMember>> {
  const matches = db
    .selectFrom('appUser')
    .leftJoin('counter', 'counter.id', 'appUser.counterId')
    .select(['appUser.id', 'appUser.displayName as name', 'appUser.counterId', 'counter.name as counterName'])
    .where('appUser.companyId', '=', companyId)
    .where(hasOpenAccount(db))
    .where((eb) =>
      eb.or([containsText('appUser.displayName', filter.query), containsText('counter.name', filter.query)]),
    );
  return readPageByName(db.selectFrom(matches.as('staff')).selectAll(), 'staff', filter);
}
