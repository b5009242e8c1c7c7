import {
  TICKET_BATCH_SIZE,
  ticketBatchSchema,
  type TicketVersion,
  ticketVersionListSchema,
} from '@bus/contract';
import type { AppThunk } from '../../state/core-state';
import { type ApiResult, sendRequest } from '../send-request';
import { openOfflineStore } from './open-offline-store';
import { createTicketEntry } from './ticket-policy';

function indexVersionsById(versions: TicketVersion[]): Map<string, string> {
  return new Map(versions.map(({ id, version }) => [id, version]));
}

/** Downloads the counter's new and changed tickets, and deletes those that the server no longer lists. */
export function syncTickets(): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const store = await dispatch(openOfflineStore());
    if (store === null) return { data: null };

    const listResult = await dispatch(sendRequest({ path: 'v1/offline/ticket-versions' }));
    if (listResult.error) return listResult;
    const syncTimeMs = Date.now() + getState().serverClock.skewMs;
    const serverVersions = indexVersionsById(ticketVersionListSchema.parse(listResult.data).items);
    const storedVersions = indexVersionsById(await store.listTicketVersions());

    const removedIds = [...storedVersions.keys()].filter((id) => !serverVersions.has(id));
    await store.deleteTickets(removedIds);

    const changedIds = [...serverVersions.keys()].filter(
      (id) => serverVersions.get(id) !== storedVersions.get(id),
    );
    for (let index = 0; index < changedIds.length; index += TICKET_BATCH_SIZE) {
      const ids = changedIds.slice(index, index + TICKET_BATCH_SIZE).join();
      const batchResult = await dispatch(sendRequest({ path: 'v1/offline/tickets', query: { ids } }));
      if (batchResult.error) return batchResult;
      const tickets = ticketBatchSchema.parse(batchResult.data).items;
      await store.writeTickets(
        tickets.map((ticket) => createTicketEntry(ticket, serverVersions.get(ticket.id) ?? null, syncTimeMs)),
      );
    }

    await store.writeSyncTimeMs(syncTimeMs);
    return { data: null };
  };
}
