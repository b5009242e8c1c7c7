import type { Database } from '../../db/schema';

/** Selects the charges of all companies, each with the company code that names its gateway. */
export function selectCharges(db: Database) {
  return db
    .selectFrom('payment')
    .innerJoin('company', 'company.id', 'payment.companyId')
    .selectAll('payment')
    .select('company.code as companyCode')
    .where('isGatewayCharge', '=', true);
}
