import { PUSH_CHANNEL_ID } from '@bus/contract';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { Agent } from 'undici';
import type { Notifier, PendingReceipt, PushMessage, PushResult } from '../services/notifier';

const DEFAULT_TIMEOUT_MS = 10_000;
// An alert that reaches a device later is out of date. The app's list still shows it.
const TIME_TO_LIVE_SECONDS = 6 * 60 * 60;

interface ExpoNotifierOptions {
  /** Required if the Expo project has enhanced push security turned on. */
  accessToken: string | undefined;
  timeoutMs?: number;
}

function convertToExpoMessage({ pushToken, title, body, data }: PushMessage): ExpoPushMessage {
  return {
    to: pushToken,
    title,
    body,
    data,
    sound: 'default',
    priority: 'high',
    channelId: PUSH_CHANNEL_ID,
    ttl: TIME_TO_LIVE_SECONDS,
    // A retried job can send a message twice. With these ids the second replaces the first on the device.
    collapseId: data.notificationId,
    tag: data.notificationId,
  };
}

function isDeviceUnregistered(result: ExpoPushReceipt | undefined): boolean {
  return result?.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}

/** Logs only the error code, because Expo's error message quotes the push token. */
function logFailures(logger: Logger, results: ExpoPushReceipt[]): void {
  for (const result of results) {
    if (result.status === 'error' && !isDeviceUnregistered(result)) {
      logger.warn({ errorCode: result.details?.error }, 'Expo did not deliver a push notification');
    }
  }
}

async function sendMessages(expo: Expo, logger: Logger, messages: PushMessage[]): Promise<PushResult> {
  const tickets = [];
  for (const chunk of expo.chunkPushNotifications(messages.map(convertToExpoMessage))) {
    tickets.push(...(await expo.sendPushNotificationsAsync(chunk)));
  }
  logFailures(logger, tickets);

  const result: PushResult = { pendingReceipts: [], unregisteredTokens: [] };
  for (const [index, { pushToken }] of messages.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') result.pendingReceipts.push({ receiptId: ticket.id, pushToken });
    if (isDeviceUnregistered(ticket)) result.unregisteredTokens.push(pushToken);
  }
  return result;
}

async function findUnregisteredTokens(
  expo: Expo,
  logger: Logger,
  receipts: PendingReceipt[],
): Promise<string[]> {
  const resultByReceiptId: Record<string, ExpoPushReceipt> = {};
  for (const chunk of expo.chunkPushNotificationReceiptIds(receipts.map((receipt) => receipt.receiptId))) {
    Object.assign(resultByReceiptId, await expo.getPushNotificationReceiptsAsync(chunk));
  }
  logFailures(logger, Object.values(resultByReceiptId));

  return receipts
    .filter((receipt) => isDeviceUnregistered(resultByReceiptId[receipt.receiptId]))
    .map((receipt) => receipt.pushToken);
}

export function createExpoNotifier(
  { accessToken, timeoutMs = DEFAULT_TIMEOUT_MS }: ExpoNotifierOptions,
  logger: Logger,
): Notifier {
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });
  return {
    sendMessages: (messages) => sendMessages(expo, logger, messages),
    findUnregisteredTokens: (receipts) => findUnregisteredTokens(expo, logger, receipts),
  };
}
