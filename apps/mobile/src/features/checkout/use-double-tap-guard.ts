import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Returns true from mount until the second press of a double tap can no longer arrive. */
export function useDoubleTapGuard(isEnabled: boolean): boolean {
  const [isGuarding, setIsGuarding] = useState(isEnabled);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarding;
}
