import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack with the platform's own transition, or none when the user asks for reduced motion. */
export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }} />;
}
