import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import BluetoothClassic, { type BluetoothNativeDevice } from 'react-native-bluetooth-classic';
import {
  type Printer,
  type PrinterConnection,
  PrinterError,
  type PrinterTransport,
} from '../../services/printer-transport';
import { queryPaperStatus } from './paper-status';
import { applyTimeout, waitForDelay } from './timing';

const ANDROID_12_API_LEVEL = 31;
const DISCOVERY_TIMEOUT_MS = 15_000;
const PAIRING_TIMEOUT_MS = 60_000;
const CONNECT_TIMEOUT_MS = 12_000;
const SOCKET_TIMEOUT_MS = 10_000;
// Portable printers have small buffers and no flow control.
const CHUNK_LENGTH = 512;
const CHUNK_DELAY_MS = 20;
// Closing the socket discards the bytes that the Bluetooth stack has not sent yet.
const DRAIN_DELAY_MS = 1500;

// A terminal presents its built-in printer as a bonded device with one of these addresses.
const BUILT_IN_PRINTER_ADDRESSES = ['00:11:22:33:44:55', '66:11:22:33:44:55'];

function convertToPrinter({ address, name }: Pick<BluetoothNativeDevice, 'address' | 'name'>): Printer {
  return { kind: BUILT_IN_PRINTER_ADDRESSES.includes(address) ? 'terminal' : 'bluetooth', address, name };
}

function isAndroid12OrLater(): boolean {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL;
}

async function requirePermissions(permissions: Permission[]): Promise<void> {
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (permissions.some((permission) => results[permission] !== 'granted'))
    throw new PrinterError('permission_denied');
}

/** The library checks no permissions: a call without them throws a native SecurityException. */
async function requireBluetooth(): Promise<void> {
  if (isAndroid12OrLater()) {
    await requirePermissions(['android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_SCAN']);
  }
  if (!(await BluetoothClassic.isBluetoothEnabled())) throw new PrinterError('bluetooth_off');
}

/** Discovery slows down pairing and connecting. Cancelling it rejects when Bluetooth is off. */
async function stopDiscovery(): Promise<void> {
  await BluetoothClassic.cancelDiscovery().catch(() => undefined);
}

/** Disconnecting rejects when the link is already lost. */
async function disconnectDevice(address: string): Promise<void> {
  await applyTimeout(BluetoothClassic.disconnectFromDevice(address), SOCKET_TIMEOUT_MS).catch(
    () => undefined,
  );
}

async function findPrinters(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void> {
  await requireBluetooth();
  // Built-in printers report no usable device class, so every bonded device is offered.
  for (const device of await BluetoothClassic.getBondedDevices()) onFound(convertToPrinter(device));
  if (!isAndroid12OrLater()) await requirePermissions(['android.permission.ACCESS_FINE_LOCATION']);
  if (signal.aborted) return;

  const subscription = BluetoothClassic.onDeviceDiscovered(({ device }) => {
    // The library substitutes the address for a missing name.
    if (device.type !== 'LOW_ENERGY' && device.name !== device.address) onFound(convertToPrinter(device));
  });
  // startDiscovery never settles if the app is paused, and rejects if a discovery is already running.
  const timeout = waitForDelay(DISCOVERY_TIMEOUT_MS, signal);
  await Promise.race([BluetoothClassic.startDiscovery().catch(() => timeout), timeout]);
  subscription.remove();
  await stopDiscovery();
}

async function pairPrinter(address: string): Promise<boolean> {
  await requireBluetooth();
  // pairDevice never settles for a device that is already bonded.
  const bondedDevices = await BluetoothClassic.getBondedDevices();
  if (bondedDevices.some((device) => device.address === address)) return true;

  await stopDiscovery();
  const device = await applyTimeout(BluetoothClassic.pairDevice(address), PAIRING_TIMEOUT_MS).catch(
    () => null,
  );
  return device?.bonded === true;
}

function createConnection(address: string): PrinterConnection {
  let hasUnconfirmedBytes = false;

  async function writeChunk(chunk: Uint8Array): Promise<void> {
    const base64 = btoa(String.fromCharCode(...chunk));
    await applyTimeout(BluetoothClassic.writeToDevice(address, base64, 'base64'), SOCKET_TIMEOUT_MS);
  }

  async function takeReceivedBytes(): Promise<number[]> {
    const base64 = await applyTimeout(BluetoothClassic.readFromDevice(address), SOCKET_TIMEOUT_MS);
    // Android's Base64.DEFAULT adds line breaks.
    return Array.from(atob(base64.replace(/\s/g, '')), (character) => character.charCodeAt(0));
  }

  return {
    async readPaperStatus() {
      const status = await queryPaperStatus(writeChunk, takeReceivedBytes);
      // The stream is ordered, so a reply confirms every earlier byte.
      if (status !== 'unknown') hasUnconfirmedBytes = false;
      return status;
    },
    async writeBytes(bytes) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
        await writeChunk(bytes.subarray(offset, offset + CHUNK_LENGTH));
        await waitForDelay(CHUNK_DELAY_MS);
      }
      hasUnconfirmedBytes = true;
    },
    async close() {
      if (hasUnconfirmedBytes) await waitForDelay(DRAIN_DELAY_MS);
      await disconnectDevice(address);
    },
  };
}

async function openConnection(address: string): Promise<PrinterConnection> {
  await requireBluetooth();
  await stopDiscovery();
  const attempt = BluetoothClassic.connectToDevice(address, { connectionType: 'binary' });
  try {
    await applyTimeout(attempt, CONNECT_TIMEOUT_MS);
  } catch (cause) {
    // An attempt cannot be cancelled. If it succeeds after the timeout, its socket would occupy the printer.
    attempt.then(() => disconnectDevice(address)).catch(() => undefined);
    throw new PrinterError('not_found', { cause });
  }
  return createConnection(address);
}

/** Android: the Serial Port Profile of Bluetooth Classic. */
export const classicPrinterTransport: PrinterTransport = {
  findPrinters,
  pairPrinter,
  openConnection,
  async requestBluetooth() {
    // Rejects when the user declines.
    await BluetoothClassic.requestBluetoothEnabled().catch(() => undefined);
  },
  openSettings: () => Linking.openSettings(),
};
