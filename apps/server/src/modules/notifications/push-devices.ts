import type { PushDeviceInput } from '@bus/contract';
import type { TransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { AppError } from '../../errors';
import { hashText } from '../../values/hash';

/** Makes `pushToken` the session's only device, and takes it from any other session that registered it. */
export async function registerPushDevice(
  { db }: TransactionContext,
  sessionToken: string,
  { pushToken, language }: PushDeviceInput,
): Promise<void> {
  const { sessionTokenHash } = await db
    .selectFrom('session')
    .select('tokenHash as sessionTokenHash')
    .where('tokenHash', '=', hashText(sessionToken))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new AppError('UNAUTHENTICATED', 'The session ended during the request'));

  await db
    .insertInto('pushDevice')
    .values({ pushToken, sessionTokenHash, language })
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet({ sessionTokenHash, language }))
    .execute();
  await db
    .deleteFrom('pushDevice')
    .where('sessionTokenHash', '=', sessionTokenHash)
    .where('pushToken', '!=', pushToken)
    .execute();
}

export async function deletePushDevices(db: Database, pushTokens: string[]): Promise<void> {
  if (pushTokens.length === 0) return;
  await db
    .deleteFrom('pushDevice')
    .where((eb) => eb('pushToken', '=', eb.fn.any(eb.val(pushTokens))))
    .execute();
}
