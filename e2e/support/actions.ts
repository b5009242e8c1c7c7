import { TEST_PASSWORD } from '@bus/test/factories/companies';

/** Screens below the top one stay in the document, so every locator keeps to what is visible. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getLabelled(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function fillField(page, label, text) {
  return getLabelled(page, label).fill(text);
}

export async function submitSignIn(page, companyCode, username, password = TEST_PASSWORD) {
  await fillField(page, 'Company code', companyCode);
  await fillField(page, 'Username', username);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}
