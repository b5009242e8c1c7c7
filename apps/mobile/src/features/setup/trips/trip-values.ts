import {
  getTimestampDate,
  getTimestampTime,
  listSeriesDates,
  MAX_SERIES_TRIP_COUNT,
  type ScheduledTrip,
  type TripChanges,
  tripChangesSchema,
  type TripScope,
  type TripSeriesInput,
} from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { validateWithSchema } from '../../../ui/form/validation';

/** The fields that creating and editing a trip share. An id or a time is empty until it is chosen. */
export interface TripValues {
  routeId: string;
  routeName?: string;
  layoutId: string;
  coachType?: string;
  coachNumber: string;
  date: string;
  time: string;
}

export interface NewTripValues extends TripValues {
  isRepeating: boolean;
  weekdays: number[];
  toDate: string;
}

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function validateTrip(values: TripValues): FormikErrors<TripValues> {
  return validateWithSchema(tripChangesSchema, values, {
    routeId: t('network.trips.routeError'),
    layoutId: t('network.trips.layoutError'),
    coachNumber: t('network.trips.coachNumberError'),
    time: t('network.trips.timeError'),
  });
}

/** A trip that does not repeat is a series of one day. */
export function convertToSeriesInput(values: NewTripValues): TripSeriesInput {
  const { routeId, layoutId, coachNumber, date, time, isRepeating } = values;
  return {
    routeId,
    layoutId,
    coachNumber,
    time,
    fromDate: date,
    toDate: isRepeating ? values.toDate : date,
    weekdays: isRepeating ? values.weekdays : ALL_WEEKDAYS,
  };
}

export function countNewTrips(values: NewTripValues): number {
  return listSeriesDates(convertToSeriesInput(values)).length;
}

export function validateNewTrip(values: NewTripValues): FormikErrors<NewTripValues> {
  const errors: FormikErrors<NewTripValues> = validateTrip(values);
  const tripCount = countNewTrips(values);
  if (tripCount === 0) errors.toDate = t('network.trips.seriesEmpty');
  if (tripCount > MAX_SERIES_TRIP_COUNT) {
    errors.toDate = t('network.trips.seriesTooLong', { maxCount: MAX_SERIES_TRIP_COUNT });
  }
  return errors;
}

export function convertToTripValues({ departAt, ...trip }: ScheduledTrip): TripValues {
  return { ...trip, date: getTimestampDate(departAt), time: getTimestampTime(departAt) };
}

/** Returns only the edited fields, so that later trips of a series keep their own values of the others. */
export function getTripChanges(oldValues: TripValues, values: TripValues, scope: TripScope): TripChanges {
  const changes: TripChanges = {};
  for (const field of ['routeId', 'layoutId', 'coachNumber', 'time'] as const) {
    if (values[field] !== oldValues[field]) changes[field] = values[field];
  }
  if (scope === 'trip' && values.date !== oldValues.date) changes.date = values.date;
  return changes;
}
