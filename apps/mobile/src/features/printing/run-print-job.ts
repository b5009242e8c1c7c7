import {
  IDEMPOTENCY_KEY_HEADER,
  type PaperWidthMm,
  type PrintFailureInput,
  type PrintFailureReason,
  printoutSchema,
} from '@bus/contract';
import { api } from '../../api/api';
import type { ApiError } from '../../api/api-error';
import { sendRequest } from '../../api/send-request';
import { type Printer, type PrinterConnection, PrinterError } from '../../services/printer-transport';
import type { AppThunk } from '../../state/core-state';
import type { PrinterSettings } from './printer-settings-slice';

export interface PrintRequest {
  /** The endpoint that renders the document. */
  path: string;
  body?: Record<string, unknown>;
  /** Set when the endpoint counts a print of this ticket. */
  ticketId?: string;
}

/** Every attempt of a job prints the same document, and the server counts it once. */
export interface PrintJob extends PrintRequest {
  id: string;
  bytesByPaperWidth: Map<PaperWidthMm, Uint8Array>;
}

export type PrintFailure =
  { reason: PrintFailureReason | 'no_printer' } | { reason: 'request_failed'; error: ApiError };

type PrintResult = { failure: PrintFailure } | { failure: null; isPaperLow: boolean };

let lastAttempt: Promise<unknown> = Promise.resolve();

function loadBytes(
  job: PrintJob,
  paperWidthMm: PaperWidthMm,
): AppThunk<Promise<{ bytes: Uint8Array } | { error: ApiError }>> {
  return async (dispatch) => {
    const loadedBytes = job.bytesByPaperWidth.get(paperWidthMm);
    if (loadedBytes !== undefined) return { bytes: loadedBytes };

    // Unlike a sale, a print whose response is lost is settled by sending the same key again.
    const headers = { [IDEMPOTENCY_KEY_HEADER]: `${job.id}-${paperWidthMm}` };
    const body = { ...job.body, paperWidthMm };
    const { data, error } = await dispatch(sendRequest({ method: 'post', path: job.path, body, headers }));
    if (error !== undefined) return { error };

    const { escposBase64 } = printoutSchema.parse(data);
    const bytes = Uint8Array.from(atob(escposBase64), (character) => character.charCodeAt(0));
    job.bytesByPaperWidth.set(paperWidthMm, bytes);
    return { bytes };
  };
}

async function requirePaper(connection: PrinterConnection): Promise<{ isPaperLow: boolean }> {
  const status = await connection.readPaperStatus();
  if (status === 'empty') throw new PrinterError('out_of_paper');
  return { isPaperLow: status === 'low' };
}

/** The server is asked last, so that a printer that is off or out of paper does not use up the original. */
function sendToPrinter(
  job: PrintJob,
  printer: Printer,
  paperWidthMm: PaperWidthMm,
): AppThunk<Promise<PrintResult>> {
  return async (dispatch, _getState, { printerTransport }) => {
    const connection = await printerTransport.openConnection(printer.address);
    try {
      await requirePaper(connection);
      const printout = await dispatch(loadBytes(job, paperWidthMm));
      if ('error' in printout) return { failure: { reason: 'request_failed', error: printout.error } };
      await connection.writeBytes(printout.bytes);
      // The roll can end in the middle of the document.
      return { failure: null, ...(await requirePaper(connection)) };
    } finally {
      await connection.close();
    }
  };
}

/** A report that does not reach the server is dropped. */
function reportFailure(job: PrintJob, printer: Printer, reason: PrintFailureReason): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const wasCounted = job.bytesByPaperWidth.size > 0;
    const ticketId = wasCounted ? job.ticketId : undefined;
    const body: PrintFailureInput = { reason, printerKind: printer.kind, ticketId };
    await dispatch(sendRequest({ method: 'post', path: 'v1/print-failures', body }));
    if (ticketId !== undefined) dispatch(api.util.invalidateTags(['Tickets']));
  };
}

/** Makes one attempt at `job`, after every earlier attempt of any job has ended. It never rejects. */
export function runPrintJob(
  job: PrintJob,
  { printer, paperWidthMm }: PrinterSettings,
): AppThunk<Promise<PrintResult>> {
  return async (dispatch) => {
    if (printer === null) return { failure: { reason: 'no_printer' } };

    const attempt = lastAttempt.then(() => dispatch(sendToPrinter(job, printer, paperWidthMm)));
    lastAttempt = attempt.catch(() => undefined);
    try {
      const result = await attempt;
      if (job.ticketId !== undefined) dispatch(api.util.invalidateTags(['Tickets']));
      return result;
    } catch (error) {
      const reason = error instanceof PrinterError ? error.reason : 'write_failed';
      void dispatch(reportFailure(job, printer, reason));
      return { failure: { reason } };
    }
  };
}
