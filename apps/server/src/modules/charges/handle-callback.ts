import { idSchema } from '@bus/contract';
import type { Dependencies } from '../../context';
import { AppError } from '../../errors';
import { enqueueJob, GATEWAY_MAX_ATTEMPT_COUNT } from '../../jobs/job';
import { type GatewayCallback, GatewayUnavailableError } from '../../services/payment-gateway';
import { SYNCHRONIZE_CHARGE_JOB_NAME } from './jobs';
import { selectCharges } from './queries';
import { synchronizeCharge } from './synchronize-charge';

/** A callback only prompts a status query. One that names no charge of the company is acknowledged and ignored. */
export async function handleCallback(
  dependencies: Dependencies,
  companyCode: string,
  callback: GatewayCallback,
): Promise<void> {
  const { db, paymentGateways } = dependencies;
  const gateway = paymentGateways.get(companyCode);
  const verification = gateway?.verifyCallback(callback);
  if (!verification?.isAuthentic)
    throw new AppError('UNAUTHENTICATED', 'The callback signature is not valid');

  const paymentId = idSchema.safeParse(verification.paymentId).data;
  if (paymentId === undefined) return;
  const payment = await selectCharges(db)
    .where('company.code', '=', companyCode)
    .where('payment.id', '=', paymentId)
    .executeTakeFirst();
  if (payment === undefined) return;

  try {
    await synchronizeCharge(dependencies, gateway, payment);
  } catch (error) {
    if (!(error instanceof GatewayUnavailableError)) throw error;
    await enqueueJob(db, SYNCHRONIZE_CHARGE_JOB_NAME, { paymentId }, GATEWAY_MAX_ATTEMPT_COUNT);
  }
}
