import { createValidationError } from '../../errors';

/** `field` is the request field that the validation error names. */
export function assertSeatsInLayout(field: string, seatNumbers: string[], layoutSeatNumbers: string[]): void {
  const unknownSeatNumbers = seatNumbers.filter((seatNumber) => !layoutSeatNumbers.includes(seatNumber));
  if (unknownSeatNumbers.length > 0) {
    throw createValidationError(field, `the coach layout has no seat ${unknownSeatNumbers.join(', ')}`);
  }
}
