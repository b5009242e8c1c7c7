import {
  type Notification,
  type Page,
  type PushDeviceInput,
  SECOND_MS,
  type UnreadCount,
} from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

/** A terminal without a push service learns of a notification only by polling. */
export const NOTIFICATIONS_POLLING_INTERVAL_MS = 30 * SECOND_MS;

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useRegisterPushDeviceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Page<Notification>, undefined, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ path: 'v1/notifications', query: { cursor: pageParam ?? undefined } }),
      providesTags: ['Notifications'],
    }),
    getUnreadCount: build.query<UnreadCount, undefined>({
      query: () => ({ path: 'v1/notifications/unread-count' }),
      providesTags: ['Notifications'],
    }),
    markNotificationRead: build.mutation<Notification, string>({
      query: (notificationId) => ({ method: 'post', path: `v1/notifications/${notificationId}/read` }),
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation<UnreadCount, undefined>({
      query: () => ({ method: 'post', path: 'v1/notifications/read-all' }),
      invalidatesTags: ['Notifications'],
    }),
    registerPushDevice: build.mutation<null, PushDeviceInput>({
      query: (body) => ({ method: 'put', path: 'v1/sessions/current/push-device', body }),
    }),
  }),
});
