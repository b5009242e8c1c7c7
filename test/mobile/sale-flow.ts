import { screen } from '@testing-library/react-native';
import { createTestCompany } from '../factories/companies';
import { createHold } from '../factories/tickets';
import { fillField, pressControl } from './actions';
import { renderApp } from './render-app';

/** Opens Passenger & payment for a new hold of a new company's agent. */
export async function renderCheckout({ fareCents, fetch, ...holdOptions } = {}) {
  const company = await createTestCompany({ fareCents });
  const hold = await createHold(company, holdOptions);
  const device = await renderApp({ client: company.agent, url: `/tickets/${hold.id}/checkout`, fetch });
  await screen.findByLabelText('Phone');
  return { company, hold, device };
}

export async function fillPassenger() {
  await fillField('Phone', '01811222333');
  await fillField('Name', 'Rahim Uddin');
  await pressControl('radio', 'Male');
}
