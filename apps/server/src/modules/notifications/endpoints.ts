import {
  createPageSchema,
  idParamsSchema,
  notificationSchema,
  pageQuerySchema,
  pushDeviceInputSchema,
  unreadCountSchema,
} from '@bus/contract';
import { runTransaction } from '../../context';
import { getBearerToken } from '../../http/access-control';
import type { Api } from '../../http/api';
import { getRequestLanguage } from '../../i18n/request-language';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox';
import { registerPushDevice } from './push-devices';

export function registerNotificationEndpoints(api: Api): void {
  api.get(
    '/notifications',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "List the user's notifications, newest first, in the language of Accept-Language",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) => listNotifications(request.actorContext, request.query, getRequestLanguage(request)),
  );

  api.get(
    '/notifications/unread-count',
    {
      config: { permission: 'authenticated' },
      schema: { summary: "Count the user's unread notifications", response: { 200: unreadCountSchema } },
    },
    (request) => countUnreadNotifications(request.actorContext),
  );

  api.post(
    '/notifications/:id/read',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Mark a notification as read',
        params: idParamsSchema,
        response: { 200: notificationSchema },
      },
    },
    (request) => markNotificationRead(request.actorContext, request.params.id, getRequestLanguage(request)),
  );

  api.post(
    '/notifications/read-all',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "Mark all of the user's notifications as read",
        response: { 200: unreadCountSchema },
      },
    },
    (request) => markAllNotificationsRead(request.actorContext),
  );

  api.put(
    '/sessions/current/push-device',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Send pushes to this device until the session ends', body: pushDeviceInputSchema },
    },
    async (request, reply) => {
      await runTransaction(request.actorContext, (context) =>
        registerPushDevice(context, getBearerToken(request), request.body),
      );
      return reply.code(204).send();
    },
  );
}
