import { fillField, getLabelled, pressButton } from './actions';

/** Shows `code` to the open scanner. The scanner ignores a code that it saw in the last two seconds. */
export async function scanCode(page, code) {
  await fillField(page, 'Code to scan', code);
  await getLabelled(page, 'Code to scan').press('Enter');
}

/** Refuses the camera permission in the open scanner. */
export function denyCamera(page) {
  return pressButton(page, 'Deny camera');
}
