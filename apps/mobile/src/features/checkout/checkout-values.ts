import {
  type Gender,
  parseAmount,
  type PassengerInput,
  passengerInputSchema,
  type Ticket,
} from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { z } from 'zod';
import { getAmountError, validateWithSchema } from '../../ui/form/validation';

export interface PassengerValues {
  seatNumber: string;
  phone: string;
  name: string;
  gender: Gender | null;
  idNumber: string;
  isSameAsFirst: boolean;
}

export interface CheckoutValues {
  passengers: PassengerValues[];
  /** A suggested amount in cents, or the choice between the exact total and `otherCash`. */
  cashReceived: number | 'exact' | 'other';
  otherCash: string;
}

const passengerListSchema = z.object({ passengers: z.array(passengerInputSchema) });

export function createCheckoutValues(ticket: Ticket): CheckoutValues {
  return {
    passengers: ticket.seatNumbers.map((seatNumber, index) => ({
      seatNumber,
      phone: '',
      name: '',
      gender: null,
      idNumber: '',
      isSameAsFirst: index > 0,
    })),
    cashReceived: 'exact',
    otherCash: '',
  };
}

/** Fills in the passengers who are the same as the first. An ID number belongs to one person, so it is not copied. */
export function resolvePassengers(passengers: PassengerValues[]): PassengerValues[] {
  const [first] = passengers;
  return passengers.map((passenger) =>
    first && passenger.isSameAsFirst
      ? { ...passenger, phone: first.phone, name: first.name, gender: first.gender }
      : passenger,
  );
}

export function parsePassengers(values: CheckoutValues): PassengerInput[] {
  return passengerListSchema.parse({ passengers: resolvePassengers(values.passengers) }).passengers;
}

/** Returns null while the typed amount is not valid. The result is negative when the cash is short. */
export function calculateChangeCents(
  { cashReceived, otherCash }: CheckoutValues,
  totalCents: number,
): number | null {
  if (cashReceived === 'exact') return 0;
  if (cashReceived !== 'other') return cashReceived - totalCents;
  const amount = parseAmount(otherCash);
  return amount.status === 'valid' ? amount.amountCents - totalCents : null;
}

export function validateCheckout(values: CheckoutValues, totalCents: number): FormikErrors<CheckoutValues> {
  const errors = validateWithSchema<CheckoutValues>(
    passengerListSchema,
    { passengers: resolvePassengers(values.passengers) },
    t('checkout.fieldErrors', { returnObjects: true }),
  );
  const changeCents = calculateChangeCents(values, totalCents);
  if (changeCents === null) errors.otherCash = getAmountError(values.otherCash);
  else if (changeCents < 0) errors.otherCash = t('checkout.insufficientCash');
  return errors;
}
