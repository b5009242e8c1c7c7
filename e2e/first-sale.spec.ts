import { createEmptyCompany } from '@bus/test/factories/companies';
import { expect } from '@playwright/test';
import { fillField, getText, pressButton, pressControl, submitSignIn } from './support/actions';
import { test } from './support/fixtures';
import { fillPassenger, selectSeats } from './support/sale-flow';

async function addStop(page, buttonLabel, name) {
  await pressButton(page, buttonLabel);
  await fillField(page, 'Stop name', name);
  await pressButton(page, 'Save');
}

async function addRoute(page) {
  await pressButton(page, 'Add a route');
  await pressButton(page, 'Add the first stop');
  await pressControl(page, 'radio', 'Dhaka');
  await pressButton(page, 'Add the next stop');
  await pressControl(page, 'radio', 'Sylhet');
  await pressButton(page, 'Save');
}

async function addLayout(page) {
  await pressButton(page, 'Add a coach layout');
  await fillField(page, 'Coach type', 'AC');
  await pressButton(page, 'Save');
}

async function setFare(page) {
  await pressButton(page, 'Set fares');
  await fillField(page, 'Fare from Dhaka to Sylhet', '500');
  await pressButton(page, 'Save');
}

async function addTrip(page) {
  await pressButton(page, 'Add a trip');
  await fillField(page, 'Coach number', '214');
  await pressButton(page, 'Departure time: Choose');
  await pressControl(page, 'radio', 'Hour 14');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
}

async function addOwnCounter(page) {
  await pressButton(page, 'Add a counter');
  await fillField(page, 'Counter name', 'Head office');
  await pressButton(page, 'Stop: Choose');
  await pressControl(page, 'radio', 'Dhaka');
  await pressButton(page, 'Save');
}

test('the checklist leads an admin from an empty company to a sold ticket', async ({ openApp }) => {
  const company = await createEmptyCompany();
  const page = await openApp();
  await submitSignIn(page, company.code, 'admin');

  await addStop(page, 'Add a stop', 'Dhaka');
  await addStop(page, 'Add a second stop', 'Sylhet');
  await addRoute(page);
  await addLayout(page);
  await setFare(page);
  await addTrip(page);
  await addOwnCounter(page);
  await pressButton(page, /^14:00 Sylhet/);
  await selectSeats(page, ['A1']);
  await pressButton(page, 'Continue');
  await fillPassenger(page);
  await pressButton(page, 'Sell · ৳500');

  await expect(getText(page, 'Sale complete')).toBeVisible();
});
