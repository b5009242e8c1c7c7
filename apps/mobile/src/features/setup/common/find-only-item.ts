import type { Page } from '@bus/contract';

/** Returns the item of a paged list that has exactly one. */
export function findOnlyItem<Item>({ pages: [firstPage] }: { pages: Page<Item>[] }): Item | undefined {
  return firstPage?.items.length === 1 ? firstPage.items[0] : undefined;
}
