import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BusFront from 'lucide-react-native/icons/bus-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasPermission } from '../../state/use-actor';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CONTENT_WIDTH_STYLE, createStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TABS = [
  { routeName: 'index', labelKey: 'navigation.home', icon: House },
  { routeName: 'sell', labelKey: 'navigation.sell', icon: BusFront },
  { routeName: 'find', labelKey: 'navigation.tickets', icon: Ticket },
  { routeName: 'reports', labelKey: 'navigation.reports', icon: ChartColumn },
  { routeName: 'more', labelKey: 'navigation.more', icon: Menu },
] as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canSell = useHasPermission('tickets.sell');
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (route === undefined || (routeName === 'sell' && !canSell)) return null;
          const isSelected = state.routes[state.index] === route;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigateToTab(route.key)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selected]}>
                <Icon icon={icon} color={color} size={22} />
              </View>
              <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} numberOfLines={1}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tabs: { ...CONTENT_WIDTH_STYLE, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primaryTint },
}));
