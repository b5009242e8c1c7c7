import type { Insertable } from 'kysely';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import type { PaymentTable } from '../../db/tables/payments';

export async function insertPayment(
  db: Database,
  payment: Omit<Insertable<PaymentTable>, 'id'>,
): Promise<string> {
  const id = createId();
  await db
    .insertInto('payment')
    .values({ ...payment, id })
    .execute();
  return id;
}
