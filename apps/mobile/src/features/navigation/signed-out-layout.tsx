import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
