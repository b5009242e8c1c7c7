import type { CancelRule } from '@bus/contract';

/** A range of hours before departure that has one fee. */
export interface TimeBand {
  /** Null for the last band when no rule covers it. */
  ruleId: string | null;
  minHours: number;
  /** Exclusive. Null for the first band, which has no upper limit. */
  maxHours: number | null;
  feePercent: number;
}

/** `rules` are ordered from the most hours to the fewest. The last band is unknown while `hasMoreRules` is true. */
export function buildTimeBands(rules: CancelRule[], hasMoreRules: boolean): TimeBand[] {
  const bands: TimeBand[] = rules.map((rule, index) => ({
    ruleId: rule.id,
    minHours: rule.minHoursBeforeDeparture,
    maxHours: rules[index - 1]?.minHoursBeforeDeparture ?? null,
    feePercent: rule.feePercent,
  }));
  const uncoveredHours = bands.at(-1)?.minHours ?? 0;
  if (uncoveredHours === 0 || hasMoreRules) return bands;
  return [...bands, { ruleId: null, minHours: 0, maxHours: uncoveredHours, feePercent: 100 }];
}
