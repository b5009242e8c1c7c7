import { runWithTimers } from '@bus/test/mobile/timers';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { NativeModules } from 'react-native';

const ADDRESS = '6f1c0b52-3a77-4c1e-9d0a-52c1f3a47a21';
const CHARACTERISTICS = ['2af0', '2af1'].map((characteristic) => ({ service: '18f0', characteristic }));

// The library's JavaScript runs unchanged. It reads its native module at import.
const nativeModule = {};
NativeModules.BleManager = nativeModule;
const { blePrinterTransport: transport } = jest.requireActual('./ble-printer-transport');

/** A native method reports `results` through the callback that is its last parameter. */
function createNativeMethod(...results) {
  return jest.fn((...parameters) => parameters.at(-1)(...results));
}

function emitEvent(eventName, event) {
  for (const [listener] of nativeModule[eventName].mock.calls) listener(event);
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeModule, {
    isStarted: createNativeMethod(null, true),
    start: createNativeMethod(),
    checkState: createNativeMethod('on'),
    scan: createNativeMethod(),
    stopScan: createNativeMethod(),
    connect: createNativeMethod(null),
    disconnect: createNativeMethod(),
    retrieveServices: createNativeMethod(null, { characteristics: CHARACTERISTICS }),
    startNotification: createNativeMethod(),
    write: createNativeMethod(),
    onDiscoverPeripheral: jest.fn(() => ({ remove: jest.fn() })),
    onDidUpdateValueForCharacteristic: jest.fn(() => ({ remove: jest.fn() })),
  });
});

afterEach(() => void jest.useRealTimers());

test('the first connection starts the manager and waits until its state is known', async () => {
  nativeModule.isStarted = createNativeMethod(null, false);
  nativeModule.checkState.mockImplementationOnce((callback) => callback('unknown'));

  await runWithTimers(transport.openConnection(ADDRESS));

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test.each([
  ['unauthorized', 'permission_denied'],
  ['off', 'bluetooth_off'],
])('the state %s rejects with %s', async (state, reason) => {
  nativeModule.checkState = createNativeMethod(state);

  await expect(transport.openConnection(ADDRESS)).rejects.toMatchObject({ reason });
});

test('a scan reports named peripherals only', async () => {
  nativeModule.scan.mockImplementation((_options, callback) => {
    callback();
    emitEvent('onDiscoverPeripheral', { id: ADDRESS, advertising: { localName: 'RPP02N' } });
    emitEvent('onDiscoverPeripheral', { id: 'unnamed', advertising: {} });
  });
  const printers = [];

  await runWithTimers(
    transport.findPrinters((printer) => printers.push(printer), new AbortController().signal),
  );

  expect(printers).toEqual([{ kind: 'bluetooth', address: ADDRESS, name: 'RPP02N' }]);
});

test('an aborted search stops the scan without waiting for its timer', async () => {
  const controller = new AbortController();
  const search = transport.findPrinters(jest.fn(), controller.signal);
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();
  await search;

  expect(nativeModule.stopScan).toHaveBeenCalled();
});

test('a pending connection attempt is cancelled and rejects with not_found', async () => {
  nativeModule.connect = jest.fn();

  await expect(runWithTimers(transport.openConnection(ADDRESS))).rejects.toMatchObject({
    reason: 'not_found',
  });

  expect(nativeModule.disconnect).toHaveBeenCalled();
});

test('a device without the printer service cannot be paired', async () => {
  nativeModule.retrieveServices = createNativeMethod(null, { characteristics: [] });

  expect(await transport.pairPrinter(ADDRESS)).toBe(false);
});

test('bytes are written unchanged in chunks of 100', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const connection = await transport.openConnection(ADDRESS);

  await connection.writeBytes(bytes);

  const chunks = nativeModule.write.mock.calls.map(([, , , chunk]) => chunk);
  expect(chunks.map((chunk) => chunk.length)).toEqual([100, 100, 56]);
  expect(chunks.flat()).toEqual([...bytes]);
});

test('a disconnect fails the write', async () => {
  nativeModule.write = createNativeMethod('Peripheral did disconnect');
  const connection = await transport.openConnection(ADDRESS);

  await expect(connection.writeBytes(Uint8Array.of(1))).rejects.toBe('Peripheral did disconnect');
});

test('the paper status is read from a notification', async () => {
  nativeModule.write.mockImplementation((...parameters) => {
    parameters.at(-1)();
    emitEvent('onDidUpdateValueForCharacteristic', { peripheral: ADDRESS, value: [0x72] });
  });
  const connection = await transport.openConnection(ADDRESS);

  expect(await runWithTimers(connection.readPaperStatus())).toBe('empty');
});
