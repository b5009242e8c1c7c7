import type { Gender, TicketEvent, TicketEventType, TicketStatus } from '@bus/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface TicketTable {
  id: string;
  companyId: string;
  pnr: string;
  status: TicketStatus;
  tripId: string;
  fromStopId: string;
  toStopId: string;
  boardingStopId: string;
  droppingStopId: string;
  /** The number of legs between `fromStopId` and `toStopId`. */
  legCount: number;
  /** The scheduled business date at the boarding stop. */
  journeyDate: string;
  /** A partial cancellation removes its seats. Cancelling the last seats leaves them here. */
  seatNumbers: string[];
  seatFareCents: number;
  /** Fixed at the sale: a refund does not reduce it. */
  totalFareCents: number;
  /** The owner of the hold, and from the sale onward the seller. */
  agentId: string;
  counterId: string;
  /** The seller's rate at the sale. */
  commissionRate: number | null;
  /** Set only while the ticket is held or booked. */
  expiresAt: Date | null;
  printCount: Generated<number>;
  replacedByTicketId: string | null;
  /** The tickets that this one replaces, oldest first. Only cancelled trips lead to more than one. */
  replacedTicketIds: Generated<string[]>;
  createdAt: Date;
  soldAt: Date | null;
}

export interface TicketTables {
  ticket: TicketTable;
  passenger: {
    ticketId: string;
    passengerIndex: number;
    companyId: string;
    seatNumber: string;
    name: string;
    phone: string;
    phoneSuffix: GeneratedAlways<string>;
    gender: Gender;
    idNumber: string | null;
    cancelledAt: Date | null;
    boardedAt: Date | null;
  };
  ticketEvent: {
    id: GeneratedAlways<number>;
    ticketId: string;
    type: TicketEventType;
    details: Generated<TicketEvent['details']>;
    userId: string | null;
    counterId: string | null;
    createdAt: Date;
  };
}
