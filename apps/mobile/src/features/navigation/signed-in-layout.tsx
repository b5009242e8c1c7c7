import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PendingRequestMonitor } from '../pending-requests/pending-request-monitor';
import { InactivityBoundary } from '../session/inactivity-boundary';
import { useActorRefresh } from '../session/use-actor-refresh';

export function SignedInLayout(): ReactNode {
  useActorRefresh();
  return (
    <InactivityBoundary>
      <Stack screenOptions={{ headerShown: false }} />
      <PendingRequestMonitor />
    </InactivityBoundary>
  );
}
