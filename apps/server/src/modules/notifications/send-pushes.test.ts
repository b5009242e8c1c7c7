import { advanceClock, runJobs } from '@bus/test/clock';
import { createTestCompany, signIn } from '@bus/test/factories/companies';
import {
  buildTripEvent,
  createNotification,
  listNotifications,
  listPushes,
  registerPushDevice,
} from '@bus/test/factories/notifications';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';
import { runTransaction } from '../../context';
import { notifyUsers } from './notify-users';

const server = setUpTestServer();

async function createCompanyWithDevice() {
  const company = await createTestCompany();
  return { company, pushToken: await registerPushDevice(company.agent) };
}

async function notifyAgent(company) {
  await createNotification(company);
  await runJobs();
}

test('a push carries the text and the record of its notification', async () => {
  const { company, pushToken } = await createCompanyWithDevice();

  await notifyAgent(company);

  const [{ id: notificationId, title, body, refType, refId }] = await listNotifications(company.agent);
  expect(await listPushes(pushToken)).toEqual([
    { pushToken, title, body, data: { notificationId, refType, refId } },
  ]);
});

test('each device on which the user is signed in gets a push', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  const secondPushToken = await registerPushDevice(await signIn(company.code, 'agent'));

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toHaveLength(1);
  expect(await listPushes(secondPushToken)).toHaveLength(1);
});

test('concurrent registrations of one device give it one push', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await Promise.all(Array.from({ length: 5 }, () => registerPushDevice(company.agent, pushToken)));

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toHaveLength(1);
});

test("a new token replaces the session's earlier token", async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await registerPushDevice(company.agent);

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toEqual([]);
});

test("a device that another user registers stops getting the first user's pushes", async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await registerPushDevice(company.supervisor, pushToken);

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toEqual([]);
});

test('a device gets no push after sign-out', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await company.agent.delete('/v1/sessions/current');

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toEqual([]);
});

test('a device gets no push after its session expires', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await advanceClock({ hours: 12 });

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toEqual([]);
});

test('a notification that was already read is not pushed', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await createNotification(company);
  await company.agent.post('/v1/notifications/read-all');

  await runJobs();

  expect(await listPushes(pushToken)).toEqual([]);
});

test('a token that is refused as unregistered gets no second push', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  server.notifier.unregisteredTokens.add(pushToken);
  await notifyAgent(company);

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toHaveLength(1);
});

test('a token whose receipt reports it unregistered gets no second push', async () => {
  const { company, pushToken } = await createCompanyWithDevice();
  await notifyAgent(company);
  server.notifier.unregisteredTokens.add(pushToken);
  await advanceClock({ minutes: 15 });
  await runJobs();

  await notifyAgent(company);

  expect(await listPushes(pushToken)).toHaveLength(1);
});

test('without a notifier, a notification is stored and not pushed', async () => {
  const { company, pushToken } = await createCompanyWithDevice();

  await runTransaction({ ...server.environment, notifier: null }, (context) =>
    notifyUsers(context, company.id, buildTripEvent(), { userIds: [company.agent.user.id] }),
  );
  await runJobs();

  expect(await listNotifications(company.agent)).toHaveLength(1);
  expect(await listPushes(pushToken)).toEqual([]);
});

test.each(['', 'token', 'ExponentPushToken[\u0000]'])('the push token %j is refused', async (pushToken) => {
  const company = await createTestCompany();

  const response = await company.agent.put('/v1/sessions/current/push-device', { pushToken });

  expect(response.status).toBe(400);
});
