import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { useHasPermission } from '../../state/use-actor';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { SetupChecklist } from '../setup/home/setup-checklist';
import { useGetSetupSummaryQuery } from '../setup/home/setup-summary-api';

const ILLUSTRATION_SIZE = { width: 220, height: 88 };

function RouteIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Column aria-hidden align="center" justify="center" style={ILLUSTRATION_SIZE}>
      <Svg {...ILLUSTRATION_SIZE} fill="none" style={{ position: 'absolute' }}>
        <Path
          d="M22 70C50 70 52 40 80 38L140 50C168 48 172 18 198 18"
          stroke={colors.primary}
          strokeOpacity={0.4}
          strokeWidth={3}
          strokeDasharray="2 8"
          strokeLinecap="round"
        />
        <Circle cx={14} cy={70} r={7} stroke={colors.primary} strokeWidth={3} fill={colors.surface} />
        <Circle cx={206} cy={18} r={8} fill={colors.accent} />
      </Svg>
      <IconTile icon={RouteIcon} size={80} isRound />
    </Column>
  );
}

function Introduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="md" align="center" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }}>
      <RouteIllustration />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

/** What trip search shows until the company has its first trip. */
export function NoRoutesState(): ReactNode {
  const { t } = useTranslation();
  const canManageSetup = useHasPermission('setup.manage');
  const query = useGetSetupSummaryQuery(undefined, { skip: !canManageSetup });
  if (!canManageSetup) {
    return <Introduction title={t('tripSearch.noRoutesTitle')} message={t('tripSearch.noRoutesMessage')} />;
  }
  return (
    <QueryView query={query}>
      {(summary) => (
        <>
          <Introduction
            title={t(summary.routeCount === 0 ? 'tripSearch.noRoutesTitle' : 'network.checklist.noTrips')}
            message={t('network.checklist.help')}
          />
          <SetupChecklist summary={summary} />
        </>
      )}
    </QueryView>
  );
}
