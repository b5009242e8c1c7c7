import type { Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { useGetTicketQuery } from './tickets-api';

interface TicketLoaderProps {
  ticketId: string;
  /** The title of the screen that shows while the ticket loads, or fails to. */
  title: string;
  children: (ticket: Ticket) => ReactNode;
}

/** When `ticketId` changes, it keeps the previous ticket until the next has loaded, so a form keeps its input. */
export function TicketLoader({ ticketId, title, children }: TicketLoaderProps): ReactNode {
  const query = useGetTicketQuery(ticketId);
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScreenContent>
        <QueryFallback query={query} />
      </ScreenContent>
    </Screen>
  );
}
