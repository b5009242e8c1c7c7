import { advanceClock, runJobs } from '../clock';
import { enablePaymentGateway } from '../payment-gateway';
import { createTestCompany } from './companies';
import { createTrip } from './network';
import { createHold, createPendingCharge } from './tickets';

export const OVERPAYMENT_REFUND = { kind: 'overpayment', status: 'due', amountCents: 50_000, feeCents: 0 };
export const WITHOUT_CALLBACK = { shouldSendCallback: false };

export async function runJobsAfter(minutes) {
  await advanceClock({ minutes });
  await runJobs();
}

/**
 * Creates a company with a fake gateway, and a hold of seat A1 whose QR charge is requested.
 * `gateway` has the fake's settings, and `createTicket` can be `createBooking`.
 */
export async function startQrSale({
  gateway,
  createTicket = createHold,
  hoursUntilDeparture,
  ...companyOptions
} = {}) {
  const company = await createTestCompany(companyOptions);
  await enablePaymentGateway(company, gateway);
  const trip = await createTrip(company, { hoursUntilDeparture });
  const ticket = await createTicket(company, { trip });
  return { company, trip, ticket, payment: await createPendingCharge(company.agent, ticket) };
}
