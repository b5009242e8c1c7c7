import type { PaymentMethod, PaymentStatus, Refund } from '@bus/contract';
import type { Generated } from 'kysely';

export interface PaymentTable {
  id: string;
  companyId: string;
  ticketId: string;
  method: PaymentMethod;
  status: PaymentStatus;
  amountCents: number;
  reference: string | null;
  /** True when a payment gateway confirms the payment, false for cash and for a typed reference. */
  isGatewayCharge: Generated<boolean>;
  /** True for a charge that was paid when it could no longer complete its sale. */
  isOverpayment: Generated<boolean>;
  qrText: string | null;
  /** Set only on a gateway charge. */
  expiresAt: Date | null;
  /** Set on a fare difference: the ticket that `ticketId` replaces once this payment is paid. */
  rescheduledTicketId: string | null;
  userId: string;
  counterId: string;
  businessDate: string;
  createdAt: Date;
}

/** A fare that was paid by several methods is refunded in one row for each method. */
export interface RefundTable {
  id: string;
  companyId: string;
  ticketId: string;
  /** The first payment by `method`. It can belong to a ticket that `ticketId` replaced. */
  paymentId: string;
  kind: Refund['kind'];
  status: Generated<Refund['status']>;
  /** The method of the original payment. */
  method: PaymentMethod;
  amountCents: number;
  /** Only the first row of a cancellation has a fee. */
  feeCents: Generated<number>;
  seatNumbers: Generated<string[]>;
  /** The paid seats that the payout removes from the ledger. Only the first row of a cancellation has any. */
  seatCount: Generated<number>;
  /** What the refund limit applies to: this and every earlier refund of the fare. 0 for an overpayment. */
  cumulativeCents: Generated<number>;
  isApprovalRequested: Generated<boolean>;
  /** The user who cancelled or rescheduled, or who started the charge of an overpayment. */
  createdByUserId: string;
  approvedByUserId: string | null;
  paidByUserId: string | null;
  paidMethod: PaymentMethod | null;
  reference: string | null;
  paidAt: Date | null;
  createdAt: Date;
}

export interface PaymentTables {
  payment: PaymentTable;
  refund: RefundTable;
}
