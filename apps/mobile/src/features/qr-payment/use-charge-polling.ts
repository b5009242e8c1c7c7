import { type Payment, SECOND_MS } from '@bus/contract';
import { useEffect } from 'react';
import { api } from '../../api/api';
import { usePolling } from '../../api/use-polling';
import { useAppDispatch } from '../../state/core-state';
import { useGetChargeStateQuery } from './charges-api';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Creates and polls a pending charge, and reloads its ticket whenever the gateway's state differs from `charge`. */
export function useChargePolling(charge: Payment): { hasGatewayTimedOut: boolean; error: unknown } {
  const dispatch = useAppDispatch();
  const {
    currentData: state,
    error,
    fulfilledTimeStamp,
  } = useGetChargeStateQuery(
    { paymentId: charge.id, isCreated: charge.reference !== null },
    usePolling(POLL_INTERVAL_MS),
  );

  const isOutdated =
    state !== undefined && (state.status !== charge.status || state.reference !== charge.reference);
  // Depending on fulfilledTimeStamp repeats a failed reload after the next poll.
  useEffect(() => {
    if (isOutdated) dispatch(api.util.invalidateTags(['Tickets', 'Trips', 'Money']));
  }, [dispatch, isOutdated, fulfilledTimeStamp]);

  return { hasGatewayTimedOut: state?.hasGatewayTimedOut ?? false, error };
}
