import { type ComponentRef, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';
import { SPACING } from './theme';

type ScrollViewHandle = ComponentRef<typeof ScrollView>;

/** Returns the ref of a scroll view that shrinks above the keyboard, and keeps its focused field in view. */
export function useScrollToFocusedInput(): RefObject<ScrollViewHandle | null> {
  const scrollViewRef = useRef<ScrollViewHandle>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollViewRef.current?.getInnerViewRef();
      if (!contentView) return;
      // The callback does not run for an input outside contentView. The margin keeps the label in view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxl) });
      });
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
