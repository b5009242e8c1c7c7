import { v7 as createUuidV7 } from 'uuid';

/** Ids sort by creation time, which keeps index inserts local. */
export function createId(): string {
  return createUuidV7();
}
