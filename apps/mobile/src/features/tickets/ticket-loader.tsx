import type { Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { FallbackScreen } from '../../ui/fallback-screen';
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
  return <FallbackScreen title={title} query={query} />;
}
