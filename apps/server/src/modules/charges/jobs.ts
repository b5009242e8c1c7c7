import { idSchema } from '@bus/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../../context';
import type { Database } from '../../db/schema';
import { EVERY_MINUTE, type Job } from '../../jobs/job';
import { splitIntoBatches } from '../../values/batches';
import { CANCEL_CHARGE_JOB_NAME, type PaymentRecord } from '../payments/queries';
import { selectCharges } from './queries';
import { settleCharge } from './settle-charge';
import { buildChargeLookup, synchronizeCharge } from './synchronize-charge';

export const SYNCHRONIZE_CHARGE_JOB_NAME = 'synchronize-charge';
const CONCURRENT_POLL_COUNT = 5;

const payloadSchema = z.object({ paymentId: idSchema });

type CompanyCharge = PaymentRecord & { companyCode: string };

function getPayloadCharge(db: Database, payload: unknown): Promise<CompanyCharge> {
  return selectCharges(db)
    .where('payment.id', '=', payloadSchema.parse(payload).paymentId)
    .executeTakeFirstOrThrow();
}

/** Settles the charges whose callback was lost, and expires the overdue ones. */
async function pollPendingCharges(dependencies: Dependencies): Promise<void> {
  const { db, logger, paymentGateways } = dependencies;
  const payments = await selectCharges(db).where('status', '=', sql.lit('pending')).execute();

  async function pollPayment(payment: CompanyCharge): Promise<void> {
    try {
      await synchronizeCharge(dependencies, paymentGateways.get(payment.companyCode), payment);
    } catch (error) {
      logger.warn({ err: error, paymentId: payment.id }, 'Charge stays pending until the next poll');
    }
  }

  for (const batch of splitIntoBatches(payments, CONCURRENT_POLL_COUNT)) {
    await Promise.all(batch.map(pollPayment));
  }
}

/** A charge that was paid before the cancellation reached the gateway is settled as paid. */
async function cancelGatewayCharge(dependencies: Dependencies, payload: unknown): Promise<void> {
  const payment = await getPayloadCharge(dependencies.db, payload);
  const gateway = dependencies.paymentGateways.get(payment.companyCode);
  const charge = await gateway?.cancelCharge(buildChargeLookup(payment));
  if (charge?.status === 'paid') await settleCharge(dependencies, payment, charge);
}

async function retryStatusQuery(dependencies: Dependencies, payload: unknown): Promise<void> {
  const payment = await getPayloadCharge(dependencies.db, payload);
  await synchronizeCharge(dependencies, dependencies.paymentGateways.get(payment.companyCode), payment);
}

export const chargeJobs: Job[] = [
  { name: 'poll-pending-charges', schedule: EVERY_MINUTE, run: pollPendingCharges },
  { name: CANCEL_CHARGE_JOB_NAME, run: cancelGatewayCharge },
  { name: SYNCHRONIZE_CHARGE_JOB_NAME, run: retryStatusQuery },
];
