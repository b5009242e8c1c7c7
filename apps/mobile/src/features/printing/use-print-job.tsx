import { router, useIsFocused, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { showSuccessToast, showWarningToast } from '../../ui/toast';
import { PrintFailureSheet } from './print-failure-sheet';
import { describeFailure } from './printer-problem';
import { selectPrinterSettings } from './printer-settings-slice';
import { type PrintFailure, type PrintJob, type PrintRequest, runPrintJob } from './run-print-job';

type JobState =
  | { status: 'idle' | 'printing' }
  | { status: 'failed'; job: PrintJob; failure: PrintFailure }
  | { status: 'changingPrinter'; job: PrintJob };

interface PrintJobControls {
  startPrint: () => Promise<void>;
  isPrinting: boolean;
  /** Render it beside the control that calls `startPrint`. */
  failureSheet: ReactNode;
}

/** `statusLabel` tells the user, after a failure, what the failure did not affect. */
export function usePrintJob(request: PrintRequest, statusLabel?: string): PrintJobControls {
  const { t } = useTranslation();
  const { createRandomId, haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const settings = useSelector(selectPrinterSettings);
  const [state, setState] = useState<JobState>({ status: 'idle' });

  async function attemptJob(job: PrintJob): Promise<void> {
    setState({ status: 'printing' });
    const result = await dispatch(runPrintJob(job, settings));
    if (result.failure === null) {
      setState({ status: 'idle' });
      return result.isPaperLow
        ? showWarningToast(t('printing.paperLow'))
        : showSuccessToast(t('printing.printed'));
    }
    haptics.signalError();
    setState({ status: 'failed', job, failure: result.failure });
    // The user may have moved on to the next sale, where the failure sheet is not visible.
    if (!navigation.isFocused()) {
      showWarningToast(
        t('printing.notPrinted', { cause: describeFailure(result.failure, settings.printer).title }),
      );
    }
  }

  const resumeJob = useEffectEvent(() => {
    if (state.status !== 'changingPrinter') return;
    if (settings.printer === null) setState({ status: 'idle' });
    else void attemptJob(state.job);
  });
  useEffect(() => {
    if (isFocused) resumeJob();
  }, [isFocused]);

  function changePrinter(job: PrintJob): void {
    setState({ status: 'changingPrinter', job });
    router.push('/printer/search');
  }

  return {
    startPrint: () => attemptJob({ ...request, id: createRandomId(), bytesByPaperWidth: new Map() }),
    isPrinting: state.status === 'printing',
    failureSheet: state.status === 'failed' && isFocused && (
      <PrintFailureSheet
        failure={state.failure}
        printer={settings.printer}
        statusLabel={statusLabel}
        onRetry={() => void attemptJob(state.job)}
        onChangePrinter={() => changePrinter(state.job)}
        onClose={() => setState({ status: 'idle' })}
      />
    ),
  };
}
