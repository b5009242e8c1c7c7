import { MAX_AMOUNT_CENTS, parseAmount, type Route, type SegmentFareInput } from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { getAmountError } from '../../../ui/form/validation';

export interface FareEdit extends Omit<SegmentFareInput, 'amountCents'> {
  /** The amount as typed. Empty text deletes the fare. */
  text: string;
}

/** The form holds only the fares that were typed, by `getFareKey`: a route can have 4,950 for each layout. */
export type FareEdits = Record<string, FareEdit>;

function parseFareCents(text: string): number | null {
  const amount = parseAmount(text);
  return amount.status === 'valid' ? amount.amountCents : null;
}

function getFareError(text: string): string | undefined {
  if (text.trim() === '') return undefined;
  return (parseFareCents(text) ?? 0) > MAX_AMOUNT_CENTS ? t('network.fares.tooLarge') : getAmountError(text);
}

export function validateFareEdits(edits: FareEdits): FormikErrors<FareEdits> {
  const errors: FormikErrors<FareEdits> = {};
  for (const [fareKey, { text }] of Object.entries(edits)) {
    const error = getFareError(text);
    if (error !== undefined) errors[fareKey] = { text: error };
  }
  return errors;
}

export function convertToFareInputs(edits: FareEdits): SegmentFareInput[] {
  return Object.values(edits).map(({ text, ...segment }) => ({
    ...segment,
    amountCents: parseFareCents(text),
  }));
}

/** "2 of 3 sub-routes priced" */
export function formatFareProgress({ stops, pricedSegmentCount }: Route): string {
  const segmentCount = (stops.length * (stops.length - 1)) / 2;
  return t('network.fares.progress', { pricedCount: pricedSegmentCount, count: segmentCount });
}
