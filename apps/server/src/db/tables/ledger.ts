import type { LedgerEntryType, PaymentMethod } from '@bus/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface LedgerEntryTable {
  id: GeneratedAlways<number>;
  companyId: string;
  type: LedgerEntryType;
  /**
   * Positive when the user receives money (sale, overpayment) or earns it (commission). Negative when they pay
   * it out (refund, refunded overpayment, cost, deposit). A reversal has the opposite sign.
   */
  amountCents: number;
  /** Null when the user handles no money: commission, transfer, and a cost that the office pays. */
  method: PaymentMethod | null;
  /** The reference of the payment, refund or deposit. */
  reference: string | null;
  /** True when a payment gateway confirmed the amount, false for cash and for a typed reference. */
  isGatewayCharge: Generated<boolean>;
  /** The change in the trip's paid seats. It is 0 on a sale entry that collects only a fare difference. */
  seatCount: Generated<number>;
  userId: string;
  counterId: string | null;
  tripId: string | null;
  ticketId: string | null;
  paymentId: string | null;
  depositId: string | null;
  businessDate: string;
  createdAt: Date;
}

export interface LedgerTables {
  ledgerEntry: LedgerEntryTable;
  cashSubtotal: {
    userId: string;
    type: LedgerEntryType;
    amountCents: number;
    /** The subtotal covers every cash entry whose id is at most this. */
    lastEntryId: number;
  };
}
