import { z } from 'zod';
import {
  amountCentsSchema,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  searchPageQuerySchema,
} from './common';

export const MAX_ROUTE_STOP_COUNT = 100;
export const MAX_OFFSET_MINUTES = 14 * 24 * 60;
export const MAX_LAYOUT_ROW_COUNT = 30;
export const MAX_LAYOUT_COLUMN_COUNT = 7;

export const stopInputSchema = z.object({
  name: createTextSchema(1, 60),
  isBoardingPoint: z.boolean(),
  isDroppingPoint: z.boolean(),
});
export type StopInput = z.infer<typeof stopInputSchema>;

export const stopSchema = stopInputSchema.extend({ id: z.string(), name: z.string() });
export type Stop = z.infer<typeof stopSchema>;

export const stopListQuerySchema = searchPageQuerySchema.extend({
  pointType: z.enum(['boarding', 'dropping']).optional(),
});
export type StopListQuery = z.infer<typeof stopListQuerySchema>;

const routeStopInputSchema = z.object({
  stopId: idSchema,
  offsetMinutes: z.int().min(0).max(MAX_OFFSET_MINUTES),
});

export const routeInputSchema = z.object({
  name: createTextSchema(1, 60),
  stops: z
    .array(routeStopInputSchema)
    .min(2)
    .max(MAX_ROUTE_STOP_COUNT)
    .refine((stops) => hasUniqueValues(stops.map((stop) => stop.stopId)), 'stopId values must be unique')
    .refine((stops) => stops[0]?.offsetMinutes === 0, 'offsetMinutes of the first stop must be 0')
    .refine(
      (stops) => stops.every((stop, index) => stop.offsetMinutes >= (stops[index - 1]?.offsetMinutes ?? 0)),
      'offsetMinutes must not decrease',
    ),
});
export type RouteInput = z.infer<typeof routeInputSchema>;

export const newRouteInputSchema = routeInputSchema.extend({
  reverseFaresOfRouteId: idSchema.optional().describe("Copies that route's fares in the opposite direction."),
});
export type NewRouteInput = z.infer<typeof newRouteInputSchema>;

export const routeSchema = z.object({
  id: z.string(),
  name: z.string(),
  stops: z.array(z.object({ stopId: z.string(), name: z.string(), offsetMinutes: z.int() })),
  pricedSegmentCount: z.int().describe('How many segments have a fare for at least one coach layout.'),
});
export type Route = z.infer<typeof routeSchema>;

export const seatNumberSchema = createTextSchema(1, 6).toUpperCase();

const cellTypeSchema = z.enum(['seat', 'aisle', 'driver', 'blocked']);
const layoutCellSchema = z.object({ seatNumber: z.string().nullable(), type: cellTypeSchema });
export type LayoutCell = z.infer<typeof layoutCellSchema>;

/** Returns the numbers of the sellable seats, in row order. */
export function listSeatNumbers(cells: LayoutCell[]): string[] {
  return cells.flatMap((cell) => (cell.type === 'seat' && cell.seatNumber !== null ? [cell.seatNumber] : []));
}

const layoutCellInputSchema = z
  .object({ seatNumber: seatNumberSchema.nullable().default(null), type: cellTypeSchema })
  .refine((cell) => cell.type !== 'seat' || cell.seatNumber !== null, {
    path: ['seatNumber'],
    message: 'is required when type is seat',
  });

const coachLayoutFieldsSchema = z.object({
  name: createTextSchema(1, 60),
  rowCount: z.int().min(1).max(MAX_LAYOUT_ROW_COUNT),
  columnCount: z.int().min(1).max(MAX_LAYOUT_COLUMN_COUNT),
  cells: z
    .array(layoutCellInputSchema)
    .max(MAX_LAYOUT_ROW_COUNT * MAX_LAYOUT_COLUMN_COUNT)
    .refine((cells) => listSeatNumbers(cells).length > 0, 'must contain at least one seat')
    .refine(
      (cells) => hasUniqueValues(cells.flatMap((cell) => cell.seatNumber ?? [])),
      'seatNumber values must be unique',
    ),
});

export function hasCompleteGrid(layout: z.infer<typeof coachLayoutFieldsSchema>): boolean {
  return layout.cells.length === layout.rowCount * layout.columnCount;
}

export const coachLayoutChangesSchema = coachLayoutFieldsSchema.partial();

export const coachLayoutInputSchema = coachLayoutFieldsSchema.refine(hasCompleteGrid, {
  path: ['cells'],
  message: 'length must equal rowCount × columnCount',
});
export type CoachLayoutInput = z.infer<typeof coachLayoutInputSchema>;

export const coachLayoutSchema = z.object({
  id: z.string(),
  name: z.string(),
  rowCount: z.int(),
  columnCount: z.int(),
  seatCount: z.int(),
  cells: z.array(layoutCellSchema),
});
export type CoachLayout = z.infer<typeof coachLayoutSchema>;

export const fareInputSchema = z.object({
  routeId: idSchema,
  fromStopId: idSchema,
  toStopId: idSchema,
  amountCents: amountCentsSchema,
  layoutId: idSchema.nullish(),
});
export type FareInput = z.infer<typeof fareInputSchema>;

export const fareSchema = fareInputSchema.extend({ id: z.string(), layoutId: z.string().nullable() });
export type Fare = z.infer<typeof fareSchema>;

export const fareListQuerySchema = searchPageQuerySchema.extend({ routeId: idSchema.optional() });
export type FareListQuery = z.infer<typeof fareListQuerySchema>;

export const routeFaresQuerySchema = z.object({
  layoutId: idSchema.optional().describe("Adds this layout's fares to those that name no layout."),
  fromStopId: idSchema.optional().describe('Limits `fares`, but not `origins`, to one from stop.'),
});
export type RouteFaresQuery = z.infer<typeof routeFaresQuerySchema>;

export const routeFaresSchema = z.object({
  fares: z.array(fareSchema),
  origins: z.array(z.object({ fromStopId: z.string(), pricedSegmentCount: z.int() })),
});
export type RouteFares = z.infer<typeof routeFaresSchema>;

const segmentFareInputSchema = z.object({
  fromStopId: idSchema,
  toStopId: idSchema,
  layoutId: idSchema.nullable().default(null),
  amountCents: amountCentsSchema.nullable().describe('Null deletes the fare.'),
});
export type SegmentFareInput = z.infer<typeof segmentFareInputSchema>;

/** Identifies a fare within its route. */
export function getFareKey(fare: Omit<SegmentFareInput, 'amountCents'>): string {
  return [fare.fromStopId, fare.toStopId, fare.layoutId].join(':');
}

export const routeFaresInputSchema = z.object({
  fares: z
    .array(segmentFareInputSchema)
    .refine(
      (fares) => hasUniqueValues(fares.map(getFareKey)),
      'fromStopId, toStopId and layoutId must be unique together',
    ),
});

export const cancelRuleInputSchema = z.object({
  minHoursBeforeDeparture: z
    .int()
    .min(0)
    .max(366 * 24),
  feePercent: z.number().min(0).max(100).multipleOf(0.01),
});
export type CancelRuleInput = z.infer<typeof cancelRuleInputSchema>;

export const cancelRuleSchema = cancelRuleInputSchema.extend({ id: z.string() });
export type CancelRule = z.infer<typeof cancelRuleSchema>;
