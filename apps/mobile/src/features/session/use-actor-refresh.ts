import { MINUTE_MS } from '@bus/contract';
import { useEffect } from 'react';
import { usePolling } from '../../api/use-polling';
import { useAppDispatch } from '../../state/core-state';
import { actorRefreshed } from '../../state/session-slice';
import { useGetActorQuery } from './session-api';

/** Keeps the user's role, counter and company current, since an admin can change them during a session. */
export function useActorRefresh(): void {
  const dispatch = useAppDispatch();
  const { currentData: actor } = useGetActorQuery(undefined, usePolling(MINUTE_MS));
  useEffect(() => {
    if (actor !== undefined) dispatch(actorRefreshed(actor));
  }, [actor, dispatch]);
}
