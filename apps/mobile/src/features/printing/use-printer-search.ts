import type { PrintFailureReason } from '@bus/contract';
import { useEffect, useState } from 'react';
import { type Printer, PrinterError } from '../../services/printer-transport';
import { useServices } from '../../services/services';

type SearchStatus = 'searching' | 'finished' | PrintFailureReason;

interface PrinterSearch {
  status: SearchStatus;
  printers: Printer[];
  restartSearch: () => void;
}

/** Searches from mount until the search ends or the component unmounts. */
export function usePrinterSearch(): PrinterSearch {
  const { printerTransport } = useServices();
  const [searchIndex, setSearchIndex] = useState(0);
  const [status, setStatus] = useState<SearchStatus>('searching');
  const [printers, setPrinters] = useState<Printer[]>([]);

  useEffect(() => {
    const controller = new AbortController();
    const printerByAddress = new Map<string, Printer>();
    const addPrinter = (printer: Printer): void => {
      printerByAddress.set(printer.address, printer);
      setPrinters([...printerByAddress.values()]);
    };
    const endSearch = (finalStatus: SearchStatus): void => {
      if (!controller.signal.aborted) setStatus(finalStatus);
    };

    printerTransport.findPrinters(addPrinter, controller.signal).then(
      () => endSearch('finished'),
      (error: unknown) => endSearch(error instanceof PrinterError ? error.reason : 'finished'),
    );
    return () => controller.abort();
  }, [printerTransport, searchIndex]);

  function restartSearch(): void {
    setPrinters([]);
    setStatus('searching');
    setSearchIndex((index) => index + 1);
  }

  return { status, printers, restartSearch };
}
