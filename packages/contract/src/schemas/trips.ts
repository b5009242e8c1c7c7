import { z } from 'zod';
import { coachLayoutSchema } from './catalog';
import { dateSchema, idSchema, timestampSchema } from './common';

export const tripStatusSchema = z.enum(['scheduled', 'boarding', 'departed', 'cancelled']);
export type TripStatus = z.infer<typeof tripStatusSchema>;

export const tripStopSchema = z.object({
  stopId: z.string(),
  stopIndex: z.int(),
  name: z.string(),
  isBoardingPoint: z.boolean(),
  isDroppingPoint: z.boolean(),
  scheduledAt: timestampSchema,
  expectedAt: timestampSchema,
  delayMinutes: z.int(),
  status: z.enum(['scheduled', 'boarding', 'departed']),
  isMarkedDeparted: z
    .boolean()
    .describe('False for a stop that is departed only because its time has passed.'),
  canStartBoarding: z.boolean(),
});
export type TripStop = z.infer<typeof tripStopSchema>;

export const tripSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  routeName: z.string(),
  layoutId: z.string(),
  coachType: z.string(),
  coachNumber: z.string(),
  departAt: timestampSchema,
  status: tripStatusSchema,
  cancelReason: z.string().nullable(),
  stops: z.array(tripStopSchema),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripSearchQuerySchema = z
  .object({ originStopId: idSchema, destinationStopId: idSchema, date: dateSchema })
  .refine((query) => query.originStopId !== query.destinationStopId, {
    path: ['destinationStopId'],
    message: 'must differ from originStopId',
  });
export type TripSearchQuery = z.infer<typeof tripSearchQuerySchema>;

/** A trip on sale between two stops. `fromStopId` and `toStopId` are the cheapest segment that covers them. */
export const tripOfferSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  originStopId: z.string(),
  originName: z.string(),
  destinationStopId: z.string(),
  destinationName: z.string(),
  fromStopId: z.string(),
  toStopId: z.string(),
  departAt: timestampSchema,
  arriveAt: timestampSchema,
  delayMinutes: z.int(),
  isBoarding: z.boolean(),
  coachType: z.string(),
  coachNumber: z.string(),
  minFareCents: z.int(),
  seatCount: z.int(),
  freeSeatCount: z.int(),
});
export type TripOffer = z.infer<typeof tripOfferSchema>;

export const stopReferenceSchema = z.object({ id: z.string(), name: z.string() });
export type StopReference = z.infer<typeof stopReferenceSchema>;

export const searchOptionsSchema = z.object({
  hasTrips: z.boolean(),
  recentDestinations: z.array(stopReferenceSchema),
});
export type SearchOptions = z.infer<typeof searchOptionsSchema>;

export const segmentSchema = z.object({ fromStopId: z.string(), toStopId: z.string(), fareCents: z.int() });
export type Segment = z.infer<typeof segmentSchema>;

export const seatMapQuerySchema = z.object({ fromStopId: idSchema, toStopId: idSchema });
export type SeatMapQuery = z.infer<typeof seatMapQuerySchema>;

const seatStatusSchema = z.enum(['free', 'held', 'booked', 'sold', 'blocked']);
export type SeatStatus = z.infer<typeof seatStatusSchema>;

const seatSchema = z.object({
  seatNumber: z.string(),
  status: seatStatusSchema,
  wasCancelled: z.boolean(),
  ticketId: z.string().nullable(),
  isOwnHold: z.boolean(),
  blockReason: z.string().nullable(),
});
export type Seat = z.infer<typeof seatSchema>;

export const seatMapSchema = z.object({
  seatMapVersion: z.int(),
  fareCents: z.int().nullable().describe('Null when the segment has no fare and cannot be sold.'),
  trip: tripSchema,
  layout: coachLayoutSchema,
  seats: z.array(seatSchema),
});
export type SeatMap = z.infer<typeof seatMapSchema>;
