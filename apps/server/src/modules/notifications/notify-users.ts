import { sql } from 'kysely';
import type { TransactionContext } from '../../context';
import { createId } from '../../db/ids';
import type { NotificationEvent } from './events';
import { findRecipientIds, type Recipients } from './recipients';

/** Stores one notification of `event` for each recipient, in the transaction that caused the event. */
export async function notifyUsers(
  { db, clock }: TransactionContext,
  companyId: string,
  event: NotificationEvent,
  recipients: Recipients,
): Promise<void> {
  const userIds = await findRecipientIds(db, companyId, recipients);
  if (userIds.length === 0) return;

  const notificationIds = userIds.map(() => createId());
  await sql`
    insert into notification (id, company_id, user_id, event, created_at)
    select id, ${companyId}::uuid, user_id, ${JSON.stringify(event)}::jsonb, ${clock.now()}::timestamptz
    from unnest(${notificationIds}::uuid[], ${userIds}::uuid[]) as recipient (id, user_id)
  `.execute(db);
}
