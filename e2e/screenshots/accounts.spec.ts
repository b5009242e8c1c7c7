import {
  createCompanyWithAgent,
  createRole,
  createUserManager,
  NEW_PASSWORD,
} from '@bus/test/factories/accounts';
import { createEmptyCompany, createTestCompany, createUser } from '@bus/test/factories/companies';
import { fillField, getLabelled, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, stallRequests } from '../support/screenshots';

const LONG_NAME = 'Mosammat Rahima Begum Chowdhury Talukder Bhuiyan Majumder';
const LONG_ROLE_NAME = 'Senior regional accounts and cash reconciliation officer';

async function createStaffedCompany() {
  const company = await createCompanyWithAgent();
  const role = await createRole(company, {
    name: LONG_ROLE_NAME,
    permissions: ['tickets.print', 'refunds.approve'],
  });
  await createUser(company, { displayName: 'Shirin Akter', role: 'supervisor' });
  await createUser(company, { displayName: 'Kamal Uddin', isActive: false });
  await createUser(company, { displayName: LONG_NAME, roleId: role.id });
  return company;
}

test('user list states', async ({ openApp }) => {
  const emptyPage = await openApp({ client: (await createEmptyCompany()).admin, url: '/setup/users' });
  await getText(emptyPage, 'Only you so far').waitFor();
  await captureScreen(emptyPage, 'users--empty');

  const page = await openApp({ client: (await createStaffedCompany()).admin, url: '/setup/users' });
  await getText(page, 'Arif Hossain').waitFor();
  await captureScreen(page, 'users--default', { isMainScreen: true });
  await captureQueryStates(page, 'users', '**/v1/users?*');
});

test('new user states', async ({ openApp }) => {
  const page = await openApp({ client: (await createStaffedCompany()).admin, url: '/setup/users/new' });
  await getLabelled(page, 'Full name').waitFor();
  await captureScreen(page, 'user--new', { isMainScreen: true });
  await pressButton(page, 'Save');
  await captureScreen(page, 'user--invalid');
  await fillField(page, 'Full name', 'Rina Das');
  await fillField(page, 'Username', 'rina');
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Role: Agent');
  await getText(page, 'Supervisor').waitFor();
  await captureScreen(page, 'user--role-picker');
  await pressControl(page, 'radio', /^Supervisor/);
  await pressButton(page, 'Counter: Sayedabad counter');
  await page.getByRole('radio', { name: /^Sayedabad counter/ }).waitFor();
  await captureScreen(page, 'user--counter-picker');
  await pressControl(page, 'radio', /^Sayedabad counter/);
  await stallRequests(page, '**/v1/users');
  await pressButton(page, 'Save');
  await captureScreen(page, 'user--submitting');
});

test('existing user states', async ({ openApp }) => {
  const company = await createCompanyWithAgent();
  const page = await openApp({ client: await createUserManager(company), url: '/setup/users' });
  await pressButton(page, /^Administrator/);
  await getText(page, /you can’t change their account/).waitFor();
  await captureScreen(page, 'user--denied');
  await pressButton(page, 'Back');
  await pressButton(page, /^Arif Hossain/);
  await pressButton(page, 'Delete user');
  await captureScreen(page, 'user--delete');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'user--edit');
  await pressButton(page, 'Issue a reset code');
  await captureScreen(page, 'user--confirm-reset-code');
  await pressButton(page, 'Issue code');
  await getText(page, 'Reset code').waitFor();
  await captureScreen(page, 'user--reset-code', { isMainScreen: true });
  await captureQueryStates(page, 'user', '**/v1/users/*');
});

test('role states', async ({ openApp }) => {
  const page = await openApp({ client: (await createStaffedCompany()).admin, url: '/setup/roles' });
  await getText(page, 'Supervisor').waitFor();
  await captureScreen(page, 'roles--default', { isMainScreen: true });
  await pressButton(page, /^Agent/);
  await getText(page, 'Sell tickets').waitFor();
  await captureScreen(page, 'role--built-in');
  await pressButton(page, 'Back');
  await pressButton(page, /^Senior regional/);
  await getLabelled(page, 'Role name').waitFor();
  await captureScreen(page, 'role--edit', { isMainScreen: true });
  await pressButton(page, 'Delete role');
  await pressButton(page, 'Delete');
  await getText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'role--in-use');
  await page.goto('/setup/roles');
  await captureQueryStates(page, 'roles', '**/v1/roles?*');
});

test('cancellation rule states', async ({ openApp }) => {
  const emptyPage = await openApp({ client: (await createEmptyCompany()).admin, url: '/setup/cancel-rules' });
  await getText(emptyPage, 'No cancellation fees').waitFor();
  await captureScreen(emptyPage, 'cancel-rules--empty');
  await pressButton(emptyPage, 'Add a rule');
  await pressButton(emptyPage, 'Save');
  await captureScreen(emptyPage, 'cancel-rule--invalid');

  const cancelRules = [
    { minHoursBeforeDeparture: 48, feePercent: 0 },
    { minHoursBeforeDeparture: 24, feePercent: 12.5 },
    { minHoursBeforeDeparture: 6, feePercent: 50 },
  ];
  const page = await openApp({
    client: (await createTestCompany({ cancelRules })).admin,
    url: '/setup/cancel-rules',
  });
  await getText(page, 'No refund').waitFor();
  await captureScreen(page, 'cancel-rules--default', { isMainScreen: true });
  await pressButton(page, /^24–48 h/);
  await getLabelled(page, 'Cancellation fee').waitFor();
  await captureScreen(page, 'cancel-rule--edit');
  await page.goto('/setup/cancel-rules');
  await captureQueryStates(page, 'cancel-rules', '**/v1/cancel-rules*');
});

test('company states', async ({ openApp }) => {
  const page = await openApp({ client: (await createEmptyCompany()).admin, url: '/setup/company' });
  await fillField(page, 'Ticket footer (optional)', 'Arrive 20 minutes early. 20 kg of luggage is free.');
  await captureScreen(page, 'company--default', { isMainScreen: true });
  await fillField(page, 'Company name', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'company--invalid');
  await fillField(page, 'Company name', 'Meghna Coach');
  await fillField(page, 'Ticket footer (optional)', '');
  await captureQueryStates(page, 'company', '**/v1/company');
});

test('change password states', async ({ openApp }) => {
  const page = await openApp({ client: (await createEmptyCompany()).admin, url: '/change-password' });
  await fillField(page, 'Current password', 'incorrect');
  await fillField(page, 'New password', NEW_PASSWORD);
  await captureScreen(page, 'change-password--default', { isMainScreen: true });
  await pressButton(page, 'Set new password');
  await getText(page, 'That isn’t your current password.').waitFor();
  await captureScreen(page, 'change-password--invalid');
  await page.context().setOffline(true);
  await pressButton(page, 'Set new password');
  await captureScreen(page, 'change-password--offline');
});

test('password reset states', async ({ openApp }) => {
  const page = await openApp();
  await fillField(page, 'Company code', 'MEGHNA');
  await fillField(page, 'Username', 'agent1');
  await captureScreen(page, 'sign-in--filled');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'reset-password--request', { isMainScreen: true });
  await pressButton(page, 'Continue');
  await fillField(page, 'Reset code', '1234 5678');
  await fillField(page, 'New password', NEW_PASSWORD);
  await captureScreen(page, 'reset-password--code');
  await pressButton(page, 'Set new password');
  await getText(page, /^That code is wrong/).waitFor();
  await captureScreen(page, 'reset-password--refused');
});
