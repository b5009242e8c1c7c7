import { bookInputSchema, type Gender, type PassengerInput, type Ticket } from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { validateWithSchema } from '../../ui/form/validation';
import { INITIAL_PAYMENT_VALUES, type PaymentValues } from './payment-values';

export interface PassengerValues {
  seatNumber: string;
  phone: string;
  name: string;
  gender: Gender | null;
  idNumber: string;
  isSameAsFirst: boolean;
}

export interface CheckoutValues extends PaymentValues {
  passengers: PassengerValues[];
}

/** Starts from the passengers that a booking or an earlier QR attempt stored. */
export function createCheckoutValues(ticket: Ticket): CheckoutValues {
  const passengers = ticket.seatNumbers.map((seatNumber, index) => {
    const stored = ticket.passengers.find(
      (passenger) => passenger.seatNumber === seatNumber && !passenger.isCancelled,
    );
    return {
      seatNumber,
      phone: stored?.phone ?? '',
      name: stored?.name ?? '',
      gender: stored?.gender ?? null,
      idNumber: stored?.idNumber ?? '',
      isSameAsFirst: index > 0 && stored === undefined,
    };
  });
  return { ...INITIAL_PAYMENT_VALUES, passengers };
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
  return bookInputSchema.parse({ passengers: resolvePassengers(values.passengers) }).passengers;
}

export function validatePassengers(values: CheckoutValues): FormikErrors<CheckoutValues> {
  return validateWithSchema(
    bookInputSchema,
    { passengers: resolvePassengers(values.passengers) },
    t('checkout.fieldErrors', { returnObjects: true }),
  );
}
