import { vi } from 'vitest';

/** Resolves to the first truthy result of `getResult`. The timeout only ends a test that would otherwise hang. */
export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { timeout: 40_000, interval: 20 });
}
