import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function EmptyReportState({ onChooseDates }: { onChooseDates?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('reports.emptyTitle')}
      message={t('reports.emptyMessage')}
      action={
        onChooseDates && <Button variant="tinted" label={t('reports.chooseDates')} onPress={onChooseDates} />
      }
    />
  );
}
