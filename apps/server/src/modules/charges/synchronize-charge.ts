import type { Dependencies } from '../../context';
import type { ChargeLookup, PaymentGateway } from '../../services/payment-gateway';
import type { PaymentRecord } from '../payments/queries';
import { isChargeOverdue, settleCharge } from './settle-charge';

export function buildChargeLookup({ id, reference, createdAt }: PaymentRecord): ChargeLookup {
  return { paymentId: id, reference, createdAt };
}

/**
 * Asks the gateway for the charge's status and settles it. Rejects with `GatewayUnavailableError`, which leaves
 * the payment unchanged. `gateway` is undefined if it was removed from the configuration; the charge can then only expire.
 */
export async function synchronizeCharge(
  dependencies: Dependencies,
  gateway: PaymentGateway | undefined,
  payment: PaymentRecord,
): Promise<PaymentRecord> {
  const charge = (await gateway?.getStatus(buildChargeLookup(payment))) ?? null;

  // Most polls find no change, and those must not lock the trip.
  const isUnchanged =
    charge === null || (charge.status === 'pending' && charge.reference === payment.reference);
  if (isUnchanged && !isChargeOverdue(payment, dependencies.clock.now())) return payment;
  return settleCharge(dependencies, payment, charge);
}
