import { getSeatMapUrl } from '@bus/test/app-urls';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import {
  buildDepositEvent,
  buildTicketEvent,
  buildTripEvent,
  createNotification,
} from '@bus/test/factories/notifications';
import { getLabelled, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';

const LONG_NAME = 'Dhaka Sayedabad – Cox’s Bazar via Cumilla, Feni and Chakaria';

async function createNotifications(company, events) {
  for (const event of events) {
    await advanceClock({ minutes: 3 });
    await createNotification(company, event);
  }
}

test('notifications from the dashboard', async ({ openApp }) => {
  const company = await createTestCompany();
  await createNotifications(company, [
    buildTripEvent({ kind: 'layout_changed', coachType: 'AC Business' }),
    buildTicketEvent(),
    buildDepositEvent(),
  ]);
  await company.agent.post('/v1/notifications/read-all');
  await createNotifications(company, [
    buildTripEvent({ kind: 'trip_cancelled', coachNumber: '214', reason: 'Engine trouble' }),
    buildTripEvent(),
  ]);
  const page = await openApp({ client: company.agent });
  await getLabelled(page, '2 unread').waitFor();
  await captureScreen(page, 'dashboard--unread');

  await pressButton(page, /Notifications/);
  await getText(page, 'Trip delayed').waitFor();
  await captureScreen(page, 'notifications--default', { isMainScreen: true });
  await captureQueryStates(page, 'notifications', /\/v1\/notifications/);
});

test('an empty list, with and without the push permission', async ({ openApp }) => {
  const company = await createTestCompany();
  const page = await openApp({ client: company.agent, url: '/notifications' });
  await getText(page, 'No notifications').waitFor();
  await captureScreen(page, 'notifications--empty');

  await createNotifications(company, [buildTicketEvent({ kind: 'late_payment' }), buildDepositEvent()]);
  await page.goto('/notifications?denyPush');
  await getText(page, /^Alerts are off/).waitFor();
  await captureScreen(page, 'notifications--denied');
});

test('many notifications with long values', async ({ openApp }) => {
  const company = await createTestCompany();
  await Promise.all(Array.from({ length: 120 }, () => createNotification(company)));
  await createNotifications(company, [
    buildTripEvent({ kind: 'layout_changed', routeName: LONG_NAME, coachType: 'AC Business' }),
    buildTicketEvent({
      kind: 'refund_approval_requested',
      requesterName: 'সালমা আক্তার',
      amountCents: 99_999_999_99,
    }),
  ]);
  const page = await openApp({ client: company.agent });
  await getText(page, '99+').waitFor();
  await captureScreen(page, 'dashboard--many-unread');

  await pressButton(page, /Notifications/);
  await getText(page, 'Refund needs approval').waitFor();
  await captureScreen(page, 'notifications--extreme', { isMainScreen: true });
});

test('a live seat map', async ({ openApp }) => {
  const company = await createTestCompany();
  const page = await openApp({ client: company.agent, url: getSeatMapUrl(await createTrip(company)) });
  await getText(page, 'Live').waitFor();
  await captureScreen(page, 'seat-map--live');
});
