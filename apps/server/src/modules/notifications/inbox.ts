import {
  type Company,
  idSchema,
  type Language,
  type Notification,
  type Page,
  type PageQuery,
  type UnreadCount,
} from '@bus/contract';
import type { ActorContext } from '../../context';
import { createPage, decodeCursor } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { getTranslator } from '../../i18n/translator';
import { formatTimestamp } from '../../values/business-time';
import type { NotificationEvent } from './events';
import { renderNotification } from './render-notification';

const NOTIFICATION_COLUMNS = ['id', 'event', 'isRead', 'createdAt'] as const;

interface NotificationRow {
  id: string;
  event: NotificationEvent;
  isRead: boolean;
  createdAt: Date;
}

function convertToNotification(row: NotificationRow, company: Company, language: Language): Notification {
  return {
    id: row.id,
    kind: row.event.kind,
    ...renderNotification(getTranslator(language), row.event, company),
    read: row.isRead,
    createdAt: formatTimestamp(row.createdAt, company.timezone),
  };
}

export async function listNotifications(
  { db, actor }: ActorContext,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Page<Notification>> {
  let query = db
    .selectFrom('notification')
    .select(NOTIFICATION_COLUMNS)
    .where('companyId', '=', actor.company.id)
    .where('userId', '=', actor.user.id)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) query = query.where('id', '<', decodeCursor(cursor, idSchema));

  const page = createPage(await query.execute(), limit, (row) => row.id);
  return { ...page, items: page.items.map((row) => convertToNotification(row, actor.company, language)) };
}

export function countUnreadNotifications({ db, actor }: ActorContext): Promise<UnreadCount> {
  return db
    .selectFrom('notification')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('companyId', '=', actor.company.id)
    .where('userId', '=', actor.user.id)
    .where((eb) => eb.not(eb.ref('isRead')))
    .executeTakeFirstOrThrow();
}

export async function markNotificationRead(
  { db, actor }: ActorContext,
  notificationId: string,
  language: Language,
): Promise<Notification> {
  const row = await db
    .updateTable('notification')
    .set({ isRead: true })
    .where('companyId', '=', actor.company.id)
    .where('userId', '=', actor.user.id)
    .where('id', '=', notificationId)
    .returning(NOTIFICATION_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('Notification', notificationId));
  return convertToNotification(row, actor.company, language);
}

export async function markAllNotificationsRead(context: ActorContext): Promise<UnreadCount> {
  await context.db
    .updateTable('notification')
    .set({ isRead: true })
    .where('companyId', '=', context.actor.company.id)
    .where('userId', '=', context.actor.user.id)
    .where((eb) => eb.not(eb.ref('isRead')))
    .execute();
  return countUnreadNotifications(context);
}
