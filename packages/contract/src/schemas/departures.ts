import { z } from 'zod';
import type { Permission } from '../permissions';
import { dateSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { genderSchema } from './tickets';
import { tripSchema, tripStatusSchema } from './trips';

/** Any one of these shows the departures of every stop. With only boarding.manage, a user sees their counter's. */
export const ALL_DEPARTURES_PERMISSIONS: Permission[] = [
  'manifests.view',
  'departures.manage',
  'costs.manage',
];
export const DEPARTURE_LIST_PERMISSIONS: Permission[] = ['boarding.manage', ...ALL_DEPARTURES_PERMISSIONS];

/** Any one of these extends boarding.manage from the counter's stop to every stop. */
export const ANY_STOP_BOARDING_PERMISSIONS: Permission[] = ['manifests.view', 'departures.manage'];

export const departureListQuerySchema = pageQuerySchema.extend({
  date: dateSchema,
  stopId: idSchema.optional().describe('Without it, each trip is listed at its first stop.'),
  status: z.enum(['all', 'open']).default('all').describe('`open` omits departed and cancelled trips.'),
});
export type DepartureListQuery = z.infer<typeof departureListQuerySchema>;

/** A trip as seen from one of its stops. `id` is the trip's. */
export const departureSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  routeName: z.string(),
  destinationName: z.string(),
  coachType: z.string(),
  coachNumber: z.string(),
  scheduledAt: timestampSchema,
  expectedAt: timestampSchema,
  delayMinutes: z.int(),
  status: tripStatusSchema,
  seatCount: z.int(),
  passengerCount: z.int().describe('Sold and booked seats on the leg that starts at the stop.'),
});
export type Departure = z.infer<typeof departureSchema>;

export const tripStopInputSchema = z.object({ stopId: idSchema });

const manifestPassengerSchema = z.object({
  ticketId: z.string(),
  pnr: z.string(),
  seatNumber: z.string(),
  name: z.string(),
  phone: z.string(),
  gender: genderSchema,
  boardingStopId: z.string(),
  droppingStopId: z.string(),
  droppingStopName: z.string(),
  status: z.enum(['booked', 'sold']),
  hasBoarded: z.boolean(),
});
export type ManifestPassenger = z.infer<typeof manifestPassengerSchema>;

export const manifestSchema = z.object({
  trip: tripSchema,
  passengers: z.array(manifestPassengerSchema).describe('Ordered by boarding stop, then by seat.'),
});
export type Manifest = z.infer<typeof manifestSchema>;
