const BASIS_POINTS_PER_UNIT = 10_000;
const smallestUnitCentsByCurrency = new Map<string, number>();

/** Returns 100 for a currency without a minor unit, such as JPY, and 1 otherwise. */
export function getSmallestUnitCents(currency: string): number {
  let unitCents = smallestUnitCentsByCurrency.get(currency);
  if (unitCents === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    unitCents = format.resolvedOptions().maximumFractionDigits === 0 ? 100 : 1;
    smallestUnitCentsByCurrency.set(currency, unitCents);
  }
  return unitCents;
}

/**
 * Returns `amountCents × rate`, rounded half up to the currency's smallest unit and at most `amountCents`.
 * `amountCents` is not negative, and `rate` is a fraction from 0 to 1 with at most 4 decimals.
 */
export function calculatePercentage(amountCents: number, rate: number, currency: string): number {
  const unitCents = getSmallestUnitCents(currency);
  const numerator = BigInt(amountCents) * BigInt(Math.round(rate * BASIS_POINTS_PER_UNIT));
  const denominator = BigInt(BASIS_POINTS_PER_UNIT * unitCents);
  const unitCount = Number((numerator + denominator / 2n) / denominator);
  return Math.min(unitCount * unitCents, amountCents);
}
