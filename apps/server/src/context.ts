import type { Actor } from '@bus/contract';
import type { Logger } from 'pino';
import type { Database } from './db/schema';
import type { Analytics } from './services/analytics';
import type { Clock } from './services/clock';
import type { Mailer } from './services/mailer';
import type { Notifier } from './services/notifier';
import type { TripChangeBus } from './services/trip-change-bus';
import type { PaymentGateway } from './services/payment-gateway';

/** What an entry point builds and passes to the app and the jobs. A service that is not configured is null. */
export interface Dependencies {
  db: Database;
  logger: Logger;
  analytics: Analytics | null;
  clock: Clock;
  mailer: Mailer | null;
  /** By company code. A company without a gateway takes QR payments by typed reference only. */
  paymentGateways: ReadonlyMap<string, PaymentGateway>;
  notifier: Notifier | null;
  tripChangeBus: TripChangeBus;
}

export interface ActorContext extends Dependencies {
  actor: Actor;
}

/** A context whose `db` is an open transaction. */
export interface TransactionContext extends Dependencies {
  /** Runs `callback` after a commit, and never after a rollback. It must not throw or use `db`. */
  runAfterCommit: (callback: () => void) => void;
}

export type ActorTransactionContext = ActorContext & TransactionContext;

export async function runTransaction<Context extends Dependencies, Result>(
  context: Context,
  operation: (context: Context & TransactionContext) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const runAfterCommit = (callback: () => void): void => {
    callbacks.push(callback);
  };
  const result = await context.db
    .transaction()
    .execute((db) => operation({ ...context, db, runAfterCommit }));
  for (const callback of callbacks) callback();
  return result;
}
