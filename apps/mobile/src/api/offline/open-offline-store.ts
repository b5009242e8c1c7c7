import type { OfflineStore } from '../../services/offline-cache';
import type { AppThunk, CoreState } from '../../state/core-state';

/** Includes the counter and the permissions, so that a user who loses access also loses the cached data. */
export function selectCacheOwnerKey({ session: { token, actor } }: CoreState): string | null {
  if (token === null || actor === null) return null;
  return [actor.user.id, actor.counter?.id, ...actor.user.permissions].join();
}

/** Resolves to null if nobody is signed in or the cache cannot be opened. The app then works without it. */
export function openOfflineStore(): AppThunk<Promise<OfflineStore | null>> {
  return async (_dispatch, getState, { offlineCache }) => {
    const ownerKey = selectCacheOwnerKey(getState());
    return ownerKey === null ? null : offlineCache.openStore(ownerKey).catch(() => null);
  };
}
