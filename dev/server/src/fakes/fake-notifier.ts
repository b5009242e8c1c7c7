import { randomUUID } from 'node:crypto';
import type { Notifier, PushMessage } from '@bus/server/services/notifier';

export interface FakeNotifier extends Notifier {
  /** Every message that the server sent, oldest first. */
  messages: PushMessage[];
  /** The tokens that count as unregistered, as they do after the app is uninstalled. */
  unregisteredTokens: Set<string>;
}

export function createFakeNotifier(): FakeNotifier {
  const messages: PushMessage[] = [];
  const unregisteredTokens = new Set<string>();
  const isUnregistered = (pushToken: string): boolean => unregisteredTokens.has(pushToken);
  return {
    messages,
    unregisteredTokens,
    async sendMessages(newMessages) {
      messages.push(...newMessages);
      const pushTokens = newMessages.map((message) => message.pushToken);
      return {
        pendingReceipts: pushTokens
          .filter((pushToken) => !isUnregistered(pushToken))
          .map((pushToken) => ({ receiptId: randomUUID(), pushToken })),
        unregisteredTokens: pushTokens.filter(isUnregistered),
      };
    },
    findUnregisteredTokens: async (receipts) =>
      receipts.map((receipt) => receipt.pushToken).filter(isUnregistered),
  };
}
