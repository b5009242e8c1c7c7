import { createCompanyWithAgent, createUserManager, NEW_PASSWORD } from '@bus/test/factories/accounts';
import { createSignedInUser, createUser } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';

const server = setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

const REMOVALS = [
  ['disable', (client, user) => client.patch(`/v1/users/${user.id}`, { isActive: false })],
  ['demote', (client, user) => client.patch(`/v1/users/${user.id}`, { roleId: company.roleIds.agent })],
  ['delete', (client, user) => client.delete(`/v1/users/${user.id}`)],
];

test.each(REMOVALS)('nobody can %s the last active admin', async (_action, removeUser) => {
  await createUser(company, { role: 'admin', isActive: false });

  const response = await removeUser(company.admin, company.admin.user);

  expect(response).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
});

test.each(REMOVALS)('an admin can %s another admin', async (_action, removeUser) => {
  const secondAdmin = await createUser(company, { role: 'admin' });

  expect((await removeUser(company.admin, secondAdmin)).status).toBeLessThan(300);
});

test.each(REMOVALS)('one admin remains when all %s themselves concurrently', async (_action, removeUser) => {
  const otherAdmins = await Promise.all(
    Array.from({ length: 3 }, () => createSignedInUser(company, { role: 'admin' })),
  );

  await Promise.all([company.admin, ...otherAdmins].map((admin) => removeUser(admin, admin.user)));

  const activeAdmins = await server.db
    .selectFrom('appUser')
    .select('id')
    .where('roleId', '=', company.roleIds.admin)
    .where('isActive', '=', true)
    .execute();
  expect(activeAdmins).toHaveLength(1);
});

test('the last admin can be saved with an unchanged role and status', async () => {
  const changes = { roleId: company.roleIds.admin, isActive: true, counterId: company.counter.id };

  const response = await company.admin.patch(`/v1/users/${company.admin.user.id}`, changes);

  expect(response.body).toMatchObject(changes);
});

test.each([
  ...REMOVALS,
  ['set the password of', (client, user) => client.patch(`/v1/users/${user.id}`, { password: NEW_PASSWORD })],
  ['set the email of', (client, user) => client.patch(`/v1/users/${user.id}`, { email: 'a@example.com' })],
  ['issue a reset code for', (client, user) => client.post(`/v1/users/${user.id}/reset-codes`)],
])('a manager cannot %s a user who has more permissions', async (_action, changeUser) => {
  const manager = await createUserManager(company);
  const supervisor = await createUser(company, { role: 'supervisor' });

  expect((await changeUser(manager, supervisor)).body.code).toBe('PERMISSION_DENIED');
});

test('a manager can change a user who has fewer permissions', async () => {
  const manager = await createUserManager(company);

  const response = await manager.patch(`/v1/users/${company.agent.user.id}`, { isActive: false });

  expect(response.status).toBe(200);
});

test('a manager cannot give themselves a role with more permissions', async () => {
  const manager = await createUserManager(company);

  const response = await manager.patch(`/v1/users/${manager.user.id}`, { roleId: company.roleIds.admin });

  expect(response.body.code).toBe('PERMISSION_DENIED');
});

test('a manager cannot create a user with more permissions', async () => {
  const manager = await createUserManager(company);

  await expect(createUser({ ...company, admin: manager }, { role: 'supervisor' })).rejects.toThrow(
    'PERMISSION_DENIED',
  );
});
