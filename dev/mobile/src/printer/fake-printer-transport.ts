import {
  type PrinterConnection,
  PrinterError,
  type PrinterTransport,
} from '@bus/mobile/src/services/printer-transport';
import { FAKE_BLUETOOTH_PRINTER, FAKE_BUILT_IN_PRINTER } from './fake-printers';

const NO_FAULTS = {
  isSwitchedOff: false,
  isOutOfPaper: false,
  isPaperLow: false,
  isWriteFailing: false,
  /** Searching, pairing and connecting wait until this is false again. */
  isStalled: false,
  isBluetoothOff: false,
  isPermissionDenied: false,
};
export type PrinterFaults = typeof NO_FAULTS;

export interface PrinterWrite {
  bytes: Uint8Array;
  isComplete: boolean;
}

interface FakePrinterState {
  faults: PrinterFaults;
  /** Oldest first. */
  writes: PrinterWrite[];
}

export interface FakePrinterTransport extends PrinterTransport {
  setFaults: (faults: Partial<PrinterFaults>) => void;
  getState: () => FakePrinterState;
  subscribe: (listener: () => void) => () => void;
}

/** The two printers that it offers share their faults and their paper. */
export function createFakePrinterTransport(): FakePrinterTransport {
  const listeners = new Set<() => void>();
  let state: FakePrinterState = { faults: NO_FAULTS, writes: [] };

  function updateState(changes: Partial<FakePrinterState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function addListener(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setFaults(faults: Partial<PrinterFaults>): void {
    updateState({ faults: { ...state.faults, ...faults } });
  }

  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = addListener(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function requireBluetooth(): Promise<void> {
    while (state.faults.isStalled) await waitForStateChange();
    if (state.faults.isPermissionDenied) throw new PrinterError('permission_denied');
    if (state.faults.isBluetoothOff) throw new PrinterError('bluetooth_off');
  }

  const connection: PrinterConnection = {
    async readPaperStatus() {
      if (state.faults.isOutOfPaper) return 'empty';
      return state.faults.isPaperLow ? 'low' : 'present';
    },
    async writeBytes(bytes) {
      const isComplete = !state.faults.isWriteFailing && !state.faults.isSwitchedOff;
      updateState({ writes: [...state.writes, { bytes, isComplete }] });
      if (!isComplete) throw new Error('The connection was lost during writeBytes');
    },
    close: async () => undefined,
  };

  return {
    setFaults,
    subscribe: addListener,
    getState: () => state,
    async findPrinters(onFound) {
      await requireBluetooth();
      if (state.faults.isSwitchedOff) return;
      onFound(FAKE_BUILT_IN_PRINTER);
      onFound(FAKE_BLUETOOTH_PRINTER);
    },
    async pairPrinter() {
      await requireBluetooth();
      return !state.faults.isSwitchedOff;
    },
    async openConnection() {
      await requireBluetooth();
      if (state.faults.isSwitchedOff) throw new PrinterError('not_found');
      return connection;
    },
    requestBluetooth: async () => setFaults({ isBluetoothOff: false }),
    openSettings: async () => setFaults({ isPermissionDenied: false }),
  };
}
