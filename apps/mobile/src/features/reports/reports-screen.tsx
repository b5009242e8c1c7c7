import {
  type DateRange,
  MAX_REPORT_DAY_COUNT,
  type ReportFilter,
  type ReportKind,
  reportKindSchema,
  type StaffMember,
} from '@bus/contract';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { IconButton } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { Chip } from '../../ui/choice-group';
import { getPresetRange } from '../../ui/date-range';
import { DateRangeSheet } from '../../ui/date-range-sheet';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { StaffPickerSheet } from '../staff/staff-picker-sheet';
import { DailyReportView } from './daily-report-view';
import { ExportButton } from './export-button';
import { SalesReportView } from './sales-report-view';

const RANGE_PRESETS = ['today', 'yesterday', 'last7Days', 'last30Days', 'thisMonth', 'lastMonth'] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const canViewAll = useHasPermission('reports.viewAll');
  const [kind, setKind] = useState<ReportKind>('daily');
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);
  const [chosenAgent, setChosenAgent] = useState<StaffMember | null>(null);
  const [openSheet, setOpenSheet] = useState<'dates' | 'agent' | null>(null);

  const range = chosenRange ?? getPresetRange(kind === 'daily' ? 'today' : 'last7Days', today);
  const agent = canViewAll ? chosenAgent : null;
  const filter: ReportFilter = agent === null ? range : { ...range, agentId: agent.id };
  const chooseDates = (): void => setOpenSheet('dates');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      isTab
      title={t('navigation.reports')}
      subtitle={agent?.name ?? t(canViewAll ? 'reports.allAgents' : 'reports.ownSales')}
      headerAccessory={
        <View style={styles.actions}>
          {canViewAll && (
            <IconButton
              icon={UserRoundSearch}
              label={t('reports.filterByAgent')}
              color={agent === null ? 'text' : 'primary'}
              background={agent === null ? undefined : 'primaryTint'}
              onPress={() => setOpenSheet('agent')}
            />
          )}
          <ExportButton query={{ ...filter, kind }} />
        </View>
      }
    >
      <View style={styles.kinds}>
        <ChipRow label={t('reports.kindLabel')}>
          {reportKindSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`reports.kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
      </View>
      {kind === 'daily' ? (
        <DailyReportView filter={filter} onChooseDates={chooseDates} />
      ) : (
        <SalesReportView key={kind} groupBy={kind} filter={filter} onChooseDates={chooseDates} />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          range={range}
          presets={RANGE_PRESETS}
          maxDayCount={MAX_REPORT_DAY_COUNT}
          maxDate={today}
          onSelect={setChosenRange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'agent' && (
        <StaffPickerSheet
          title={t('reports.filterByAgent')}
          selectedId={agent?.id}
          clearOption={{ label: t('reports.allAgents'), onSelect: () => setChosenAgent(null) }}
          onSelect={setChosenAgent}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  kinds: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
