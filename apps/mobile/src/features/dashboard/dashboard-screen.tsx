import { type Dashboard, type DashboardQuery, SECOND_MS } from '@bus/contract';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePolling } from '../../api/use-polling';
import { useActor, useHasPermission } from '../../state/use-actor';
import { DataTimeProvider } from '../../ui/data-time';
import { IconTile } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { StatusBanner } from '../../ui/status-banner';
import { Text } from '../../ui/text';
import { CONTENT_WIDTH_STYLE, createStyles, SPACING, type Tone } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { UnfinishedSetup } from '../setup/home/setup-checklist';
import { ActiveHolds } from './active-holds';
import { useGetDashboardQuery } from './dashboard-api';
import { DashboardHeader } from './dashboard-header';
import { SalesSummary } from './sales-summary';
import { Shortcuts } from './shortcuts';
import { UpcomingDepartures } from './upcoming-departures';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

function CountCard({
  icon,
  tone,
  count,
  label,
}: {
  icon: LucideIcon;
  tone: Tone;
  count: number;
  label: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card isFlexible accessible aria-label={`${label} ${count}`} style={styles.countCard}>
      <IconTile icon={icon} tone={tone} size={44} />
      <Column isFlexible>
        <Text variant="heading" isNumeric>
          {count}
        </Text>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

function DashboardDetails({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md" align="stretch">
        <CountCard
          icon={TicketCheck}
          tone="success"
          count={dashboard.soldTicketCount}
          label={t('dashboard.ticketsSold')}
        />
        <CountCard
          icon={Clock}
          tone="warning"
          count={dashboard.heldSeatCount}
          label={t('dashboard.seatsHeld')}
        />
      </Row>
      <ActiveHolds holds={dashboard.activeHolds} />
      <UpcomingDepartures departures={dashboard.upcomingDepartures} />
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { counter } = useActor();
  const canViewAll = useHasPermission('reports.viewAll');
  const [preferredScope, setPreferredScope] = useState<DashboardQuery['scope']>(
    counter === null ? 'company' : 'own',
  );
  const scope = canViewAll ? preferredScope : 'own';
  const query = useGetDashboardQuery({ scope }, usePolling(REFRESH_INTERVAL_MS));

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <DataTimeProvider>
        <StatusBanner />
        <ScrollView style={styles.scrollView} refreshControl={useRefreshControl(query.refetch)}>
          <View style={styles.hero}>
            <Column gap="sm" style={styles.column}>
              <DashboardHeader scope={scope} onScopeChange={canViewAll ? setPreferredScope : undefined} />
              <SalesSummary scope={scope} dashboard={query.currentData} isLoading={query.isFetching} />
            </Column>
          </View>
          <Column gap="md" style={[styles.column, styles.content]}>
            <Shortcuts />
            <UnfinishedSetup />
            <QueryView query={query}>{(dashboard) => <DashboardDetails dashboard={dashboard} />}</QueryView>
          </Column>
        </ScrollView>
      </DataTimeProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  scrollView: { backgroundColor: colors.background },
  hero: { paddingTop: SPACING.sm, paddingBottom: SPACING.xxl + SPACING.lg, backgroundColor: colors.brand },
  column: { ...CONTENT_WIDTH_STYLE, paddingHorizontal: SPACING.lg },
  content: { marginTop: -SPACING.xxl, paddingBottom: SPACING.xl },
  countCard: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
}));
