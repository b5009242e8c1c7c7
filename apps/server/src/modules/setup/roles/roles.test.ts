import { PERMISSIONS } from '@bus/contract';
import { readBody } from '@bus/test/api-client';
import {
  createCompanyWithAgent,
  createRole,
  createUserManager,
  updateUser,
} from '@bus/test/factories/accounts';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';

setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

const ROLE_CHANGES = [
  ['change', (client, roleId) => client.patch(`/v1/roles/${roleId}`, { permissions: [] })],
  ['delete', (client, roleId) => client.delete(`/v1/roles/${roleId}`)],
];

test('a company starts with three built-in roles', async () => {
  const { items } = await readBody(company.admin.get('/v1/roles'));

  expect(items).toMatchObject([
    { name: 'admin', isBuiltIn: true, userCount: 1, permissions: PERMISSIONS },
    { name: 'agent', isBuiltIn: true, userCount: 1 },
    { name: 'supervisor', isBuiltIn: true, userCount: 0 },
  ]);
});

test('renaming a role keeps its permissions', async () => {
  const role = await createRole(company);

  await company.admin.patch(`/v1/roles/${role.id}`, { name: 'Cashier' });

  expect((await company.admin.get(`/v1/roles/${role.id}`)).body).toEqual({ ...role, name: 'Cashier' });
});

test("a role's new permissions apply to its user's next request", async () => {
  const role = await createRole(company, { permissions: ['reports.viewAll'] });
  await updateUser(company, company.agent.user, { roleId: role.id });

  await company.admin.patch(`/v1/roles/${role.id}`, { permissions: [] });

  expect((await company.agent.get('/v1/staff')).status).toBe(403);
});

test('a repeated permission is stored once', async () => {
  const role = await createRole(company, { permissions: ['tickets.sell', 'tickets.sell'] });

  expect(role.permissions).toEqual(['tickets.sell']);
});

test('an unknown permission is refused', async () => {
  await expect(createRole(company, { permissions: ['unknown'] })).rejects.toThrow('VALIDATION_FAILED');
});

test('a role cannot take the name of a built-in role', async () => {
  await expect(createRole(company, { name: 'Admin' })).rejects.toThrow('DUPLICATE_RECORD');
});

test.each(ROLE_CHANGES)('an admin cannot %s a built-in role', async (_action, changeRole) => {
  expect((await changeRole(company.admin, company.roleIds.supervisor)).body.code).toBe('BUILT_IN_ROLE');
});

test.each(ROLE_CHANGES)("an admin cannot %s another company's role", async (_action, changeRole) => {
  const role = await createRole(await createCompanyWithAgent());

  expect((await changeRole(company.admin, role.id)).status).toBe(404);
});

test.each(ROLE_CHANGES)('an agent cannot %s a role', async (_action, changeRole) => {
  const role = await createRole(company);

  expect((await changeRole(company.agent, role.id)).status).toBe(403);
});

test.each(ROLE_CHANGES)(
  'a manager cannot %s a role with a permission that they lack',
  async (_action, changeRole) => {
    const manager = await createUserManager(company);
    const role = await createRole(company, { permissions: ['deposits.confirm'] });

    expect((await changeRole(manager, role.id)).status).toBe(403);
  },
);

test('a manager cannot create a role with a permission that they lack', async () => {
  const manager = await createUserManager(company);

  const response = await manager.post('/v1/roles', { name: 'Cashier', permissions: ['deposits.confirm'] });

  expect(response.status).toBe(403);
});

test('a manager cannot add a permission to their own role', async () => {
  const manager = await createUserManager(company);

  const response = await manager.patch(`/v1/roles/${manager.user.roleId}`, { permissions: PERMISSIONS });

  expect(response.status).toBe(403);
});

test('deleting a role in use is refused with the names of its users', async () => {
  const role = await createRole(company);
  await updateUser(company, company.agent.user, { roleId: role.id });

  const response = await company.admin.delete(`/v1/roles/${role.id}`);

  expect(response.body).toMatchObject({
    code: 'RECORD_IN_USE',
    details: { records: [{ type: 'user', name: 'Arif Hossain' }] },
  });
});

test('a role whose only user was deleted can be deleted', async () => {
  const role = await createRole(company);
  await updateUser(company, company.agent.user, { roleId: role.id });
  await company.admin.delete(`/v1/users/${company.agent.user.id}`);

  await company.admin.delete(`/v1/roles/${role.id}`);

  expect((await company.admin.get(`/v1/roles/${role.id}`)).status).toBe(404);
});
