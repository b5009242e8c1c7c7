import { type RawBuilder, sql } from 'kysely';

function sumAmountsWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`coalesce(sum(ledger_entry.amount_cents) filter (where ${condition}), 0)`;
}

/** The sales figures over a set of ledger entries. Every screen and report selects these, so they all agree. */
export const SALES_AGGREGATES = [
  sql<number>`count(*) filter (where ledger_entry.type = 'sale' and ledger_entry.seat_count > 0)`.as(
    'soldTicketCount',
  ),
  sumAmountsWhere(sql`ledger_entry.type = 'sale'`).as('grossSalesCents'),
  sql<number>`-${sumAmountsWhere(sql`ledger_entry.type = 'refund'`)}`.as('refundsCents'),
  sumAmountsWhere(sql`ledger_entry.type in ('sale', 'refund') and ledger_entry.method = 'cash'`).as(
    'netCashCents',
  ),
  sumAmountsWhere(sql`ledger_entry.type = 'commission'`).as('commissionCents'),
] as const;
