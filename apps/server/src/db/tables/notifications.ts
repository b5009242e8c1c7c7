import type { Language } from '@bus/contract';
import type { Generated, JSONColumnType } from 'kysely';
import type { NotificationEvent } from '../../modules/notifications/events';

export interface NotificationTables {
  notification: {
    id: string;
    companyId: string;
    userId: string;
    event: JSONColumnType<NotificationEvent>;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
  pushDevice: { pushToken: string; sessionTokenHash: string; language: Language };
  pushReceipt: { receiptId: string; pushToken: string; sentAt: Date };
}
