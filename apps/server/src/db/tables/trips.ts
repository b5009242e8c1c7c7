import type { SeatStatus } from '@bus/contract';
import type { Generated } from 'kysely';
import type { ArchivableTable } from './identity';

export interface TripTables {
  trip: ArchivableTable & {
    routeId: string;
    layoutId: string;
    seriesId: string | null;
    departAt: Date;
    departureDate: string;
    coachNumber: string;
    seatMapVersion: Generated<number>;
    cancelledAt: Date | null;
    cancelReason: string | null;
  };
  tripStop: {
    tripId: string;
    stopIndex: number;
    stopId: string;
    scheduledAt: Date;
    /** The business date of `scheduledAt`. */
    scheduledDate: string;
    /** `scheduledAt` plus the delay. */
    expectedAt: Date;
    boardingStartedAt: Date | null;
    /** Marking a stop departed also sets this on every earlier stop, so one row decides `hasDeparted`. */
    departedAt: Date | null;
  };
  seatInventory: {
    tripId: string;
    seatNumber: string;
    /** The leg from stop `legIndex` to stop `legIndex + 1`. */
    legIndex: number;
    status: SeatStatus;
    ticketId: string | null;
    expiresAt: Date | null;
    /** The trip's `seatMapVersion` when the row was last claimed. */
    version: number;
    wasCancelled: Generated<boolean>;
    blockReason: string | null;
  };
}
