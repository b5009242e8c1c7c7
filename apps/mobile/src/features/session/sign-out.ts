import { sendRequest } from '../../api/send-request';
import type { AppThunk } from '../../state/core-state';
import { sessionEnded, type SignOutReason } from '../../state/session-slice';

/** Ends the session on the device at once. If the server is unreachable, its copy expires by itself. */
export function signOut(reason: SignOutReason): AppThunk {
  return (dispatch) => {
    void dispatch(sendRequest({ method: 'delete', path: 'v1/sessions/current' }));
    dispatch(sessionEnded(reason));
  };
}
