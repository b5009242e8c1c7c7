import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import type { PaymentRecord } from '../payments/queries';

/** Selects the charges of all companies, each with the company code that names its gateway. */
export function selectCharges(db: Database) {
  return db
    .selectFrom('payment')
    .innerJoin('company', 'company.id', 'payment.companyId')
    .selectAll('payment')
    .select('company.code as companyCode')
    .where('isGatewayCharge', '=', true);
}

/** Typed and gateway references share the unique index payment_qr_reference_key, so only one payment can store each. */
export function findOtherPaymentByReference(
  db: Database,
  payment: PaymentRecord,
  reference: string,
): Promise<PaymentRecord | undefined> {
  return db
    .selectFrom('payment')
    .selectAll()
    .where('companyId', '=', payment.companyId)
    .where('method', '=', sql.lit('qr'))
    .where(sql`upper(reference)`, '=', sql`upper(${reference})`)
    .where('id', '<>', payment.id)
    .executeTakeFirst();
}
