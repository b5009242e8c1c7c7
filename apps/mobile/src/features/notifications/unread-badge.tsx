import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePolling } from '../../api/use-polling';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';
import { NOTIFICATIONS_POLLING_INTERVAL_MS, useGetUnreadCountQuery } from './notifications-api';

const MAX_DISPLAYED_COUNT = 99;

export function UnreadBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data } = useGetUnreadCountQuery(undefined, usePolling(NOTIFICATIONS_POLLING_INTERVAL_MS));
  const unreadCount = data?.unreadCount ?? 0;
  if (unreadCount === 0) return null;
  return (
    <View style={styles.badge}>
      <Text
        variant="captionStrong"
        color="onPrimary"
        isNumeric
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        aria-label={t('notifications.unreadCount', { unreadCount })}
      >
        {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
