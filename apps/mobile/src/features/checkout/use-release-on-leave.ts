import { IDEMPOTENCY_KEY_HEADER, type Ticket } from '@bus/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { api } from '../../api/api';
import { sendRequest } from '../../api/send-request';
import { type AppThunk, useAppDispatch } from '../../state/core-state';
import { hasPendingCharge } from '../tickets/pending-charge-notice';

/** The outcome is not tracked: if the request is lost, the hold expires by itself. */
function releaseAbandonedHold(ticketId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createRandomId }) => {
    const { session, pendingRequests } = getState();
    const isSaleUnresolved = pendingRequests.some((request) => request.ticketId === ticketId);
    if (session.token === null || isSaleUnresolved) return;

    const headers = { [IDEMPOTENCY_KEY_HEADER]: createRandomId() };
    await dispatch(sendRequest({ method: 'post', path: `v1/tickets/${ticketId}/release`, headers }));
    dispatch(api.util.invalidateTags(['Trips']));
  };
}

/**
 * Releases `ticket` when the screen closes, if it is still a hold without a pending charge.
 * Call `keepHold` before navigating after a successful request, because `ticket` may not have updated yet.
 */
export function useReleaseOnLeave(ticket: Ticket, isEnabled: boolean): { keepHold: () => void } {
  const dispatch = useAppDispatch();
  const isKept = useRef(false);
  const handleLeave = useEffectEvent(() => {
    const isAbandoned =
      !isKept.current && ticket.allowedActions.includes('release') && !hasPendingCharge(ticket);
    if (isEnabled && isAbandoned) void dispatch(releaseAbandonedHold(ticket.id));
  });
  useEffect(() => () => handleLeave(), []);

  function keepHold(): void {
    isKept.current = true;
  }
  return { keepHold };
}
