import type { PushData } from '@bus/contract';

export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
  data: PushData;
}

/** A message that the push service accepted, and whose delivery result is available later. */
export interface PendingReceipt {
  receiptId: string;
  pushToken: string;
}

export interface PushResult {
  pendingReceipts: PendingReceipt[];
  /** Tokens that no longer reach a device. */
  unregisteredTokens: string[];
}

/** Sends push notifications. A method rejects if the push service is unreachable or refuses the whole request. */
export interface Notifier {
  sendMessages(messages: PushMessage[]): Promise<PushResult>;
  /** Reads the delivery results of `receipts`, and returns the tokens that no longer reach a device. */
  findUnregisteredTokens(receipts: PendingReceipt[]): Promise<string[]>;
}
