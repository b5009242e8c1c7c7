import { TZDate } from '@date-fns/tz';
import type { ActorContext } from '../../../context';
import { createValidationError } from '../../../errors';

/**
 * Returns the instant at which clocks in the company's time zone show `time` on `date`, which must not have passed.
 * A time that daylight saving skips moves forward.
 */
export function resolveDepartureTime({ actor, clock }: ActorContext, date: string, time: string): Date {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    actor.company.timezone,
  );
  const departAt = new Date(zonedDate.getTime());
  if (departAt < clock.now()) throw createValidationError('time', `${date} ${time} must not be in the past`);
  return departAt;
}
