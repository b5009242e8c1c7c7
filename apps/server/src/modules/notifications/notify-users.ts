import { sql } from 'kysely';
import type { TransactionContext } from '../../context';
import { createId } from '../../db/ids';
import type { NotificationEvent } from './events';
import { findRecipientIds, type Recipients } from './recipients';
import { enqueuePushes } from './send-pushes';

/** Stores one notification of `event` for each recipient. Their pushes are sent after the transaction commits. */
export async function notifyUsers(
  context: TransactionContext,
  companyId: string,
  event: NotificationEvent,
  recipients: Recipients,
): Promise<void> {
  const { db, clock } = context;
  const userIds = await findRecipientIds(db, companyId, recipients);
  if (userIds.length === 0) return;

  const notificationIds = userIds.map(() => createId());
  await sql`
    insert into notification (id, company_id, user_id, event, created_at)
    select id, ${companyId}::uuid, user_id, ${JSON.stringify(event)}::jsonb, ${clock.now()}::timestamptz
    from unnest(${notificationIds}::uuid[], ${userIds}::uuid[]) as recipient (id, user_id)
  `.execute(db);
  await enqueuePushes(context, notificationIds);
}
