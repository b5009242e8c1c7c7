import { readBody } from '../api-client';
import { enablePaymentGateway, setChargeStatus } from '../payment-gateway';
import { createSignedInUser, createTestCompany } from './companies';
import { createCost } from './departures';
import { createConfirmedDeposit } from './money';
import { createTrip } from './network';
import {
  createHold,
  createPendingCharge,
  createSoldTicket,
  createTripWithFare,
  refundTicket,
  requestPayout,
  rescheduleTicket,
} from './tickets';

/**
 * Creates a company with one of each kind of money movement today. Its trips depart tomorrow: coach 301 costs
 * 500.00 a seat, coach 302 700.00 and coach 303 400.00. The agent (5% commission) does all but the last step.
 *
 * | Step                                              | Amount       | Commission |
 * | ------------------------------------------------- | ------------ | ---------- |
 * | Sells 3 seats of 301                              | +1,500 cash  | +75        |
 * | Sells 1 seat of 301                               | +500 cash    | +25        |
 * | Sells 1 seat of 301                               | +500 card    | +25        |
 * | Sells 1 seat of 301                               | +500 qr      | +25        |
 * | Sells 1 seat of 301                               | +500 gateway | +25        |
 * | Refunds 1 of the 3 seats, with a 10% fee          | −450 cash    | −25        |
 * | Reschedules the card ticket to 302                | +200 cash    | +10        |
 * | Reschedules the 1-seat cash ticket to 303         | −100 cash    | −5         |
 * | Pays for the fuel of 301                          | −300 cash    |            |
 * | Deposits cash, which the admin confirms           | −1,000 cash  |            |
 * | The agent of Uttara counter sells 1 seat of 302   | +700 cash    | +70        |
 */
export async function createScriptedDay() {
  const company = await createTestCompany({
    fareCents: 50_000,
    cancelRules: [{ minHoursBeforeDeparture: 24, feePercent: 10 }],
  });
  const { agent } = company;
  await enablePaymentGateway(company);
  const trip = await createTrip(company);
  const higherFareTrip = await createTripWithFare(company, 70_000);
  const lowerFareTrip = await createTripWithFare(company, 40_000);

  const sellSeats = (seatNumbers, payment) => createSoldTicket(company, { trip, seatNumbers, payment });
  const groupTicket = await sellSeats(['A1', 'A2', 'A3'], { method: 'cash' });
  const cashTicket = await sellSeats(['B1'], { method: 'cash' });
  const cardTicket = await sellSeats(['C1'], { method: 'card', reference: '004411' });
  await sellSeats(['D1'], { method: 'qr', reference: 'TXN7788' });
  const charge = await createPendingCharge(agent, await createHold(company, { trip, seatNumbers: ['E1'] }));
  await setChargeStatus(company, charge.id, 'paid');

  await refundTicket(agent, groupTicket, { seatNumbers: ['A3'] });
  await rescheduleTicket(company, cardTicket, { trip: higherFareTrip, payment: { method: 'cash' } });
  const { refunds } = await rescheduleTicket(company, cashTicket, { trip: lowerFareTrip });
  await readBody(requestPayout(agent, refunds[0]));
  await createCost(company, trip, { amountCents: 30_000, paidByUserId: agent.user.id });
  await createConfirmedDeposit(company, { amountCents: 100_000 });

  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Uttara counter', stopId: company.stops[0].id }),
  );
  const client = await createSignedInUser(company, {
    displayName: 'Rafiq Mia',
    counterId: counter.id,
    commissionRate: 0.1,
  });
  await createSoldTicket(company, { client, trip: higherFareTrip });
  return company;
}
