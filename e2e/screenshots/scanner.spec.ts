import { createTestCompany } from '@bus/test/factories/companies';
import { pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { denyCamera, scanCode } from '../support/scanner';
import { captureScreen } from '../support/screenshots';

test('scanner states', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).agent, url: '/find' });
  await pressButton(page, 'Scan a ticket');
  await captureScreen(page, 'scanner--default', { isMainScreen: true });
  await scanCode(page, 'not a ticket');
  await pressButton(page, 'Turn the light on');
  await captureScreen(page, 'scanner--torch-and-result');
  await pressButton(page, 'Fail camera');
  await captureScreen(page, 'scanner--unavailable');
  await pressButton(page, 'Retry');
  await denyCamera(page);
  await captureScreen(page, 'scanner--denied');
});
