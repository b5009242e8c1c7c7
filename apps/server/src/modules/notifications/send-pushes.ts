import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../../context';
import { getTranslator } from '../../i18n/translator';
import { enqueueJob, type Job } from '../../jobs/job';
import type { PendingReceipt, PushMessage } from '../../services/notifier';
import { splitIntoBatches } from '../../values/batches';
import { selectActiveSessions } from './active-sessions';
import { deletePushDevices } from './push-devices';
import { renderNotification } from './render-notification';

// Limits how many messages the retry of one job sends again.
const MAX_NOTIFICATIONS_PER_JOB = 100;

const payloadSchema = z.object({ notificationIds: z.array(z.string()) });

/** Builds one message for each unread notification and each device on which its user is signed in. */
async function buildPushMessages(
  dependencies: Dependencies,
  notificationIds: string[],
): Promise<PushMessage[]> {
  const rows = await selectActiveSessions(dependencies)
    .innerJoin('pushDevice', 'pushDevice.sessionTokenHash', 'session.tokenHash')
    .innerJoin('notification', 'notification.userId', 'session.userId')
    .innerJoin('company', 'company.id', 'notification.companyId')
    .select(['notification.id as notificationId', 'notification.event'])
    .select(['pushDevice.pushToken', 'pushDevice.language', 'company.currency', 'company.timezone'])
    .where((eb) => eb('notification.id', '=', eb.fn.any(eb.val(notificationIds))))
    .where('notification.isRead', '=', false)
    .execute();

  return rows.map(({ notificationId, event, pushToken, language, ...company }) => {
    const { title, body, ...reference } = renderNotification(getTranslator(language), event, company);
    return { pushToken, title, body, data: { notificationId, ...reference } };
  });
}

async function insertPendingReceipts({ db, clock }: Dependencies, receipts: PendingReceipt[]): Promise<void> {
  const receiptIds = receipts.map((receipt) => receipt.receiptId);
  const pushTokens = receipts.map((receipt) => receipt.pushToken);
  await sql`
    insert into push_receipt (receipt_id, push_token, sent_at)
    select receipt_id, push_token, ${clock.now()}::timestamptz
    from unnest(${receiptIds}::text[], ${pushTokens}::text[]) as receipt (receipt_id, push_token)
  `.execute(db);
}

async function sendPushes(dependencies: Dependencies, payload: unknown): Promise<void> {
  const { db, notifier } = dependencies;
  if (notifier === null) return;
  const messages = await buildPushMessages(dependencies, payloadSchema.parse(payload).notificationIds);
  if (messages.length === 0) return;

  const { pendingReceipts, unregisteredTokens } = await notifier.sendMessages(messages);
  await insertPendingReceipts(dependencies, pendingReceipts);
  await deletePushDevices(db, unregisteredTokens);
}

export const sendPushesJob: Job = { name: 'send-pushes', run: sendPushes };

export async function enqueuePushes(
  { db, notifier }: Dependencies,
  notificationIds: string[],
): Promise<void> {
  if (notifier === null) return;
  for (const batch of splitIntoBatches(notificationIds, MAX_NOTIFICATIONS_PER_JOB)) {
    await enqueueJob(db, sendPushesJob.name, { notificationIds: batch });
  }
}
