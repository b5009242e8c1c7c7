import {
  type DateRange,
  MAX_REPORT_DAY_COUNT,
  type ReportFilter,
  type ReportKind,
  type StaffMember,
} from '@bus/contract';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { IconButton } from '../../ui/button';
import { getPresetRange } from '../../ui/date-range';
import { DateRangeSheet } from '../../ui/date-range-sheet';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { PrintDailySummaryButton } from '../printing/print-document-buttons';
import { StaffPickerSheet } from '../staff/staff-picker-sheet';
import { DailyReportView } from './daily-report-view';
import { ExportButton } from './export-button';
import { ReportTabs } from './report-tabs';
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
          {kind === 'daily' && range.fromDate === range.toDate && (
            <PrintDailySummaryButton date={range.fromDate} agentId={agent?.id} />
          )}
          <ExportButton query={{ ...filter, kind }} />
        </View>
      }
    >
      <ReportTabs kind={kind} onChange={setKind} />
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
});
