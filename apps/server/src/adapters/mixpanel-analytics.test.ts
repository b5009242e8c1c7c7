import { startLoopbackServer } from '@bus/test/server/start-loopback-server';
import { expect, test, vi } from 'vitest';
import { createMixpanelAnalytics } from './mixpanel-analytics';

const WAIT_OPTIONS = { timeout: 30_000 };
const SOURCE = { companyId: 'company-1', userId: 'user-1' };
const SALE_EVENT = { ...SOURCE, name: 'sale_completed', method: 'cash', seatCount: 2, amountCents: 100_000 };

/** Without `response`, the server never answers. */
async function startMixpanelServer(response) {
  const { url, requests } = await startLoopbackServer(() => response);
  const logger = { debug: vi.fn() };
  const analytics = createMixpanelAnalytics({ MIXPANEL_TOKEN: 'project-token', MIXPANEL_URL: url }, logger);
  return { analytics, requests, logger };
}

async function deliverEvent(event) {
  const { analytics, requests } = await startMixpanelServer({ body: '1' });
  analytics.trackEvent(event);
  const request = await vi.waitUntil(() => requests[0], WAIT_OPTIONS);
  return JSON.parse(Buffer.from(request.url.searchParams.get('data'), 'base64').toString());
}

test('analytics is off without a token', () => {
  expect(createMixpanelAnalytics({}, { debug: vi.fn() })).toBeNull();
});

test('an event is attributed to the staff member and the company', async () => {
  const payload = await deliverEvent(SALE_EVENT);

  expect(payload.properties).toMatchObject({
    token: 'project-token',
    distinct_id: 'user-1',
    company_id: 'company-1',
    $insert_id: expect.any(String),
  });
});

test.each([
  [SALE_EVENT, { method: 'cash', seat_count: 2, amount_cents: 100_000 }],
  [{ name: 'hold_conflict', seatCount: 3 }, { seat_count: 3 }],
  [
    { name: 'refund_done', method: 'qr', amountCents: 900, feeCents: 100 },
    { method: 'qr', amount_cents: 900, fee_cents: 100 },
  ],
  [
    { name: 'print_failed', reason: 'not_found', printerKind: 'bluetooth' },
    { reason: 'not_found', printer_kind: 'bluetooth' },
  ],
])('event $0.name is sent with its properties', async (event, expectedProperties) => {
  const payload = await deliverEvent({ ...SOURCE, ...event });

  expect(payload).toMatchObject({ event: event.name, properties: expectedProperties });
});

test('a property outside the event type is not sent', async () => {
  const payload = await deliverEvent({ ...SALE_EVENT, passengers: [{ name: 'Tanvir Hasan' }] });

  expect(JSON.stringify(payload)).not.toContain('Tanvir');
});

test('a refused event is dropped without a retry', async () => {
  const { analytics, requests, logger } = await startMixpanelServer({ status: 503, body: '0' });

  analytics.trackEvent(SALE_EVENT);

  await vi.waitFor(() => expect(logger.debug).toHaveBeenCalledOnce(), WAIT_OPTIONS);
  expect(requests).toHaveLength(1);
});

test('events are dropped while 100 are unanswered', async () => {
  const { analytics, requests, logger } = await startMixpanelServer();

  for (let index = 0; index < 103; index += 1) analytics.trackEvent(SALE_EVENT);

  await vi.waitFor(() => expect(requests).toHaveLength(100), WAIT_OPTIONS);
  expect(logger.debug).toHaveBeenCalledTimes(3);
});
