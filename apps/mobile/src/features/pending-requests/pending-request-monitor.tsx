import { router, usePathname } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../api/api';
import { CHECK_INTERVAL_MS, checkDetachedRequest, removePendingRequest } from '../../api/pending-requests';
import {
  type CoreState,
  findPendingRequest,
  selectDetachedRequest,
  useAppDispatch,
} from '../../state/core-state';
import { type PendingRequest, requestStatusChanged } from '../../state/pending-requests-slice';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Sheet } from '../../ui/sheet';
import { useColors } from '../../ui/theme';

const OUTCOME_APPEARANCES = {
  completed: { icon: CircleCheck, tone: 'success' },
  aborted: { icon: CircleX, tone: 'danger' },
  unknown: { icon: CircleQuestionMark, tone: 'warning' },
} as const;

function CheckingSheet({ request: { key, kind } }: { request: PendingRequest }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const detachRequest = (): void => void dispatch(requestStatusChanged({ key, status: 'detached' }));
  return (
    <Sheet
      onClose={detachRequest}
      footer={<Button variant="tinted" label={t('pendingRequests.detach')} onPress={detachRequest} />}
    >
      <EmptyState
        icon={RefreshCw}
        title={t(`pendingRequests.${kind}.checking`)}
        message={t('pendingRequests.checkingMessage')}
        action={<ActivityIndicator color={colors.primary} />}
      />
    </Sheet>
  );
}

interface OutcomeSheetProps {
  request: PendingRequest;
  outcome: keyof typeof OUTCOME_APPEARANCES;
}

function OutcomeSheet({ request: { key, kind, ticketId }, outcome }: OutcomeSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  // The form that sent an aborted request still has its input, so the user stays on it.
  // A checkout keeps the path of its first hold after that hold is replaced.
  const isFormOpen = pathname.startsWith(`/tickets/${ticketId}`) || pathname.endsWith('/checkout');
  const shouldOpenTicket = ticketId !== undefined && !(outcome === 'aborted' && isFormOpen);

  function acknowledgeOutcome(): void {
    void dispatch(removePendingRequest(key));
    dispatch(api.util.invalidateTags(['Tickets', 'Trips', 'Money']));
    if (shouldOpenTicket) router.navigate(`/tickets/${ticketId}`);
  }

  return (
    <Sheet
      onClose={acknowledgeOutcome}
      footer={
        <Button
          label={t(shouldOpenTicket ? 'pendingRequests.openTicket' : 'common.done')}
          onPress={acknowledgeOutcome}
        />
      }
    >
      <EmptyState
        {...OUTCOME_APPEARANCES[outcome]}
        title={t(`pendingRequests.${kind}.${outcome}.title`)}
        message={t(`pendingRequests.${kind}.${outcome}.message`)}
      />
    </Sheet>
  );
}

/** Tells the user about a request whose response was lost, and resolves one that no screen waits for. */
export function PendingRequestMonitor(): ReactNode {
  const dispatch = useAppDispatch();
  const detachedRequest = useSelector(selectDetachedRequest);
  const request = useSelector((state: CoreState) =>
    findPendingRequest(state, ['checking', 'completed', 'aborted', 'unknown']),
  );

  useEffect(() => {
    if (detachedRequest === undefined) return;
    const checkRequest = (): void => void dispatch(checkDetachedRequest(detachedRequest));
    checkRequest();
    const timer = setInterval(checkRequest, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [detachedRequest, dispatch]);

  if (request === undefined || request.status === 'sending' || request.status === 'detached') return null;
  if (request.status === 'checking') return <CheckingSheet request={request} />;
  return <OutcomeSheet request={request} outcome={request.status} />;
}
