import { useRef } from 'react';

/**
 * Returns a handler that ignores presses until the previous call of `onPress` has settled. A busy JavaScript
 * thread can receive both presses of a double tap before the control re-renders as disabled.
 */
export function useExclusivePress(onPress: () => unknown): () => void {
  const isPending = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return () => void handlePress();
}
