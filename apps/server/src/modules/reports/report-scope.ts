import { NO_COUNTER_KEY, type ReportFilter } from '@bus/contract';
import type { ActorContext } from '../../context';
import type { Database } from '../../db/schema';
import { hasPermission, requirePermission } from '../identity/actor';
import { getUserIncludingArchived } from '../identity/users';
import { PAYMENT_CHANNEL } from '../ledger/aggregates';

/** Whose ledger entries a request reads. */
export interface ReportScope {
  companyId: string;
  /** Null means every user of the company. */
  agent: { id: string; displayName: string } | null;
}

/** Limits an actor without reports.viewAll to their own entries. `agentId` may name an archived user. */
export async function resolveReportScope(
  { db, actor }: ActorContext,
  agentId: string | undefined,
): Promise<ReportScope> {
  const companyId = actor.company.id;
  if (agentId === undefined && hasPermission(actor, 'reports.viewAll')) return { companyId, agent: null };
  if (agentId === undefined || agentId === actor.user.id) return { companyId, agent: actor.user };

  requirePermission(actor, 'reports.viewAll');
  return { companyId, agent: await getUserIncludingArchived(db, companyId, agentId) };
}

export function selectReportEntries(
  db: Database,
  { companyId, agent }: ReportScope,
  { fromDate, toDate, counterId, coachNumber, channel }: Partial<ReportFilter>,
) {
  let query = db.selectFrom('ledgerEntry').where('ledgerEntry.companyId', '=', companyId);
  if (agent !== null) query = query.where('ledgerEntry.userId', '=', agent.id);
  if (fromDate !== undefined) query = query.where('ledgerEntry.businessDate', '>=', fromDate);
  if (toDate !== undefined) query = query.where('ledgerEntry.businessDate', '<=', toDate);
  if (channel !== undefined) query = query.where(PAYMENT_CHANNEL, '=', channel);
  if (counterId === NO_COUNTER_KEY) query = query.where('ledgerEntry.counterId', 'is', null);
  else if (counterId !== undefined) query = query.where('ledgerEntry.counterId', '=', counterId);
  if (coachNumber !== undefined) {
    const tripIds = db
      .selectFrom('trip')
      .select('trip.id')
      .where('trip.companyId', '=', companyId)
      .where('trip.coachNumber', '=', coachNumber);
    query = query.where('ledgerEntry.tripId', 'in', tripIds);
  }
  return query;
}
