import { advanceClock } from '@bus/test/clock';
import { startQrSale } from '@bus/test/factories/charges';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  cancelTicket,
  createBooking,
  createHold,
  createSoldTicket,
  createTripWithFare,
} from '@bus/test/factories/tickets';
import {
  enablePaymentGateway,
  listCharges,
  setChargeStatus,
  setGatewayMode,
} from '@bus/test/payment-gateway';
import { fillField, getLabelled, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { fillPassenger, selectSeats } from '../support/sale-flow';
import { denyCamera } from '../support/scanner';
import { captureQueryStates, captureScreen } from '../support/screenshots';

const MAIN_SCREEN = { isMainScreen: true };
const LONG_NAME = 'Mohammad Abdullah Al Mamun Chowdhury Bin Abdur Rahman Sarkar';
const COMPANY_OPTIONS = {
  fareCents: 90_000,
  agent: { refundLimitCents: 100_000 },
  cancelRules: [
    { minHoursBeforeDeparture: 48, feePercent: 0 },
    { minHoursBeforeDeparture: 24, feePercent: 10 },
  ],
};
const TWO_PASSENGERS = {
  seatNumbers: ['C1', 'C2'],
  passengers: [
    { seatNumber: 'C1', name: 'Nusrat Jahan', phone: '01700000123', gender: 'female' },
    { seatNumber: 'C2', name: 'রহিমা বেগম', phone: '01700000123', gender: 'female' },
  ],
};

async function captureWithText(page, text, name, options) {
  await getText(page, text).first().waitFor();
  await captureScreen(page, name, options);
}

test('refund and approval', async ({ openApp }) => {
  const company = await createTestCompany(COMPANY_OPTIONS);
  const ticket = await createSoldTicket(company, TWO_PASSENGERS);
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}?changeCents=20000` });
  await captureWithText(page, 'Give change', 'ticket--actions', MAIN_SCREEN);
  await pressButton(page, 'Refund');
  await captureWithText(page, 'Cancel and ask a supervisor', 'refund--over-limit');
  await pressControl(page, 'checkbox', 'C1 · Nusrat Jahan');
  await captureWithText(page, 'Refund ৳810', 'refund--quote', MAIN_SCREEN);
  await pressButton(page, 'Refund ৳810');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel and ask a supervisor');
  await captureWithText(page, 'Needs approval', 'ticket--refund-due');
  await getText(page, 'Seats held').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ticket--history');
});

test('refunds due', async ({ openApp }) => {
  const company = await createTestCompany(COMPANY_OPTIONS);
  const page = await openApp({ client: company.supervisor, url: '/refunds' });
  await captureWithText(page, 'No refunds due', 'refunds-due--empty');
  await cancelTicket(company.agent, await createSoldTicket(company, { passenger: { name: LONG_NAME } }));
  await cancelTicket(
    company.agent,
    await createSoldTicket(company, { ...TWO_PASSENGERS, payment: { method: 'card', reference: '004217' } }),
  );
  await page.reload();
  await captureWithText(page, 'Needs approval', 'refunds-due--list', MAIN_SCREEN);
  await getLabelled(page, 'Pay out').first().click();
  await captureWithText(page, 'Pay out refund', 'refunds-due--payout');
  await captureQueryStates(page, 'refunds-due', '**/v1/refunds/due*');
});

test('fee waiver, passenger and seat change', async ({ openApp }) => {
  const company = await createTestCompany(COMPANY_OPTIONS);
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });
  const page = await openApp({ client: company.supervisor, url: `/tickets/${ticket.id}` });
  await captureWithText(page, 'Sold', 'ticket--reschedule-closed');
  await pressButton(page, 'Refund');
  await pressControl(page, 'checkbox', 'Waive the fee');
  await pressButton(page, 'Refund ৳900');
  await captureWithText(page, /^Give a reason/, 'refund--waiver-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, /Nusrat Jahan/);
  await captureScreen(page, 'ticket--passenger');
  await pressButton(page, 'Change seat');
  await selectSeats(page, ['B2']);
  await captureScreen(page, 'change-seat--selected');
});

test('ticket search', async ({ openApp }) => {
  const company = await createTestCompany(COMPANY_OPTIONS);
  const page = await openApp({ client: company.agent, url: '/find' });
  await captureWithText(page, 'No tickets yet', 'ticket-search--empty');
  await cancelTicket(company.agent, await createSoldTicket(company, { passenger: { name: LONG_NAME } }));
  await createBooking(company, {
    hoursUntilDeparture: 5,
    passenger: { name: 'Rahim Uddin', phone: '01811222333' },
  });
  await createSoldTicket(company, TWO_PASSENGERS);
  await page.reload();
  await captureWithText(page, 'Booked', 'ticket-search--recent', MAIN_SCREEN);
  await fillField(page, 'PNR, phone or name', 'Karim');
  await captureWithText(page, 'No tickets found', 'ticket-search--no-matches');
  await captureQueryStates(page, 'ticket-search', '**/v1/tickets?*');
});

test('booking and payment methods', async ({ openApp }) => {
  const company = await createTestCompany(COMPANY_OPTIONS);
  await enablePaymentGateway(company);
  const hold = await createHold(company, { seatNumbers: ['F2'] });
  const page = await openApp({ client: company.agent, url: `/tickets/${hold.id}/checkout` });
  await fillPassenger(page);
  await pressControl(page, 'radio', 'Card');
  await captureScreen(page, 'checkout--card');
  await pressButton(page, 'Book');
  await captureWithText(page, 'Confirm sale', 'ticket--booked');
  await pressButton(page, 'Confirm sale');
  await pressControl(page, 'radio', 'QR');
  await captureScreen(page, 'checkout--qr');
  await pressButton(page, 'Sell · ৳900');
  await captureWithText(page, 'Ask the passenger to scan and pay', 'qr-payment--pending', MAIN_SCREEN);
  await pressButton(page, 'Scan the passenger’s code');
  await denyCamera(page);
  await captureScreen(page, 'qr-payment--camera-denied');
  await pressButton(page, 'Show our QR code instead');
  const [{ paymentId }] = await listCharges(company);
  await setChargeStatus(company, paymentId, 'paid');
  await captureWithText(page, 'QR payment received', 'qr-payment--paid');
});

test('QR payment failures', async ({ openApp }) => {
  const { company, ticket, payment } = await startQrSale({ gateway: { mode: 'timeout' } });
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}/qr-payment` });
  await captureWithText(page, 'The payment service isn’t answering', 'qr-payment--timeout');
  await setGatewayMode(company, 'normal');
  await getLabelled(page, 'Payment QR code').waitFor();
  await setChargeStatus(company, payment.id, 'failed');
  await captureWithText(page, 'Payment failed', 'qr-payment--failed');
  await pressButton(page, 'Choose how to pay');
  await pressControl(page, 'radio', 'QR');
  await pressButton(page, 'Sell · ৳500');
  await getLabelled(page, 'Payment QR code').waitFor();
  await advanceClock({ minutes: 15 });
  await captureWithText(page, 'QR code expired', 'qr-payment--expired');
  await setChargeStatus(company, (await listCharges(company)).at(-1).paymentId, 'paid');
  await page.reload();
  await captureWithText(page, 'Paid, but not sold', 'qr-payment--overpaid');
});

test('reschedule', async ({ openApp }) => {
  const company = await createTestCompany(COMPANY_OPTIONS);
  const ticket = await createSoldTicket(company, TWO_PASSENGERS);
  await createTripWithFare(company, 120_000, { coachType: 'Sleeper', hoursUntilDeparture: 36 });
  await createTripWithFare(company, 68_000, { coachType: 'Non-AC', hoursUntilDeparture: 32 });
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}` });
  await pressButton(page, 'Reschedule');
  await pressControl(page, 'radio', 'Sat 9 Jan');
  await captureWithText(page, 'No other trips on this day', 'reschedule--no-trips');
  await pressControl(page, 'radio', 'Sun 10 Jan');
  await captureWithText(page, /^Sleeper/, 'reschedule--trips');
  await pressButton(page, /Sleeper/);
  await selectSeats(page, ['B1', 'B2']);
  await captureScreen(page, 'reschedule--seats');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Reschedule · ৳600', 'reschedule--higher-fare', MAIN_SCREEN);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /Non-AC/);
  await selectSeats(page, ['B1', 'B2']);
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Confirm reschedule', 'reschedule--lower-fare');
  await pressButton(page, 'Confirm reschedule');
  await captureWithText(page, 'Reschedule complete', 'ticket--reissued');
  await pressButton(page, 'Back');
  await captureWithText(page, 'This ticket was replaced.', 'ticket--rescheduled');
});
