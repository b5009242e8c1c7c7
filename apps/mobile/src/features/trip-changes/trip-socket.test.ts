import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { subscribeToTrip } from './trip-socket';

beforeEach(() => {
  jest.useFakeTimers();
  // Makes every reconnect delay its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

function startSubscription() {
  const sockets = [];
  const callbacks = { onStale: jest.fn(), onLiveChange: jest.fn() };
  function createSocket() {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const unsubscribe = subscribeToTrip({ createSocket, token: 'token', tripId: 'trip-id', ...callbacks });
  const receiveMessage = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  const receiveClose = (code) => sockets.at(-1).onclose({ code });
  return { ...callbacks, sockets, unsubscribe, receiveMessage, receiveClose };
}

function measureReconnectDelayMs(subscription) {
  const startTimeMs = Date.now();
  subscription.receiveClose(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - startTimeMs;
}

test('every confirmed subscription requests a refresh', () => {
  const { receiveMessage, onStale } = startSubscription();

  ['subscribed', 'heartbeat', 'interrupted', 'subscribed'].forEach(receiveMessage);

  expect(onStale).toHaveBeenCalledTimes(2);
});

test('an interrupted subscription is not live', () => {
  const { receiveMessage, onLiveChange } = startSubscription();

  ['subscribed', 'interrupted', 'heartbeat'].forEach(receiveMessage);

  expect(onLiveChange.mock.calls).toEqual([[true], [false]]);
});

test('the reconnect delay doubles up to 30 seconds', () => {
  const subscription = startSubscription();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(subscription));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a confirmed subscription resets the reconnect delay', () => {
  const subscription = startSubscription();
  measureReconnectDelayMs(subscription);

  subscription.receiveMessage('subscribed');

  expect(measureReconnectDelayMs(subscription)).toBe(1000);
});

test('a socket that misses two heartbeats is replaced', () => {
  const { sockets } = startSubscription();

  jest.advanceTimersByTime(36_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a heartbeat keeps the socket open', () => {
  const { sockets, receiveMessage } = startSubscription();
  jest.advanceTimersByTime(30_000);

  receiveMessage('heartbeat');
  jest.advanceTimersByTime(30_000);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test.each([4401, 4404])('close code %i is not followed by a reconnect', (code) => {
  const { sockets, receiveClose } = startSubscription();

  receiveClose(code);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('unsubscribing cancels a scheduled reconnect', () => {
  const { sockets, receiveClose, unsubscribe } = startSubscription();
  receiveClose(1001);

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
