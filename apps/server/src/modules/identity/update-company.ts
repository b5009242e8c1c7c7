import type { Company, CompanyChanges } from '@bus/contract';
import type { ActorContext } from '../../context';

export async function updateCompany({ db, actor }: ActorContext, changes: CompanyChanges): Promise<Company> {
  if (Object.keys(changes).length === 0) return actor.company;
  return db
    .updateTable('company')
    .set(changes)
    .where('id', '=', actor.company.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
