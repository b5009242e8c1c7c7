import { actorSchema, SESSION_IDLE_TIMEOUT_MS } from '@bus/contract';
import { z } from 'zod';
import { type KeyValueStore, readJsonItem, writeJsonItem } from '../../services/key-value-store';
import type { AppThunk } from '../../state/core-state';
import { serverClockMeasured, serverClockSchema } from '../../state/server-clock-slice';
import { sessionEnded, sessionStarted } from '../../state/session-slice';

const TOKEN_KEY = 'session-token';
const PROFILE_KEY = 'session-profile';
const LAST_ACTIVITY_KEY = 'session-last-activity';
const COMPANY_CODE_KEY = 'last-company-code';

const profileSchema = z.object({ actor: actorSchema, serverClock: serverClockSchema });

export function isIdleTimeoutReached(lastActivityMs: number): boolean {
  return Date.now() - lastActivityMs >= SESSION_IDLE_TIMEOUT_MS;
}

export async function readLastActivityMs(store: KeyValueStore): Promise<number> {
  return (await readJsonItem(store, LAST_ACTIVITY_KEY, z.number())) ?? 0;
}

export function writeLastActivityMs(store: KeyValueStore, timeMs: number): Promise<void> {
  return writeJsonItem(store, LAST_ACTIVITY_KEY, timeMs);
}

/** The company code outlives the session, so that the next user of the device need not type it. */
export function readLastCompanyCode(store: KeyValueStore): Promise<string | null> {
  return readJsonItem(store, COMPANY_CODE_KEY, z.string());
}

export function storeSession(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { secureStore, keyValueStore }) => {
    const { session, serverClock } = getState();
    if (session.token === null || session.actor === null) return;
    await Promise.all([
      writeJsonItem(secureStore, TOKEN_KEY, session.token),
      writeJsonItem(keyValueStore, PROFILE_KEY, { actor: session.actor, serverClock }),
      writeJsonItem(keyValueStore, COMPANY_CODE_KEY, session.actor.company.code),
    ]);
  };
}

export function eraseStoredSession(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { secureStore, keyValueStore }) => {
    await Promise.all([secureStore.removeItem(TOKEN_KEY), keyValueStore.removeItem(PROFILE_KEY)]);
  };
}

/** Resumes the stored session without asking the server, so that the app also opens offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStore, keyValueStore }) => {
    const [token, profile, lastActivityMs] = await Promise.all([
      readJsonItem(secureStore, TOKEN_KEY, z.string()),
      readJsonItem(keyValueStore, PROFILE_KEY, profileSchema),
      readLastActivityMs(keyValueStore),
    ]);

    if (token === null || profile === null) {
      dispatch(sessionEnded(null));
    } else if (isIdleTimeoutReached(lastActivityMs)) {
      dispatch(sessionEnded('inactive'));
    } else {
      dispatch(serverClockMeasured(profile.serverClock));
      dispatch(sessionStarted({ ...profile.actor, token }));
    }
  };
}
