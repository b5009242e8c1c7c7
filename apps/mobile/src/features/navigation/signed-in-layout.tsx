import type { ReactNode } from 'react';
import { useTicketSync } from '../../api/offline/use-ticket-sync';
import { PushMonitor } from '../notifications/push-monitor';
import { PendingRequestMonitor } from '../pending-requests/pending-request-monitor';
import { InactivityBoundary } from '../session/inactivity-boundary';
import { useActorRefresh } from '../session/use-actor-refresh';
import { ScreenStack } from './screen-stack';

export function SignedInLayout(): ReactNode {
  useActorRefresh();
  useTicketSync();
  return (
    <InactivityBoundary>
      <ScreenStack />
      <PendingRequestMonitor />
      <PushMonitor />
    </InactivityBoundary>
  );
}
