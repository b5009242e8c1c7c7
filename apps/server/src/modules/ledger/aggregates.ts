import type { LedgerEntryType, PaymentChannel, ReportFigures } from '@bus/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/schema';

function sumAmountsWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`coalesce(sum(ledger_entry.amount_cents) filter (where ${condition}), 0)`;
}

function sumAmountsOfType(type: LedgerEntryType): RawBuilder<number> {
  return sumAmountsWhere(sql`ledger_entry.type = ${sql.lit(type)}`);
}

// These sums are signed. PostgreSQL computes each once, however many figures repeat it.
const SALE_SUM = sumAmountsOfType('sale');
const REFUND_SUM = sumAmountsOfType('refund');
const OVERPAYMENT_SUM = sumAmountsOfType('overpayment');
const TRANSFER_SUM = sumAmountsOfType('transfer');
const COST_SUM = sumAmountsOfType('cost');

/** The sales figures over a set of ledger entries. Every screen and report selects these, so they all agree. */
export const SALES_AGGREGATES = [
  sql<number>`count(*) filter (where ledger_entry.seat_count > 0 and ledger_entry.type = 'sale')`.as(
    'soldTicketCount',
  ),
  SALE_SUM.as('grossSalesCents'),
  sql<number>`-${REFUND_SUM}`.as('refundsCents'),
  sumAmountsWhere(sql`ledger_entry.method = 'cash' and ledger_entry.type in ('sale', 'refund')`).as(
    'netCashCents',
  ),
  sumAmountsOfType('commission').as('commissionCents'),
] as const;

/** Selects a `ReportFigures`. */
export const REPORT_AGGREGATES = [
  ...SALES_AGGREGATES,
  sql<number>`${SALE_SUM} + ${REFUND_SUM}`.as('netSalesCents'),
  OVERPAYMENT_SUM.as('overpaymentsCents'),
  TRANSFER_SUM.as('transfersCents'),
  sql<number>`-${COST_SUM}`.as('costsCents'),
  sql<number>`${SALE_SUM} + ${REFUND_SUM} + ${TRANSFER_SUM} + ${COST_SUM}`.as('marginCents'),
] as const;

/** The terms of a balance. Select them from `selectBalance`. */
export const BALANCE_TERM_AGGREGATES = [
  SALE_SUM.as('cashSalesCents'),
  sql<number>`-${REFUND_SUM}`.as('cashRefundsCents'),
  sql<number>`-${OVERPAYMENT_SUM}`.as('cashOverpaymentRefundsCents'),
  sql<number>`-${COST_SUM}`.as('cashCostsCents'),
  sql<number>`-${sumAmountsOfType('deposit')}`.as('confirmedDepositsCents'),
] as const;

export const PAYMENT_CHANNEL = sql<PaymentChannel | null>`
  case when ledger_entry.is_gateway_charge then 'gateway' else ledger_entry.method end`;

/**
 * Sums the cash entries of the outer query's `app_user` row: its subtotals, and the entries after them.
 * A prepared statement can match the predicate of `ledger_entry_cash_index` only with a literal.
 */
export function selectBalance(db: Database) {
  const userId = sql.ref<string>('appUser.id');
  const subtotals = db.selectFrom('cashSubtotal').where('cashSubtotal.userId', '=', userId);
  const lastSummedEntryId = subtotals.select(sql<number>`coalesce(max(last_entry_id), 0)`.as('id'));
  const laterEntries = db
    .selectFrom('ledgerEntry')
    .select(['type', 'amountCents'])
    .where('ledgerEntry.userId', '=', userId)
    .where('ledgerEntry.method', '=', sql.lit('cash'))
    .where('ledgerEntry.id', '>', lastSummedEntryId);
  return db
    .selectFrom(subtotals.select(['type', 'amountCents']).unionAll(laterEntries).as('ledgerEntry'))
    .select(sql<number>`coalesce(sum(ledger_entry.amount_cents), 0)`.as('balanceCents'));
}

export function sumFigures(rows: ReportFigures[]): ReportFigures {
  const sumFigure = (name: keyof ReportFigures): number => rows.reduce((sum, row) => sum + row[name], 0);
  return {
    soldTicketCount: sumFigure('soldTicketCount'),
    grossSalesCents: sumFigure('grossSalesCents'),
    refundsCents: sumFigure('refundsCents'),
    netSalesCents: sumFigure('netSalesCents'),
    netCashCents: sumFigure('netCashCents'),
    commissionCents: sumFigure('commissionCents'),
    overpaymentsCents: sumFigure('overpaymentsCents'),
    transfersCents: sumFigure('transfersCents'),
    costsCents: sumFigure('costsCents'),
    marginCents: sumFigure('marginCents'),
  };
}

export const ZERO_FIGURES = sumFigures([]);
