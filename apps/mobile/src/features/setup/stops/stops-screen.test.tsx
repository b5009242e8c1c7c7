import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createStop } from '@bus/test/factories/network';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

async function renderStops() {
  const company = await createTestCompany();
  const stop = await createStop(company, { name: 'Feni' });
  await renderApp({ client: company.admin, url: '/setup/stops' });
  await screen.findByText('Feni');
  return { company, stop };
}

test('search narrows the list', async () => {
  await renderStops();

  await fillField('Search stops', 'cumi');

  await waitFor(() => expect(screen.getAllByText('Boarding and dropping')).toHaveLength(1));
});

test('a new stop appears in the list', async () => {
  await renderStops();
  await pressButton('Add a stop');
  await fillField('Stop name', 'Sylhet');
  await pressControl('checkbox', 'Dropping point');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Sylhet.*Boarding only/ })).toBeOnTheScreen();
});

test('a duplicate name shows under its field, which keeps its input', async () => {
  await renderStops();
  await pressButton(/^Feni/);
  await fillField('Stop name', 'cumilla');

  await pressButton('Save');

  expect(await screen.findByText('Another stop already has this name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop name')).toHaveDisplayValue('cumilla');
});

test('a deleted stop leaves the list', async () => {
  await renderStops();
  await pressButton(/^Feni/);

  await pressButton('Delete stop');
  await pressButton('Delete');

  await waitFor(() => expect(screen.getAllByText('Boarding and dropping')).toHaveLength(3));
});

test('deleting a stop in use names its route', async () => {
  await renderStops();
  await pressButton(/^Cumilla/);

  await pressButton('Delete stop');
  await pressButton('Delete');

  expect(await screen.findByText('Dhaka – Chattogram')).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await renderStops();
  await pressButton('Add a stop');
  await fillField('Stop name', 'Sylhet');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a record that blocks a deletion opens from the refusal', async () => {
  await renderStops();
  await pressButton(/^Cumilla/);
  await pressButton('Delete stop');
  await pressButton('Delete');

  await pressButton(/^Dhaka – Chattogram/);

  expect(await screen.findByLabelText('Route name')).toHaveDisplayValue('Dhaka – Chattogram');
});

test("a reopened form shows another admin's change", async () => {
  const { company, stop } = await renderStops();
  await pressButton(/^Feni/);
  await screen.findByLabelText('Stop name');
  await pressButton('Back');
  await readBody(company.admin.patch(`/v1/stops/${stop.id}`, { name: 'Feni Mohipal' }));

  await pressButton(/^Feni/);

  expect(await screen.findByLabelText('Stop name')).toHaveDisplayValue('Feni Mohipal');
});
