import type { PaymentMethod } from '@bus/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface LedgerEntryTable {
  id: GeneratedAlways<number>;
  companyId: string;
  type: 'sale' | 'refund' | 'commission' | 'deposit' | 'cost' | 'overpayment' | 'transfer';
  /**
   * Positive when the user receives money (sale, overpayment) or earns it (commission). Negative when they pay
   * it out (refund, refunded overpayment, cost, deposit). A reversal has the opposite sign.
   */
  amountCents: number;
  /** Null when the user handles no money: commission, transfer, and a cost that the office pays. */
  method: PaymentMethod | null;
  /** The change in the trip's paid seats. It is 0 on a sale entry that collects only a fare difference. */
  seatCount: Generated<number>;
  userId: string;
  counterId: string | null;
  tripId: string | null;
  ticketId: string | null;
  paymentId: string | null;
  businessDate: string;
  createdAt: Date;
}

export interface LedgerTables {
  ledgerEntry: LedgerEntryTable;
}
