import { type ActorContext, type ActorTransactionContext, runTransaction } from '../../context';

/**
 * Serializes a company's setup changes until the transaction ends, so that a record cannot gain a reference
 * while it is being deleted. Take it before any trip lock. Foreign key checks, and so sales, do not wait for it.
 */
export async function lockSetup({ db, actor }: ActorTransactionContext): Promise<void> {
  await db.selectFrom('company').select('id').where('id', '=', actor.company.id).forNoKeyUpdate().execute();
}

/** `runTransaction`, starting with `lockSetup`. */
export function runSetupTransaction<Result>(
  actorContext: ActorContext,
  operation: (context: ActorTransactionContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(actorContext, async (context) => {
    await lockSetup(context);
    return operation(context);
  });
}
