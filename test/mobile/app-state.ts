import { beforeEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Lets a Jest file move the app between 'active' and 'background', with the function that it returns. */
export function setUpAppState() {
  const listeners = new Set();
  beforeEach(() => {
    jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  return function setAppState(appState) {
    return act(() => listeners.forEach((listener) => listener(appState)));
  };
}
