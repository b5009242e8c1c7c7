import type { EventEmitter } from 'node:events';

export interface TripChange {
  tripId: string;
  seatMapVersion: number;
}

export interface TripChangeEvents {
  change: [change: TripChange];
  /** Changes that other processes publish between 'disconnect' and 'connect' are not delivered. */
  disconnect: [];
  connect: [];
}

/** Broadcasts trip changes to every server process, including this one. */
export interface TripChangeBus {
  events: EventEmitter<TripChangeEvents>;
  isConnected(): boolean;
  /** Returns at once and never throws. Changes of one trip can be merged into the latest. */
  publishChange(change: TripChange): void;
  /** Sends the pending changes and disconnects. */
  close(): Promise<void>;
}
