import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { pressButton } from '@bus/test/mobile/actions';
import { scanCode } from '@bus/test/mobile/scanner';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '../../i18n/i18n';
import { ServicesContext } from '../../services/services';
import { ScannerSheet } from './scanner-sheet';

let nowMs;

beforeEach(() => {
  nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

async function renderScanner({ hasPermission = true, isPaused = false } = {}) {
  const device = createFakeDevice();
  device.qrScanner.setPermission(hasPermission);
  const props = {
    title: 'Scan a ticket',
    help: 'Point the camera at the code.',
    onScan: jest.fn(),
    onClose: jest.fn(),
    alternative: { label: 'Type the PNR', onPress: jest.fn() },
  };
  const wrapper = ({ children }) => (
    <ServicesContext value={device}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
  await render(<ScannerSheet {...props} isPaused={isPaused} />, { wrapper });
  return props;
}

test('a code that stays in view is reported once', async () => {
  const { onScan } = await renderScanner();

  for (nowMs = 0; nowMs <= 5000; nowMs += 1000) await scanCode('KXM7TPQ3');

  expect(onScan.mock.calls).toEqual([['KXM7TPQ3']]);
});

test('a code is reported again after two seconds out of view', async () => {
  const { onScan } = await renderScanner();
  await scanCode('KXM7TPQ3');

  nowMs += 2000;
  await scanCode('KXM7TPQ3');

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('two codes in view are each reported once', async () => {
  const { onScan } = await renderScanner();

  for (const code of ['KXM7TPQ3', 'ABCD3797', 'KXM7TPQ3', 'ABCD3797']) await scanCode(code);

  expect(onScan.mock.calls).toEqual([['KXM7TPQ3'], ['ABCD3797']]);
});

test('a code that appears during a pause is reported only after it', async () => {
  const props = await renderScanner({ isPaused: true });
  await scanCode('KXM7TPQ3');
  expect(props.onScan).not.toHaveBeenCalled();

  await screen.rerender(<ScannerSheet {...props} />);
  await scanCode('KXM7TPQ3');

  expect(props.onScan).toHaveBeenCalledTimes(1);
});

test('the torch button toggles the torch', async () => {
  await renderScanner();

  await pressButton('Turn the light on');

  expect(await screen.findByRole('button', { name: 'Turn the light off' })).toBeOnTheScreen();
});

test('a denied camera offers the alternative', async () => {
  const { alternative } = await renderScanner({ hasPermission: false });

  await pressButton('Type the PNR');

  expect(alternative.onPress).toHaveBeenCalledTimes(1);
});

test('the camera starts when the user returns from Settings with the permission', async () => {
  const { onScan } = await renderScanner({ hasPermission: false });
  await pressButton('Open Settings');

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => handleAppStateChange('active'));
  await scanCode('KXM7TPQ3');

  expect(onScan).toHaveBeenCalledWith('KXM7TPQ3');
});

test('Retry restarts a camera that failed', async () => {
  const { onScan } = await renderScanner();
  await pressButton('Fail camera');

  await pressButton('Retry');
  await scanCode('KXM7TPQ3');

  expect(onScan).toHaveBeenCalledWith('KXM7TPQ3');
});
