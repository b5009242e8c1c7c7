import { printerKindSchema, type PrintFailureReason } from '@bus/contract';
import { z } from 'zod';

export const printerSchema = z.object({ kind: printerKindSchema, address: z.string(), name: z.string() });
export type Printer = z.infer<typeof printerSchema>;

/** `unknown` means that the printer does not report its paper sensor. */
export type PaperStatus = 'present' | 'low' | 'empty' | 'unknown';

export class PrinterError extends Error {
  constructor(
    readonly reason: PrintFailureReason,
    options?: ErrorOptions,
  ) {
    super(`Printer operation failed: ${reason}`, options);
  }
}

/** Its methods reject when the link is lost or times out, except for `close`. */
export interface PrinterConnection {
  readPaperStatus(): Promise<PaperStatus>;
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * `findPrinters`, `pairPrinter` and `openConnection` request the permissions that they need, and reject with a
 * PrinterError when one is denied or Bluetooth is off.
 */
export interface PrinterTransport {
  /** Reports each printer at least once. Resolves when the search ends or `signal` aborts. */
  findPrinters(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
  /** Resolves to false if the device refuses or does not answer. */
  pairPrinter(address: string): Promise<boolean>;
  /** Rejects with the reason `not_found` if the printer does not answer. */
  openConnection(address: string): Promise<PrinterConnection>;
  /** Asks the user to turn Bluetooth on. Null where the system has no such prompt. */
  requestBluetooth: (() => Promise<void>) | null;
  /** Opens the system's settings for this app, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
