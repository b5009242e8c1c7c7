import { IDEMPOTENCY_KEY_HEADER, type Ticket } from '@bus/contract';
import { useEffect, useEffectEvent } from 'react';
import { api } from '../../api/api';
import { sendRequest } from '../../api/send-request';
import { type AppThunk, useAppDispatch } from '../../state/core-state';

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

/** Releases `ticket` when the screen closes, if it is still a hold by then. */
export function useReleaseOnLeave(ticket: Ticket, isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const handleLeave = useEffectEvent(() => {
    if (isEnabled && ticket.allowedActions.includes('release'))
      void dispatch(releaseAbandonedHold(ticket.id));
  });
  useEffect(() => () => handleLeave(), []);
}
