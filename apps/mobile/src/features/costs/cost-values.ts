import {
  COST_LIMIT_CENTS,
  type CostInput,
  costInputSchema,
  type CostType,
  type DepartureCost,
  formatAmount,
  formatMoney,
  parseAmount,
} from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { parseHundredths } from '../../ui/form/parse-hundredths';
import { getAmountError } from '../../ui/form/validation';

export interface CostValues {
  type: CostType;
  amount: string;
  note: string;
  paidByUserId: string | null;
  paidByUserName: string | null;
}

export function createCostValues(cost: DepartureCost | undefined, currency: string): CostValues {
  if (cost === undefined)
    return { type: 'fuel', amount: '', note: '', paidByUserId: null, paidByUserName: null };
  const { type, note, paidByUserId, paidByUserName } = cost;
  return { type, amount: formatAmount(cost.amountCents, currency), note, paidByUserId, paidByUserName };
}

export function validateCost(values: CostValues, currency: string): FormikErrors<CostValues> {
  const amount = parseAmount(values.amount);
  if (amount.status !== 'valid') return { amount: getAmountError(values.amount) };
  if (costInputSchema.shape.amountCents.safeParse(amount.amountCents).success) return {};
  return { amount: t('costs.amountRange', { limit: formatMoney(COST_LIMIT_CENTS, currency) }) };
}

/** Requires values that `validateCost` accepted. */
export function convertToCostInput({ type, amount, note, paidByUserId }: CostValues): CostInput {
  return { type, amountCents: parseHundredths(amount), note, paidByUserId };
}
