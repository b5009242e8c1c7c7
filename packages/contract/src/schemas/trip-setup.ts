import { z } from 'zod';
import { addDays, countDaysBetween } from '../values/dates';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  searchPageQuerySchema,
  timestampInputSchema,
} from './common';
import { tripSchema } from './trips';

export const MAX_SERIES_TRIP_COUNT = 366;

export const coachNumberSchema = createTextSchema(1, 30);

const timeSchema = z.iso.time({ precision: -1 }).describe("`HH:mm` in the company's time zone.");

export const tripInputSchema = z.object({
  routeId: idSchema,
  layoutId: idSchema,
  departAt: timestampInputSchema,
  coachNumber: coachNumberSchema,
});
export type TripInput = z.infer<typeof tripInputSchema>;

export const tripChangesSchema = tripInputSchema
  .extend({ date: dateSchema, time: timeSchema })
  .partial()
  .refine((changes) => changes.departAt === undefined || (changes.date ?? changes.time) === undefined, {
    path: ['departAt'],
    message: 'must not be combined with date or time',
  });
export type TripChanges = z.infer<typeof tripChangesSchema>;

const tripScopeSchema = z.enum(['trip', 'restOfSeries']);
export type TripScope = z.infer<typeof tripScopeSchema>;

export const tripScopeQuerySchema = z.object({
  scope: tripScopeSchema.default('trip').describe('`restOfSeries` includes the later trips of the series.'),
});

interface SeriesCalendar {
  fromDate: string;
  toDate: string;
  weekdays: number[];
}

/** Returns the dates of a series. It stops at one more than `MAX_SERIES_TRIP_COUNT`. */
export function listSeriesDates({ fromDate, toDate, weekdays }: SeriesCalendar): string[] {
  const maxDateCount = MAX_SERIES_TRIP_COUNT + 1;
  const dayCount = Math.min(countDaysBetween(fromDate, toDate) + 1, 7 * maxDateCount);
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(fromDate, dayIndex))
    .filter((date) => weekdays.includes(new Date(date).getUTCDay()))
    .slice(0, maxDateCount);
}

export const tripSeriesInputSchema = tripInputSchema.omit({ departAt: true }).extend({
  fromDate: dateSchema,
  toDate: dateSchema,
  time: timeSchema,
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).describe('0 is Sunday.'),
});
export type TripSeriesInput = z.infer<typeof tripSeriesInputSchema>;

export const tripSeriesSchema = z.object({ id: z.string(), firstDate: dateSchema, tripCount: z.int() });
export type TripSeries = z.infer<typeof tripSeriesSchema>;

export const tripListQuerySchema = searchPageQuerySchema.extend({
  date: dateSchema.optional().describe('The business date at the first stop.'),
});
export type TripListQuery = z.infer<typeof tripListQuerySchema>;

export const scheduledTripSchema = tripSchema.omit({ stops: true, cancelReason: true }).extend({
  laterTripCount: z.int().describe('How many trips of the same series follow this one.'),
});
export type ScheduledTrip = z.infer<typeof scheduledTripSchema>;
