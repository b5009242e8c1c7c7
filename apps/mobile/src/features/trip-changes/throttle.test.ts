import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createThrottle } from './throttle';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function requestCalls(requestCount) {
  const callback = jest.fn();
  const throttle = createThrottle(callback, 500);
  for (let index = 0; index < requestCount; index++) throttle.requestCall();
  return { callback, throttle };
}

test('only the first of several requests calls back at once', () => {
  expect(requestCalls(10).callback).toHaveBeenCalledTimes(1);
});

test('the later requests of an interval are merged into one call', () => {
  const { callback } = requestCalls(10);

  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(2);
});

test('a cancelled call does not run', () => {
  const { callback, throttle } = requestCalls(2);

  throttle.cancelCall();
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});
