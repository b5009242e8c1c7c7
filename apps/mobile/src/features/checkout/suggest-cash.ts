const ROUND_MULTIPLES = [1.5, 2, 3, 4, 5];

/** Suggests the round amount that a passenger is likely to hand over: 2,000 for 1,800, and 1,000 for 680. */
export function suggestCashCents(totalCents: number): number {
  const magnitudeCents = Math.max(100, 10 ** Math.floor(Math.log10(totalCents)));
  const multiple = ROUND_MULTIPLES.find((candidate) => candidate * magnitudeCents > totalCents) ?? 10;
  return multiple * magnitudeCents;
}
