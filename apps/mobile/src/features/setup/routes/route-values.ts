import { MAX_OFFSET_MINUTES, type RouteInput, routeInputSchema } from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { validateWithSchema } from '../../../ui/form/validation';
import { getTotalMinutes, type RouteStop } from './route-stops';

export interface RouteValues {
  name: string;
  stops: RouteStop[];
}

export function suggestRouteName(stops: RouteStop[]): string {
  return stops.length < 2 ? '' : `${stops[0]?.name} – ${stops.at(-1)?.name}`;
}

export function convertToRouteInput({ name, stops }: RouteValues): RouteInput {
  return { name: name.trim() || suggestRouteName(stops), stops };
}

export function validateRoute(values: RouteValues): FormikErrors<RouteValues> {
  if (values.stops.length < 2) return { stops: t('network.routes.tooFewStops') };
  if (getTotalMinutes(values.stops) > MAX_OFFSET_MINUTES) return { stops: t('network.routes.tooLong') };
  return validateWithSchema(routeInputSchema, convertToRouteInput(values), { name: t('network.nameError') });
}
