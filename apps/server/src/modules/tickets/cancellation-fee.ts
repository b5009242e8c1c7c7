import type { CancelRuleInput, FeeBand } from '@bus/contract';

const UNMATCHED_RULE: CancelRuleInput = { minHoursBeforeDeparture: 0, feePercent: 100 };

/**
 * Converts `rules`, ordered from the largest `minHoursBeforeDeparture`, to bands that cover all time up to
 * departure. Exactly one band is current. Without rules there is no band, and no fee.
 */
export function listFeeBands(rules: CancelRuleInput[], minutesUntilDeparture: number): FeeBand[] {
  const lastRule = rules.at(-1);
  if (lastRule === undefined) return [];

  const allRules = lastRule.minHoursBeforeDeparture === 0 ? rules : [...rules, UNMATCHED_RULE];
  const currentRule = allRules.find((rule) => rule.minHoursBeforeDeparture * 60 <= minutesUntilDeparture);
  return allRules.map((rule, index) => ({
    minHours: rule.minHoursBeforeDeparture,
    maxHours: allRules[index - 1]?.minHoursBeforeDeparture ?? null,
    feePercent: rule.feePercent,
    isCurrent: rule === currentRule,
  }));
}
