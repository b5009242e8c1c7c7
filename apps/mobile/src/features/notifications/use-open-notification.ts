import type { RecordReference } from '@bus/contract';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useMarkNotificationReadMutation } from './notifications-api';

const PATH_BY_REF_TYPE: Record<RecordReference['refType'], string> = {
  trip: '/trips',
  ticket: '/tickets',
  deposit: '/deposits',
};

/** Returns a function that opens a notification's record. If marking it read fails, it stays unread. */
export function useOpenNotification(): (notificationId: string, reference: RecordReference) => void {
  const [markRead] = useMarkNotificationReadMutation();
  return useCallback(
    (notificationId, { refType, refId }) => {
      void markRead(notificationId);
      router.navigate(`${PATH_BY_REF_TYPE[refType]}/${refId}`);
    },
    [markRead],
  );
}
