import { fillField, pressButton, pressControl } from './actions';

/** `label` is "From" or "To". */
export async function chooseStop(page, label, stopName) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole('dialog').getByRole('radio', { name: stopName }).last().click();
}

export async function selectSeats(page, seatNumbers) {
  for (const seatNumber of seatNumbers) await pressButton(page, `Seat ${seatNumber}, Free`);
}

export async function fillPassenger(page) {
  await fillField(page, 'Phone', '01811222333');
  await fillField(page, 'Name', 'Rahim Uddin');
  await pressControl(page, 'radio', 'Male');
}
