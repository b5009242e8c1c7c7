// Builders of the records that sample requests refer to. Each call creates a new one, so samples are independent.
import { randomUUID } from 'node:crypto';
import { createRole, updateUser } from '../../factories/accounts';
import { createSignedInUser, createTestCompany } from '../../factories/companies';
import { createDeposit } from '../../factories/money';
import { createTrip } from '../../factories/network';
import { cancelTicket, createHold, createPendingCharge, createSoldTicket } from '../../factories/tickets';
import { enablePaymentGateway } from '../../payment-gateway';

/** From the fewest permissions to the most. Each is also the name of a client of the company. */
export const ROLES = ['unprivileged', 'agent', 'supervisor', 'admin'];

let nextRuleHours = 5000;

/** Creates a company with a gateway, a `trip` that has one sold `ticket`, and a user at the counter for each role. */
export async function createSampleCompany() {
  const company = await createTestCompany();
  await enablePaymentGateway(company);
  await updateUser(company, company.admin.user, { counterId: company.counter.id });
  const emptyRole = await createRole(company, { permissions: [] });
  company.unprivileged = await createSignedInUser(company, { roleId: emptyRole.id });
  company.trip = await createTrip(company);
  company.ticket = await createSoldTicket(company, { trip: company.trip });
  return company;
}

/**
 * Returns a sample whose `id` path parameter names the result of `getRecord(company, client)`.
 * `buildParts(company, record, client)` adds the query and body.
 */
export function buildRecordSample(getRecord, buildParts = () => ({})) {
  return async (company, client) => {
    const record = await getRecord(company, client);
    return { params: { id: record.id }, ...(await buildParts(company, record, client)) };
  };
}

export function buildSegment({ stops }) {
  return { fromStopId: stops[0].id, toStopId: stops[2].id };
}

export function createEmptyTrip(company) {
  return createTrip(company);
}

export function buildName() {
  return `Name ${randomUUID()}`;
}

export function buildCancelRuleInput() {
  nextRuleHours += 1;
  return { minHoursBeforeDeparture: nextRuleHours, feePercent: 10 };
}

export function createUnconfirmedDeposit(company) {
  return createDeposit(company);
}

export function createOwnHold(company, client) {
  return createHold(company, { client });
}

export function createSale(company) {
  return createSoldTicket(company);
}

export async function createCharge(company) {
  return createPendingCharge(company.agent, await createHold(company));
}

export async function createCancelledSale(company) {
  return cancelTicket(company.supervisor, await createSale(company), { feeWaiverReason: 'Sold in error' });
}

export async function createDueRefund(company) {
  return (await createCancelledSale(company)).refunds[0];
}
