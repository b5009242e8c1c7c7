import { t } from 'i18next';

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const MIN_STEP_CENTS = 100;

/** Returns ascending, evenly spaced, round tick values that include 0 and cover `valuesCents`. */
export function calculateAxisTicks(valuesCents: number[]): number[] {
  const minCents = Math.min(0, ...valuesCents);
  const maxCents = Math.max(0, ...valuesCents);
  const minStepCents = Math.max(MIN_STEP_CENTS, (maxCents - minCents) / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const stepCents =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStepCents) ?? 10);

  const firstTickIndex = Math.floor(minCents / stepCents);
  const tickCount = Math.max(2, Math.ceil(maxCents / stepCents) - firstTickIndex + 1);
  return Array.from({ length: tickCount }, (_, index) => (firstTickIndex + index) * stepCents);
}

/** "500", "25k" or "1.5M". Hermes has no compact notation on iOS. */
export function formatAxisTick(amountCents: number): string {
  const sign = amountCents < 0 ? '−' : '';
  const amount = Math.abs(amountCents) / 100;
  if (amount >= 1_000_000) return sign + t('reports.millions', { value: amount / 1_000_000 });
  if (amount >= 1000) return sign + t('reports.thousands', { value: amount / 1000 });
  return sign + String(amount);
}
