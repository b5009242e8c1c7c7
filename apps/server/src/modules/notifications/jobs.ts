import type { Dependencies } from '../../context';
import { EVERY_HOUR, EVERY_MINUTE, type Job } from '../../jobs/job';
import { addMinutes } from '../../values/business-time';
import { deletePushDevices } from './push-devices';
import { sendPushesJob } from './send-pushes';

const RETENTION_MINUTES = 30 * 24 * 60;
// The push service needs up to this long to produce a receipt.
const RECEIPT_DELAY_MINUTES = 15;
const MAX_RECEIPTS_PER_RUN = 3000;

/** Checks each receipt once. If its result is missing, the next push to that device produces another. */
async function checkPushReceipts({ db, clock, notifier }: Dependencies): Promise<void> {
  if (notifier === null) return;
  const receipts = await db
    .selectFrom('pushReceipt')
    .select(['receiptId', 'pushToken'])
    .where('sentAt', '<=', addMinutes(clock.now(), -RECEIPT_DELAY_MINUTES))
    .orderBy('sentAt')
    .limit(MAX_RECEIPTS_PER_RUN)
    .execute();
  if (receipts.length === 0) return;

  await deletePushDevices(db, await notifier.findUnregisteredTokens(receipts));
  const receiptIds = receipts.map((receipt) => receipt.receiptId);
  await db
    .deleteFrom('pushReceipt')
    .where((eb) => eb('receiptId', '=', eb.fn.any(eb.val(receiptIds))))
    .execute();
}

async function deleteExpiredNotifications({ db, clock }: Dependencies): Promise<void> {
  await db
    .deleteFrom('notification')
    .where('createdAt', '<', addMinutes(clock.now(), -RETENTION_MINUTES))
    .execute();
}

export const notificationJobs: Job[] = [
  sendPushesJob,
  { name: 'check-push-receipts', schedule: EVERY_MINUTE, run: checkPushReceipts },
  { name: 'delete-expired-notifications', schedule: EVERY_HOUR, run: deleteExpiredNotifications },
];
