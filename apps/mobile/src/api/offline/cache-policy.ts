import type { OfflineStore } from '../../services/offline-cache';

/** A response that the cache answered with. The server last confirmed it at `cachedAtMs`, by its own clock. */
export interface CachedData {
  cachedAtMs: number;
}

/** How the responses to one request are saved, and how it is answered without a connection. */
export interface CachePolicy {
  saveData?(store: OfflineStore, data: unknown, savedAtMs: number): Promise<void>;
  readData?(store: OfflineStore): Promise<CachedData | null>;
}
