import { runWithTimers } from '@bus/test/mobile/timers';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const ADDRESS = 'DC:0D:30:4F:7A:21';
const DEVICE = { address: ADDRESS, name: 'RPP02N', type: 'CLASSIC' };
const BUILT_IN_DEVICE = { address: '00:11:22:33:44:55', name: 'InnerPrinter', bonded: true };

// The library's JavaScript runs unchanged. It reads its native module at import.
const nativeModule = {};
NativeModules.RNBluetoothClassic = nativeModule;
const { classicPrinterTransport: transport } = jest.requireActual('./classic-printer-transport');

const createPendingPromise = () => new Promise(() => undefined);

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setPermissionResult(result) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) => Object.fromEntries(permissions.map((name) => [name, result])));
}

function setStatusReply(reply) {
  nativeModule.writeToDevice.mockImplementationOnce(async () => {
    nativeModule.readFromDevice.mockResolvedValueOnce(`${Buffer.from(reply).toString('base64')}\n`);
  });
}

async function listPrinters(printers = []) {
  await runWithTimers(
    transport.findPrinters((printer) => printers.push(printer), new AbortController().signal),
  );
  return printers;
}

beforeEach(() => {
  jest.useFakeTimers();
  setApiLevel(34);
  setPermissionResult('granted');
  Object.assign(nativeModule, {
    addListener: jest.fn(),
    removeListener: jest.fn(),
    isBluetoothEnabled: jest.fn(async () => true),
    getBondedDevices: jest.fn(async () => [BUILT_IN_DEVICE]),
    startDiscovery: jest.fn(async () => []),
    cancelDiscovery: jest.fn(async () => true),
    pairDevice: jest.fn(createPendingPromise),
    connectToDevice: jest.fn(async () => DEVICE),
    disconnectFromDevice: jest.fn(async () => true),
    writeToDevice: jest.fn(async () => true),
    readFromDevice: jest.fn(async () => ''),
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("a terminal's built-in printer is recognized by its address", async () => {
  expect(await listPrinters()).toMatchObject([{ kind: 'terminal', address: BUILT_IN_DEVICE.address }]);
});

test('discovery reports named Bluetooth Classic devices only', async () => {
  const devices = [DEVICE, { address: 'A', name: 'A' }, { address: 'B', name: 'Watch', type: 'LOW_ENERGY' }];
  nativeModule.startDiscovery.mockImplementation(async () => {
    for (const device of devices) DeviceEventEmitter.emit('DEVICE_DISCOVERED', { device });
    return devices;
  });

  expect((await listPrinters()).map((printer) => printer.name)).toEqual(['InnerPrinter', 'RPP02N']);
});

test('a discovery that never settles is cancelled', async () => {
  nativeModule.startDiscovery.mockImplementation(createPendingPromise);

  await listPrinters();

  expect(nativeModule.cancelDiscovery).toHaveBeenCalled();
});

test('before Android 12, bonded printers are listed even if location is denied', async () => {
  setApiLevel(30);
  setPermissionResult('denied');
  const printers = [];

  await expect(listPrinters(printers)).rejects.toMatchObject({ reason: 'permission_denied' });

  expect(printers).toHaveLength(1);
});

test('before Android 12, connecting needs no runtime permission', async () => {
  setApiLevel(30);

  await transport.openConnection(ADDRESS);

  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test('a denied Bluetooth permission rejects with permission_denied', async () => {
  setPermissionResult('never_ask_again');

  await expect(transport.openConnection(ADDRESS)).rejects.toMatchObject({ reason: 'permission_denied' });
});

test('disabled Bluetooth rejects with bluetooth_off', async () => {
  nativeModule.isBluetoothEnabled.mockResolvedValue(false);

  await expect(transport.openConnection(ADDRESS)).rejects.toMatchObject({ reason: 'bluetooth_off' });
});

test('a bonded device is not paired again', async () => {
  expect(await transport.pairPrinter(BUILT_IN_DEVICE.address)).toBe(true);
});

test('a pairing that resolves without a bond has failed', async () => {
  nativeModule.pairDevice.mockResolvedValue({ ...DEVICE, bonded: false });

  expect(await transport.pairPrinter(ADDRESS)).toBe(false);
});

test('a connection attempt times out with not_found', async () => {
  nativeModule.connectToDevice.mockImplementation(createPendingPromise);

  await expect(runWithTimers(transport.openConnection(ADDRESS))).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test('a connection that succeeds after its timeout is closed', async () => {
  nativeModule.connectToDevice.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 20_000, DEVICE)));

  await runWithTimers(transport.openConnection(ADDRESS).catch(() => undefined));

  expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});

test('bytes are written unchanged in chunks of 512', async () => {
  const bytes = Uint8Array.from({ length: 1100 }, (_, index) => index % 256);
  const connection = await transport.openConnection(ADDRESS);

  await runWithTimers(connection.writeBytes(bytes));

  const chunks = nativeModule.writeToDevice.mock.calls.map(([, base64]) => [
    ...Buffer.from(base64, 'base64'),
  ]);
  expect(chunks.map((chunk) => chunk.length)).toEqual([512, 512, 76]);
  expect(chunks.flat()).toEqual([...bytes]);
});

test('a blocked write times out', async () => {
  nativeModule.writeToDevice.mockImplementation(createPendingPromise);
  const connection = await transport.openConnection(ADDRESS);

  await expect(runWithTimers(connection.writeBytes(Uint8Array.of(1)))).rejects.toThrow('timeoutMs');
});

test.each([
  [[0x12], 'present'],
  [[0x1e], 'low'],
  [[0x7e], 'empty'],
  [[0x11, 0x72], 'empty'],
  [[], 'unknown'],
])('the status reply %j means that paper is %s', async (reply, expectedStatus) => {
  setStatusReply(reply);
  const connection = await transport.openConnection(ADDRESS);

  expect(await runWithTimers(connection.readPaperStatus())).toBe(expectedStatus);
});

test('closing a lost connection does not reject', async () => {
  nativeModule.disconnectFromDevice.mockRejectedValue(new Error('Not connected'));
  const connection = await transport.openConnection(ADDRESS);

  await expect(connection.close()).resolves.toBeUndefined();
});
