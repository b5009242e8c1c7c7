import type { PaymentMethod, PrintFailureInput } from '@bus/contract';

/** The staff member that an event is attributed to. */
interface EventSource {
  companyId: string;
  userId: string;
}

interface SaleCompletedEvent extends EventSource {
  name: 'sale_completed';
  method: PaymentMethod;
  seatCount: number;
  amountCents: number;
}

interface HoldConflictEvent extends EventSource {
  name: 'hold_conflict';
  seatCount: number;
}

interface RefundDoneEvent extends EventSource {
  name: 'refund_done';
  method: PaymentMethod;
  amountCents: number;
  feeCents: number;
}

interface PrintFailedEvent extends EventSource, Pick<PrintFailureInput, 'reason' | 'printerKind'> {
  name: 'print_failed';
}

/** Apart from its source, an event has only numbers and enumerated values, so it cannot hold passenger data. */
export type AnalyticsEvent = SaleCompletedEvent | HoldConflictEvent | RefundDoneEvent | PrintFailedEvent;

export interface Analytics {
  /** Returns immediately and never throws. An event that cannot be delivered is dropped. */
  trackEvent(event: AnalyticsEvent): void;
}
