import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { SPACING } from './theme';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

test('the focused field scrolls into view when the keyboard opens', async () => {
  const inputTop = 420;
  const input = { measureLayout: (_contentView, onSuccess) => onSuccess(0, inputTop) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  const scrollViewRef = (await renderHook(useScrollToFocusedInput)).result.current;
  scrollViewRef.current = scrollView;

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: inputTop - SPACING.xxl });
});
