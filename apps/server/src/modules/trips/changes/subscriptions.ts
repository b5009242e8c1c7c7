import type { TripMessage } from '@bus/contract';
import type { WebSocket } from '@fastify/websocket';

export interface Subscription {
  socket: WebSocket;
  tripId: string;
  userId: string;
  sessionTokenHash: string;
}

export function sendMessage(socket: WebSocket, message: TripMessage): void {
  socket.send(JSON.stringify(message));
}

type SubscriptionIndex = Map<string, Set<Subscription>>;

function addToIndex(index: SubscriptionIndex, key: string, subscription: Subscription): void {
  const subscriptions = index.get(key) ?? new Set();
  index.set(key, subscriptions.add(subscription));
}

function removeFromIndex(index: SubscriptionIndex, key: string, subscription: Subscription): void {
  const subscriptions = index.get(key);
  subscriptions?.delete(subscription);
  if (subscriptions?.size === 0) index.delete(key);
}

/** The authenticated sockets of this process. */
export class SubscriptionRegistry {
  private readonly subscriptionsByTripId: SubscriptionIndex = new Map();
  private readonly subscriptionsByUserId: SubscriptionIndex = new Map();

  /** Keeps `subscription` until its socket, which must be open, closes. */
  add(subscription: Subscription): void {
    addToIndex(this.subscriptionsByTripId, subscription.tripId, subscription);
    addToIndex(this.subscriptionsByUserId, subscription.userId, subscription);
    subscription.socket.once('close', () => {
      removeFromIndex(this.subscriptionsByTripId, subscription.tripId, subscription);
      removeFromIndex(this.subscriptionsByUserId, subscription.userId, subscription);
    });
  }

  countByUser(userId: string): number {
    return this.subscriptionsByUserId.get(userId)?.size ?? 0;
  }

  listByTrip(tripId: string): Subscription[] {
    return [...(this.subscriptionsByTripId.get(tripId) ?? [])];
  }

  listAll(): Subscription[] {
    return [...this.subscriptionsByTripId.values()].flatMap((subscriptions) => [...subscriptions]);
  }
}
