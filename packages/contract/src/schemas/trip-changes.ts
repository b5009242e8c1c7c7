import { z } from 'zod';
import { SECOND_MS } from '../values/dates';
import { idSchema } from './common';

export const SOCKET_HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

/** Codes from 4000 are 4000 plus the HTTP status with the same meaning. */
export const SOCKET_CLOSE_CODES = {
  serverShutdown: 1001,
  tryAgainLater: 1013,
  invalidMessage: 4400,
  unauthenticated: 4401,
  tripNotFound: 4404,
  subscribeTimeout: 4408,
  tooManySockets: 4429,
};
export type SocketCloseReason = keyof typeof SOCKET_CLOSE_CODES;

/** The first and only message of a client. */
export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  token: z.string(),
  tripId: idSchema,
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

export const tripMessageSchema = z.discriminatedUnion('type', [
  // Every change from now on is reported. Earlier ones may have been missed, so the client refreshes.
  z.object({ type: z.literal('subscribed') }),
  z.object({ type: z.literal('changed'), seatMapVersion: z.int() }),
  // No change is reported until the next 'subscribed'.
  z.object({ type: z.literal('interrupted') }),
  z.object({ type: z.literal('heartbeat') }),
]);
export type TripMessage = z.infer<typeof tripMessageSchema>;

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJsonMessage<Message>(schema: z.ZodType<Message>, text: string): Message | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
