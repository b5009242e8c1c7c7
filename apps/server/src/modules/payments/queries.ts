import type { Payment, PaymentMethod } from '@bus/contract';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { createId } from '../../db/ids';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import type { PaymentTable } from '../../db/tables/payments';
import { AppError, createNotFoundError } from '../../errors';
import { enqueueJob, GATEWAY_MAX_ATTEMPT_COUNT } from '../../jobs/job';
import { formatTimestamp } from '../../values/business-time';

export const CANCEL_CHARGE_JOB_NAME = 'cancel-charge';

export type PaymentRecord = Selectable<PaymentTable>;

function createReferenceUsedError(): AppError {
  const message = 'is already used by another payment';
  return new AppError('PAYMENT_REFERENCE_USED', `payment.reference ${message}`, {
    fields: [{ field: 'payment.reference', message }],
  });
}

const insertPaymentQuery = precompileQuery((db, payment: ParameterSet<Insertable<PaymentTable>>) =>
  db
    .insertInto('payment')
    .values(payment)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll(),
);

export async function insertPayment(
  db: Database,
  payment: Omit<Insertable<PaymentTable>, 'id'>,
): Promise<PaymentRecord> {
  const record = await insertPaymentQuery.executeTakeFirst(db, { ...payment, id: createId() });
  if (record === undefined) throw createReferenceUsedError();
  return record;
}

export function getPaymentRecord(db: Database, companyId: string, paymentId: string): Promise<PaymentRecord> {
  return db
    .selectFrom('payment')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Payment', paymentId));
}

export async function markFarePaymentsRefunded(
  db: Database,
  ticketIds: string[],
  methods: PaymentMethod[],
): Promise<void> {
  await db
    .updateTable('payment')
    .set({ status: 'refunded' })
    .where('ticketId', 'in', ticketIds)
    .where('method', 'in', methods)
    .where('status', '=', 'paid')
    .where('isOverpayment', '=', false)
    .execute();
}

export async function updatePayment(
  db: Database,
  paymentId: string,
  changes: Updateable<PaymentTable>,
): Promise<void> {
  await db.updateTable('payment').set(changes).where('id', '=', paymentId).execute();
}

/**
 * Expires the pending charges that would pay for or replace the ticket, and enqueues their cancellation
 * at the gateway.
 */
export async function cancelPendingCharges(db: Database, ticketId: string): Promise<void> {
  const charges = await db
    .updateTable('payment')
    .set({ status: 'expired', qrText: null })
    .where('status', '=', sql.lit('pending'))
    .where((eb) => eb.or({ ticketId, rescheduledTicketId: ticketId }))
    .returning('id')
    .execute();
  for (const charge of charges) {
    await enqueueJob(db, CANCEL_CHARGE_JOB_NAME, { paymentId: charge.id }, GATEWAY_MAX_ATTEMPT_COUNT);
  }
}

/** A timestamp inside a JSON aggregate arrives as a string. */
type PaymentRow = Omit<PaymentRecord, 'expiresAt' | 'createdAt'> & {
  expiresAt: Date | string | null;
  createdAt: Date | string;
};

export function convertToPayment(row: PaymentRow, timezone: string): Payment {
  return {
    ...row,
    expiresAt: row.expiresAt && formatTimestamp(row.expiresAt, timezone),
    createdAt: formatTimestamp(row.createdAt, timezone),
  };
}
