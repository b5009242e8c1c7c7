import { afterAll, beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any time, so React must not expect every update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Nothing is laid out under Jest, so FlashList would measure no room for items. FlatList takes the same props.
jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  return {
    FlashList: (props) =>
      createElement(FlatList, {
        ...props,
        initialNumToRender: 60,
        maintainVisibleContentPosition: undefined,
      }),
  };
});

// RTK Query's cache timers and the toast's timer would keep Jest from exiting.
const timers = [];
const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => {
  timers.push(setRealTimeout(...parameters));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));
