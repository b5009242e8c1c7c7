import type { ReactNode } from 'react';
import { PendingRequestMonitor } from '../pending-requests/pending-request-monitor';
import { InactivityBoundary } from '../session/inactivity-boundary';
import { useActorRefresh } from '../session/use-actor-refresh';
import { ScreenStack } from './screen-stack';

export function SignedInLayout(): ReactNode {
  useActorRefresh();
  return (
    <InactivityBoundary>
      <ScreenStack />
      <PendingRequestMonitor />
    </InactivityBoundary>
  );
}
