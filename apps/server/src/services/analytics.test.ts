import { listAnalyticsEvents } from '@bus/test/analytics';
import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import {
  cancelTicket,
  createHold,
  createPendingCharge,
  createSoldTicket,
  refundTicket,
  requestHold,
  requestSale,
} from '@bus/test/factories/tickets';
import { enablePaymentGateway, sendGatewayCallback, setChargeStatus } from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { startLoopbackServer } from '@bus/test/server/start-loopback-server';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMixpanelAnalytics } from '../adapters/mixpanel-analytics';

const WAIT_OPTIONS = { timeout: 30_000 };
const PRINT_FAILURE = { reason: 'not_found', printerKind: 'bluetooth' };

const server = setUpTestServer();
let company;
let source;

beforeEach(async () => {
  company = await createTestCompany({ cancelRules: [{ minHoursBeforeDeparture: 24, feePercent: 10 }] });
  source = { companyId: company.id, userId: company.agent.user.id };
});

async function listEvents(name) {
  return (await listAnalyticsEvents(company)).filter((event) => event.name === name);
}

describe('events', () => {
  test('a sale tracks sale_completed', async () => {
    await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

    expect(await listAnalyticsEvents(company)).toEqual([
      { ...source, name: 'sale_completed', method: 'cash', seatCount: 2, amountCents: 100_000 },
    ]);
  });

  test('a replayed sale is tracked once', async () => {
    const hold = await createHold(company);
    const headers = { 'idempotency-key': 'sale-1' };

    await readBody(requestSale(company.agent, hold, {}, headers));
    await readBody(requestSale(company.agent, hold, {}, headers));

    expect(await listEvents('sale_completed')).toHaveLength(1);
  });

  test('a QR sale is tracked once for its seller, however many callbacks arrive', async () => {
    await enablePaymentGateway(company);
    const payment = await createPendingCharge(company.agent, await createHold(company));

    await setChargeStatus(company, payment.id, 'paid');
    await sendGatewayCallback(company, payment.id);

    expect(await listEvents('sale_completed')).toMatchObject([{ ...source, method: 'qr' }]);
  });

  test('a hold on a taken seat tracks hold_conflict', async () => {
    const trip = await createTrip(company);
    await createHold(company, { trip, client: company.supervisor });

    await requestHold(company.agent, trip);

    expect(await listAnalyticsEvents(company)).toEqual([{ ...source, name: 'hold_conflict', seatCount: 1 }]);
  });

  test('a refund tracks refund_done', async () => {
    await refundTicket(company.agent, await createSoldTicket(company));

    expect(await listEvents('refund_done')).toEqual([
      { ...source, name: 'refund_done', method: 'cash', amountCents: 45_000, feeCents: 5000 },
    ]);
  });

  test('a refund that is only due is not tracked', async () => {
    await cancelTicket(company.agent, await createSoldTicket(company));

    expect(await listEvents('refund_done')).toEqual([]);
  });

  test('a reported print failure tracks print_failed', async () => {
    await readBody(company.agent.post('/v1/print-failures', PRINT_FAILURE));

    expect(await listAnalyticsEvents(company)).toEqual([
      { ...source, name: 'print_failed', ...PRINT_FAILURE },
    ]);
  });
});

describe('with the Mixpanel adapter', () => {
  /** Sends the server's events to a loopback server, which never answers if `response` is undefined. */
  async function connectMixpanel(response) {
    const { url, requests } = await startLoopbackServer(() => response);
    const mixpanel = createMixpanelAnalytics(
      { MIXPANEL_TOKEN: 'project-token', MIXPANEL_URL: url },
      server.logger,
    );
    const spy = vi.spyOn(server.analytics, 'trackEvent').mockImplementation(mixpanel.trackEvent);
    onTestFinished(() => spy.mockRestore());
    return requests;
  }

  test('none of the four events holds passenger data', async () => {
    const requests = await connectMixpanel({ body: '1' });
    const passenger = {
      name: 'Nusrat Jahan',
      phone: '01700000123',
      gender: 'female',
      idNumber: 'NID-5550123',
    };
    const trip = await createTrip(company);

    const ticket = await createSoldTicket(company, { trip, passenger });
    await requestHold(company.agent, trip);
    await company.agent.post('/v1/print-failures', { ...PRINT_FAILURE, ticketId: ticket.id, ...passenger });
    await refundTicket(company.agent, ticket);

    await vi.waitFor(() => expect(requests).toHaveLength(4), WAIT_OPTIONS);
    const sentText = requests.map(({ url }) => Buffer.from(url.searchParams.get('data'), 'base64')).join();
    for (const value of [...Object.values(passenger), ticket.pnr, ticket.id])
      expect(sentText).not.toContain(value);
  });

  test.each([
    ['fails', { status: 500, body: '0' }],
    ['never answers', undefined],
  ])('a sale succeeds when Mixpanel %s', async (_description, response) => {
    const requests = await connectMixpanel(response);

    const ticket = await createSoldTicket(company);

    await vi.waitFor(() => expect(requests).toHaveLength(1), WAIT_OPTIONS);
    expect(ticket.status).toBe('sold');
  });
});
