import { advanceClock, runJobs, START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  buildTripEvent,
  createNotification,
  getUnreadCount,
  listNotifications,
} from '@bus/test/factories/notifications';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';

setUpTestServer();

test('a new notification is listed as unread, with its text and record', async () => {
  const company = await createTestCompany();
  const event = buildTripEvent();

  await createNotification(company, event);

  expect(await listNotifications(company.agent)).toEqual([
    {
      id: expect.any(String),
      kind: 'trip_delayed',
      title: 'Trip delayed',
      body: expect.stringContaining('45 min late'),
      refType: 'trip',
      refId: event.tripId,
      read: false,
      createdAt: START_TIME,
    },
  ]);
});

test('the list is paged, newest first', async () => {
  const company = await createTestCompany();
  const events = [buildTripEvent(), buildTripEvent(), buildTripEvent()];
  for (const event of events) await createNotification(company, event);

  const firstPage = await company.agent.get('/v1/notifications', { limit: 2 });
  const lastPage = await company.agent.get('/v1/notifications', { cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ refId: events[2].tripId }, { refId: events[1].tripId }]);
  expect(lastPage.body).toMatchObject({ items: [{ refId: events[0].tripId }], nextCursor: null });
});

test('an invalid cursor is refused', async () => {
  const company = await createTestCompany();

  const response = await company.agent.get('/v1/notifications', { cursor: 'invalid' });

  expect(response.status).toBe(400);
});

test('marking one notification read lowers the unread count by one', async () => {
  const company = await createTestCompany();
  await createNotification(company);
  await createNotification(company);
  const [notification] = await listNotifications(company.agent);

  const response = await company.agent.post(`/v1/notifications/${notification.id}/read`);

  expect(response.body).toEqual({ ...notification, read: true });
  expect(await getUnreadCount(company.agent)).toBe(1);
});

test("another user's notification cannot be marked read", async () => {
  const company = await createTestCompany();
  await createNotification(company);
  const [notification] = await listNotifications(company.agent);

  const response = await company.admin.post(`/v1/notifications/${notification.id}/read`);

  expect(response.status).toBe(404);
});

test("marking all read changes only the user's own notifications", async () => {
  const company = await createTestCompany();
  await createNotification(company, buildTripEvent(), { permission: 'tickets.sell' });

  const response = await company.agent.post('/v1/notifications/read-all');

  expect(response.body).toEqual({ unreadCount: 0 });
  expect(await getUnreadCount(company.supervisor)).toBe(1);
});

test('a notification is deleted after 30 days', async () => {
  const company = await createTestCompany();
  const newerEvent = buildTripEvent();
  await createNotification(company);
  await advanceClock({ minutes: 1 });
  await createNotification(company, newerEvent);

  await advanceClock({ hours: 30 * 24 });
  await runJobs();

  await company.agent.renewSession();
  expect(await listNotifications(company.agent)).toMatchObject([{ refId: newerEvent.tripId }]);
});
