import type { Deposit, DepositConfirmation } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { insertLedgerEntries } from '../ledger/entries';
import { notifyUsers } from '../notifications/notify-users';
import { getDeposit, lockUnconfirmedDeposit } from './queries';

/** The ledger entry is dated today, not `depositDate`, so that past days never change. */
export async function confirmDeposit(
  context: ActorTransactionContext,
  depositId: string,
  confirmation: DepositConfirmation,
): Promise<Deposit> {
  const { db, actor, clock } = context;
  const { userId, counterId, amountCents, reference, recordedByUserId } = await lockUnconfirmedDeposit(
    context,
    depositId,
  );
  if (recordedByUserId === actor.user.id) {
    throw new AppError(
      'DEPOSIT_SELF_CONFIRMATION',
      `Deposit (${depositId}) cannot be confirmed by its recorder`,
    );
  }
  if (confirmation.amountCents !== amountCents) {
    throw new AppError(
      'DEPOSIT_AMOUNT_MISMATCH',
      `amountCents (${confirmation.amountCents}) must equal the recorded amountCents (${amountCents})`,
    );
  }

  const now = clock.now();
  await db
    .updateTable('officeDeposit')
    .set({ confirmedByUserId: actor.user.id, confirmedAt: now })
    .where('id', '=', depositId)
    .execute();
  await insertLedgerEntries(
    db,
    actor.company,
    [
      {
        type: 'deposit',
        method: 'cash',
        amountCents: -amountCents,
        reference: reference || null,
        userId,
        counterId,
        depositId,
      },
    ],
    now,
  );

  const deposit = await getDeposit(context, depositId);
  await notifyUsers(
    context,
    actor.company.id,
    {
      kind: 'deposit_confirmed',
      depositId,
      amountCents,
      counterName: deposit.counterName,
      confirmerName: actor.user.displayName,
    },
    { userIds: [userId, recordedByUserId], excludedUserId: actor.user.id },
  );
  return deposit;
}
