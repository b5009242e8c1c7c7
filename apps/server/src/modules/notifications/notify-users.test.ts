import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { buildTripEvent, createNotification } from '@bus/test/factories/notifications';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';
import { runTransaction } from '../../context';
import { notifyUsers } from './notify-users';

const server = setUpTestServer();

async function listNotifiedUsernames(company) {
  const rows = await server.db
    .selectFrom('notification')
    .innerJoin('appUser', 'appUser.id', 'notification.userId')
    .select('username')
    .where('notification.companyId', '=', company.id)
    .orderBy('username')
    .execute();
  return rows.map((row) => row.username);
}

test('stopIds selects the users whose counter is at one of the stops', async () => {
  const company = await createTestCompany();

  await createNotification(company, buildTripEvent(), { stopIds: [company.stops[0].id] });

  expect(await listNotifiedUsernames(company)).toEqual(['agent', 'supervisor']);
});

test('a stop without a counter selects no user', async () => {
  const company = await createTestCompany();

  await createNotification(company, buildTripEvent(), { stopIds: [company.stops[1].id] });

  expect(await listNotifiedUsernames(company)).toEqual([]);
});

test('permission selects the users whose role has it', async () => {
  const company = await createTestCompany();

  await createNotification(company, buildTripEvent(), { permission: 'refunds.approve' });

  expect(await listNotifiedUsernames(company)).toEqual(['admin', 'supervisor']);
});

test('a user in several groups gets one notification', async () => {
  const company = await createEmptyCompany();

  await createNotification(company, buildTripEvent(), {
    userIds: [company.admin.user.id],
    permission: 'setup.manage',
  });

  expect(await listNotifiedUsernames(company)).toEqual(['admin']);
});

test('the excluded user gets no notification', async () => {
  const company = await createTestCompany();
  const recipients = { permission: 'refunds.approve', excludedUserId: company.supervisor.user.id };

  await createNotification(company, buildTripEvent(), recipients);

  expect(await listNotifiedUsernames(company)).toEqual(['admin']);
});

test('an inactive user gets no notification', async () => {
  const company = await createTestCompany();
  await server.db
    .updateTable('appUser')
    .set({ isActive: false })
    .where('id', '=', company.agent.user.id)
    .execute();

  await createNotification(company);

  expect(await listNotifiedUsernames(company)).toEqual([]);
});

test("another company's user gets no notification", async () => {
  const [company, otherCompany] = [await createEmptyCompany(), await createEmptyCompany()];

  await createNotification(company, buildTripEvent(), { userIds: [otherCompany.admin.user.id] });

  expect(await listNotifiedUsernames(company)).toEqual([]);
});

test('a transaction that rolls back notifies no user', async () => {
  const company = await createEmptyCompany();

  const transaction = runTransaction(server.environment, async (context) => {
    await notifyUsers(context, company.id, buildTripEvent(), { permission: 'setup.manage' });
    throw new Error('Rollback');
  });

  await expect(transaction).rejects.toThrow('Rollback');
  expect(await listNotifiedUsernames(company)).toEqual([]);
});
