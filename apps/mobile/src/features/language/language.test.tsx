import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { createFakeLocalization } from '@bus/dev-mobile/src/fake-localization';
import { runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createNotification, listPushes } from '@bus/test/factories/notifications';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { bn } from '../../i18n/locales/bn';
import { en } from '../../i18n/locales/en';

const BENGALI_DELAY_TITLE = 'ট্রিপে দেরি';

setUpScreenTests();

function createDeviceWithLanguages(languageCodes) {
  return { ...createFakeDevice(), localization: createFakeLocalization(languageCodes) };
}

async function chooseBengali() {
  await pressButton(/^Language/);
  await pressControl('radio', 'বাংলা');
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

test.each([
  [['bn', 'en'], bn.session.signIn],
  [['en', 'bn'], en.session.signIn],
  [['hi', 'bn'], bn.session.signIn],
  [['hi'], en.session.signIn],
])('a device with the languages %j starts on "%s"', async (languageCodes, expectedTitle) => {
  await renderApp({ device: createDeviceWithLanguages(languageCodes) });

  expect(await findHeading(expectedTitle)).toBeOnTheScreen();
});

describe('a language chosen on the sign-in screen', () => {
  test('applies without clearing the form', async () => {
    await renderApp();
    await fillField('Username', 'karim');

    await chooseBengali();

    expect(await screen.findByLabelText(bn.session.username)).toHaveDisplayValue('karim');
  });

  test('applies to the field errors on screen', async () => {
    await renderApp();
    await pressButton('Sign in');
    await screen.findByText(en.session.fieldErrors.username);

    await chooseBengali();

    expect(await screen.findByText(bn.session.fieldErrors.username)).toBeOnTheScreen();
  });

  test('overrides the language of the device after a restart', async () => {
    const device = await renderApp();
    await chooseBengali();
    await findHeading(bn.session.signIn);
    await screen.unmount();

    await renderApp({ device });

    expect(await findHeading(bn.session.signIn)).toBeOnTheScreen();
  });
});

describe('a language chosen in More', () => {
  test('applies to a tab that is already mounted', async () => {
    await renderApp({ client: (await createTestCompany()).agent });
    await pressControl('tab', 'More');

    await chooseBengali();
    await pressControl('tab', bn.navigation.home);

    expect(await screen.findByText(bn.dashboard.noDepartures)).toBeOnTheScreen();
  });

  test('persists after sign-out', async () => {
    await renderApp({ client: (await createTestCompany()).agent, url: '/more' });
    await chooseBengali();

    await pressButton(bn.session.signOut);
    await pressButton(bn.session.confirmSignOut);

    expect(await findHeading(bn.session.signIn)).toBeOnTheScreen();
  });

  test('applies to pushes', async () => {
    const company = await createTestCompany();
    const device = createFakeDevice();
    device.push.setStatus('granted');
    await renderApp({ client: company.agent, url: '/more', device });

    await chooseBengali();

    // Nothing on screen shows when the registration completes, so each attempt notifies again.
    await waitFor(async () => {
      await createNotification(company);
      await runJobs();
      const pushes = await listPushes(device.push.pushToken);
      expect(pushes.map((push) => push.title)).toContain(BENGALI_DELAY_TITLE);
    });
  });
});

describe('on a Bengali device', () => {
  test('the server renders the notifications in Bengali', async () => {
    const company = await createTestCompany();
    await createNotification(company);

    await renderApp({
      client: company.agent,
      url: '/notifications',
      device: createDeviceWithLanguages(['bn']),
    });

    expect(await screen.findByText(BENGALI_DELAY_TITLE)).toBeOnTheScreen();
  });

  test('the calendar shows a Bengali month with Latin digits', async () => {
    const company = await createTestCompany();
    await createTrip(company);
    await renderApp({ client: company.agent, url: '/sell', device: createDeviceWithLanguages(['bn']) });

    await pressButton(bn.common.chooseDate);

    expect(await screen.findByText('জানুয়ারি')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '28' })).toBeOnTheScreen();
  });
});
