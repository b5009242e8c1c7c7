import { Linking } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import {
  type Printer,
  type PrinterConnection,
  PrinterError,
  type PrinterTransport,
} from '../../services/printer-transport';
import { queryPaperStatus } from './paper-status';
import { applyTimeout, waitForDelay } from './timing';

// The library reports UUIDs in lower case.
const SERVICE_UUID = '18f0';
const STATUS_CHARACTERISTIC_UUID = '2af0';
const WRITE_CHARACTERISTIC_UUID = '2af1';

const STATE_POLL_INTERVAL_MS = 100;
const STATE_TIMEOUT_MS = 30_000;
const SCAN_DURATION_MS = 8000;
const OPERATION_TIMEOUT_MS = 8000;
const CHUNK_LENGTH = 100;

/** The state is unknown just after `start`, and while the system's permission prompt is open. */
async function waitForKnownState(): Promise<BleState> {
  for (let elapsedMs = 0; elapsedMs < STATE_TIMEOUT_MS; elapsedMs += STATE_POLL_INTERVAL_MS) {
    const state = await BleManager.checkState();
    if (state !== BleState.Unknown && state !== BleState.Resetting) return state;
    await waitForDelay(STATE_POLL_INTERVAL_MS);
  }
  return BleState.Unknown;
}

async function requireBluetooth(): Promise<void> {
  // The first `start` shows the permission prompt. A second one would replace the central manager.
  if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
  const state = await waitForKnownState();
  if (state === BleState.Unauthorized) throw new PrinterError('permission_denied');
  if (state !== BleState.On) throw new PrinterError('bluetooth_off');
}

/** Also cancels a pending connection attempt, which iOS never times out. */
async function disconnectPeripheral(address: string): Promise<void> {
  await BleManager.disconnect(address).catch(() => undefined);
}

async function findPrinters(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void> {
  await requireBluetooth();
  if (signal.aborted) return;
  const subscription = BleManager.onDiscoverPeripheral((peripheral) => {
    const name = peripheral.name ?? peripheral.advertising.localName;
    if (name) onFound({ kind: 'bluetooth', address: peripheral.id, name });
  });
  try {
    // A printer need not advertise its service, so the scan has no filter.
    await BleManager.scan();
    await waitForDelay(SCAN_DURATION_MS, signal);
  } finally {
    subscription.remove();
    await BleManager.stopScan();
  }
}

async function connectPeripheral(address: string): Promise<void> {
  await BleManager.connect(address);
  const { characteristics = [] } = await BleManager.retrieveServices(address);
  const hasCharacteristic = (uuid: string): boolean =>
    characteristics.some(
      ({ service, characteristic }) => service === SERVICE_UUID && characteristic === uuid,
    );

  if (!hasCharacteristic(WRITE_CHARACTERISTIC_UUID)) {
    throw new Error(`Peripheral (${address}) has no characteristic ${WRITE_CHARACTERISTIC_UUID}`);
  }
  if (hasCharacteristic(STATUS_CHARACTERISTIC_UUID)) {
    // Without notifications the paper status is unknown, which does not prevent printing.
    await BleManager.startNotification(address, SERVICE_UUID, STATUS_CHARACTERISTIC_UUID).catch(
      () => undefined,
    );
  }
}

function createConnection(address: string): PrinterConnection {
  const receivedBytes: number[] = [];
  const subscription = BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
    if (peripheral === address) receivedBytes.push(...value);
  });

  // The library can split a long write, but after a disconnect it prepends the unsent rest to the next one.
  function writeChunk(chunk: Uint8Array): Promise<void> {
    const write = BleManager.write(
      address,
      SERVICE_UUID,
      WRITE_CHARACTERISTIC_UUID,
      [...chunk],
      CHUNK_LENGTH,
    );
    return applyTimeout(write, OPERATION_TIMEOUT_MS);
  }

  return {
    readPaperStatus: () => queryPaperStatus(writeChunk, async () => receivedBytes.splice(0)),
    async writeBytes(bytes) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
        await writeChunk(bytes.subarray(offset, offset + CHUNK_LENGTH));
      }
    },
    close() {
      subscription.remove();
      return disconnectPeripheral(address);
    },
  };
}

async function openConnection(address: string): Promise<PrinterConnection> {
  await requireBluetooth();
  try {
    await applyTimeout(connectPeripheral(address), OPERATION_TIMEOUT_MS);
  } catch (cause) {
    await disconnectPeripheral(address);
    throw new PrinterError('not_found', { cause });
  }
  return createConnection(address);
}

/** iOS has no pairing call. A trial connection shows that the device is a printer. */
async function pairPrinter(address: string): Promise<boolean> {
  await requireBluetooth();
  const connection = await openConnection(address).catch(() => null);
  await connection?.close();
  return connection !== null;
}

/** iOS: Bluetooth Low Energy, with acknowledged writes as flow control. */
export const blePrinterTransport: PrinterTransport = {
  findPrinters,
  pairPrinter,
  openConnection,
  requestBluetooth: null,
  openSettings: () => Linking.openSettings(),
};
