import type { PaymentMethod, PaymentStatus } from '@bus/contract';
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
  userId: string;
  counterId: string;
  businessDate: string;
  createdAt: Date;
}

export interface PaymentTables {
  payment: PaymentTable;
}
