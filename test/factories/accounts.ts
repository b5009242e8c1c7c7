import { randomUUID } from 'node:crypto';
import { anonymousClient, readBody } from '../api-client';
import { runJobs } from '../clock';
import { createEmptyCompany, createSignedInUser, TEST_PASSWORD } from './companies';
import { createStop } from './network';

export const NEW_PASSWORD = 'new-password';

/** Creates a company with one counter, an `admin`, and an `agent` whose address is `agentEmail`. */
export async function createCompanyWithAgent() {
  const company = await createEmptyCompany();
  const stop = await createStop(company, { name: 'Dhaka Sayedabad' });
  company.counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Sayedabad counter', stopId: stop.id }),
  );
  company.agentEmail = `arif.${company.code.toLowerCase()}@example.com`;
  company.agent = await createSignedInUser(company, {
    username: 'agent',
    displayName: 'Arif Hossain',
    email: company.agentEmail,
  });
  return company;
}

export function createRole(company, fields) {
  return readBody(
    company.admin.post('/v1/roles', { name: randomUUID(), permissions: ['tickets.print'], ...fields }),
  );
}

/** Signs in a user whose custom role has exactly `permissions`. */
export async function createUserWithPermissions(company, permissions, fields) {
  const role = await createRole(company, { permissions });
  return createSignedInUser(company, { roleId: role.id, ...fields });
}

/** Signs in a user whose role has an agent's permissions and `users.manage`. */
export async function createUserManager(company) {
  const permissions = [...company.agent.user.permissions, 'users.manage'];
  const role = await createRole(company, { name: 'Staff manager', permissions });
  return createSignedInUser(company, { roleId: role.id });
}

export function updateUser(company, user, changes) {
  return readBody(company.admin.patch(`/v1/users/${user.id}`, changes));
}

/** Requests a session for the company's agent, unless `fields` say otherwise. */
export function requestSignIn(company, fields) {
  return anonymousClient.post('/v1/sessions', {
    companyCode: company.code,
    username: 'agent',
    password: TEST_PASSWORD,
    ...fields,
  });
}

/** Returns an admin-issued reset code for the company's agent. */
export async function issueResetCode(company) {
  const { code } = await readBody(company.admin.post(`/v1/users/${company.agent.user.id}/reset-codes`));
  return code;
}

export function requestResetEmail(company, username = 'agent') {
  return anonymousClient.post('/v1/password/request-reset', { companyCode: company.code, username });
}

export function requestPasswordReset(company, code, fields) {
  return anonymousClient.post('/v1/password/reset', {
    companyCode: company.code,
    username: 'agent',
    code,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

/** Runs the pending jobs, and returns the emails sent to `address`, oldest first. */
export async function readEmails(address) {
  await runJobs();
  return readBody(anonymousClient.get('/dev/emails', { to: address }));
}

/** Returns the code in the latest email to the company's agent. */
export async function readEmailedCode(company) {
  const emails = await readEmails(company.agentEmail);
  return /code is (\d{8})/.exec(emails.at(-1).text)[1];
}
