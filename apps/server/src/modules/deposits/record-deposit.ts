import type { Deposit, DepositChanges, DepositInput } from '@bus/contract';
import type { ActorContext, ActorTransactionContext } from '../../context';
import { createId } from '../../db/ids';
import { createValidationError } from '../../errors';
import { getBusinessDate } from '../../values/business-time';
import { requireCounter } from '../identity/actor';
import { getCounter } from '../identity/counters';
import { getUserIncludingArchived } from '../identity/users';
import { notifyUsers } from '../notifications/notify-users';
import { getDeposit, lockUnconfirmedDeposit } from './queries';

function assertDateNotInFuture({ actor, clock }: ActorContext, depositDate: string): void {
  const today = getBusinessDate(clock.now(), actor.company.timezone);
  if (depositDate > today) throw createValidationError('depositDate', `must not be after today (${today})`);
}

/** Checks that `userId` and `counterId` belong to the actor's company, and returns the deposit's counter id. */
async function resolveCounterId(
  { db, actor }: ActorContext,
  userId: string,
  counterId: string | undefined,
): Promise<string> {
  const user = await getUserIncludingArchived(db, actor.company.id, userId);
  if (counterId === undefined) return user.counterId ?? requireCounter(actor).id;
  return (await getCounter(db, actor.company.id, counterId)).id;
}

/** Writes no ledger entry: the user owes the cash until the deposit is confirmed. */
export async function recordDeposit(context: ActorTransactionContext, input: DepositInput): Promise<Deposit> {
  const { db, actor, clock } = context;
  assertDateNotInFuture(context, input.depositDate);
  const counterId = await resolveCounterId(context, input.userId, input.counterId);

  const depositId = createId();
  await db
    .insertInto('officeDeposit')
    .values({
      ...input,
      id: depositId,
      companyId: actor.company.id,
      counterId,
      reference: input.reference ?? '',
      recordedByUserId: actor.user.id,
      recordedAt: clock.now(),
    })
    .execute();

  const deposit = await getDeposit(context, depositId);
  const { amountCents, counterName, recorderName } = deposit;
  await notifyUsers(
    context,
    actor.company.id,
    { kind: 'deposit_recorded', depositId, amountCents, counterName, recorderName },
    { permission: 'deposits.confirm', excludedUserId: actor.user.id },
  );
  return deposit;
}

/** The recorder is whoever last set the amount or the user, so that nobody confirms an amount of their own. */
export async function updateDeposit(
  context: ActorTransactionContext,
  depositId: string,
  changes: DepositChanges,
): Promise<Deposit> {
  const { db, actor, clock } = context;
  const deposit = await lockUnconfirmedDeposit(context, depositId);
  if (changes.depositDate !== undefined) assertDateNotInFuture(context, changes.depositDate);
  const userId = changes.userId ?? deposit.userId;
  const shouldKeepCounter = userId === deposit.userId && changes.counterId === undefined;
  const counterId = shouldKeepCounter
    ? deposit.counterId
    : await resolveCounterId(context, userId, changes.counterId);

  const { amountCents = deposit.amountCents } = changes;
  const shouldKeepRecorder = userId === deposit.userId && amountCents === deposit.amountCents;
  const recorderChanges = shouldKeepRecorder
    ? {}
    : { recordedByUserId: actor.user.id, recordedAt: clock.now() };

  await db
    .updateTable('officeDeposit')
    .set({ ...changes, ...recorderChanges, counterId })
    .where('id', '=', depositId)
    .execute();
  return getDeposit(context, depositId);
}

export async function deleteDeposit(context: ActorTransactionContext, depositId: string): Promise<void> {
  await lockUnconfirmedDeposit(context, depositId);
  await context.db.deleteFrom('officeDeposit').where('id', '=', depositId).execute();
}
