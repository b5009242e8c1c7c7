import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Services } from '../services/services';
import type { ConnectionState } from './connection-slice';
import type { PendingRequest } from './pending-requests-slice';
import type { ServerClockState } from './server-clock-slice';
import type { SessionState } from './session-slice';

/** The state that features share. A feature reads its own slice through that slice's selectors. */
export interface CoreState {
  session: SessionState;
  connection: ConnectionState;
  serverClock: ServerClockState;
  pendingRequests: PendingRequest[];
}

export type AppThunk<Result = void> = ThunkAction<Result, CoreState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<CoreState, Services, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** Finds the signed-in user's oldest pending request that has one of `statuses`. */
export function findPendingRequest(
  state: CoreState,
  statuses: PendingRequest['status'][],
): PendingRequest | undefined {
  const userId = state.session.actor?.user.id;
  return state.pendingRequests.find(
    (request) => request.userId === userId && statuses.includes(request.status),
  );
}

export function selectDetachedRequest(state: CoreState): PendingRequest | undefined {
  return findPendingRequest(state, ['detached']);
}
