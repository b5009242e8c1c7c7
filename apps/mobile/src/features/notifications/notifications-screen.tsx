import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { useServices } from '../../services/services';
import { useToday } from '../../state/use-server-time';
import { Button, LinkButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showErrorToast } from '../../ui/toast';
import { NotificationRow } from './notification-row';
import {
  NOTIFICATIONS_POLLING_INTERVAL_MS,
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from './notifications-api';
import { useOpenNotification } from './use-open-notification';
import { usePushRegistration } from './use-push-registration';

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  return (
    <LinkButton
      label={t('notifications.markAllRead')}
      onPress={() => markAllRead(undefined).unwrap().catch(showErrorToast)}
    />
  );
}

function PushDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  return (
    <Notice
      icon={BellOff}
      message={t('notifications.deniedMessage')}
      action={<LinkButton label={t('notifications.openSettings')} onPress={() => push.openSettings()} />}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const polling = usePolling(NOTIFICATIONS_POLLING_INTERVAL_MS);
  const listQuery = useListNotificationsInfiniteQuery(undefined, polling);
  const countQuery = useGetUnreadCountQuery(undefined, polling);
  const unreadCount = countQuery.data?.unreadCount ?? 0;
  const isPushDenied = usePushRegistration().status === 'denied';
  const openNotification = useOpenNotification();
  const refetchAll = (): Promise<unknown> => Promise.all([listQuery.refetch(), countQuery.refetch()]);

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={unreadCount > 0 ? t('notifications.unreadCount', { unreadCount }) : undefined}
      headerAccessory={unreadCount > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={{ ...listQuery, refetch: refetchAll }}
        header={isPushDenied && <PushDeniedNotice />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            today={today}
            onPress={() => openNotification(notification.id, notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={
              <Button
                variant="tinted"
                icon={RotateCw}
                label={t('notifications.checkAgain')}
                isLoading={listQuery.isFetching}
                onPress={refetchAll}
              />
            }
          />
        }
      />
    </Screen>
  );
}
