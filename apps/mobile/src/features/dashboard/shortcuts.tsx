import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BusFront from 'lucide-react-native/icons/bus-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasPermission } from '../../state/use-actor';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { UnreadBadge } from '../notifications/unread-badge';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  href: string;
  isPrimary?: boolean;
  badge?: ReactNode;
}

function Shortcut({ icon, label, href, isPrimary = false, badge }: ShortcutProps): ReactNode {
  const styles = useStyles();
  // With large text, a label of several words wraps. A single word keeps its width.
  const flexShrink = label.includes(' ') ? 1 : 0;
  return (
    <Touchable onPress={() => router.navigate(href)} style={[styles.shortcut, { flexShrink }]}>
      <View style={[styles.tile, isPrimary && styles.primaryTile]}>
        <Icon icon={icon} color={isPrimary ? 'onPrimary' : 'primary'} size={22} />
        <View style={styles.badge}>{badge}</View>
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canSell = useHasPermission('tickets.sell');
  return (
    <Card gap="sm" style={styles.card}>
      {canSell && <Shortcut icon={BusFront} label={t('dashboard.shortcuts.sell')} href="/sell" isPrimary />}
      <Shortcut icon={Search} label={t('dashboard.shortcuts.find')} href="/find" />
      <Shortcut icon={ChartColumn} label={t('dashboard.shortcuts.reports')} href="/reports" />
      <Shortcut
        icon={Bell}
        label={t('dashboard.shortcuts.notifications')}
        href="/notifications"
        badge={<UnreadBadge />}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', padding: SPACING.sm },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: SPACING.xs },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.primaryTint,
  },
  primaryTile: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -6, right: -8 },
}));
