interface TripParameters {
  tripId: string;
  routeName: string;
  coachNumber: string;
  /** The scheduled departure from the first stop, as an ISO 8601 timestamp at any offset. */
  departAt: string;
}

interface DepositParameters {
  depositId: string;
  amountCents: number;
  counterName: string;
}

interface RefundParameters {
  ticketId: string;
  pnr: string;
  amountCents: number;
}

/** A notification's kind and parameters. Stored rows outlive a release, so a new parameter must be optional. */
export type NotificationEvent =
  // delayMinutes is the total delay. 0 announces that the trip is back on time.
  | (TripParameters & { kind: 'trip_delayed'; delayMinutes: number })
  | (TripParameters & { kind: 'trip_cancelled'; reason: string })
  | (TripParameters & { kind: 'layout_changed'; coachType: string })
  | (DepositParameters & { kind: 'deposit_recorded'; recorderName: string })
  | (DepositParameters & { kind: 'deposit_confirmed'; confirmerName: string })
  | (RefundParameters & { kind: 'refund_approval_requested'; requesterName: string })
  | (RefundParameters & { kind: 'refund_approved'; approverName: string })
  | (RefundParameters & { kind: 'late_payment' })
  | (RefundParameters & { kind: 'wrong_currency_payment'; currency: string; reference: string });
