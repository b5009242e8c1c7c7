import { SESSION_IDLE_TIMEOUT_MS } from '@bus/contract';
import type { Dependencies } from '../../context';

/** Selects the sessions that can still authenticate a request, without extending them. */
export function selectActiveSessions({ db, clock }: Dependencies) {
  return db
    .selectFrom('session')
    .innerJoin('appUser', 'appUser.id', 'session.userId')
    .where('session.lastUsedAt', '>', new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS))
    .where('appUser.isActive', '=', true);
}
