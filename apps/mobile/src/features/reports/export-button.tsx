import type { ReportExportQuery } from '@bus/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/button';
import { MIN_TOUCH_SIZE, useColors } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useExportReportMutation } from './reports-api';

/** Fetches the report as an XLSX file, and opens the share sheet with it. */
export function ExportButton({ query }: { query: ReportExportQuery }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fileSharing } = useServices();
  const [exportReport, { isLoading }] = useExportReportMutation();

  async function shareReport(): Promise<void> {
    await fileSharing.shareFile(await exportReport(query).unwrap());
  }

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('reports.exporting')}
        color={colors.primary}
        style={{ width: MIN_TOUCH_SIZE }}
      />
    );
  }
  return (
    <IconButton
      icon={Download}
      label={t('reports.export')}
      onPress={() => shareReport().catch(showErrorToast)}
    />
  );
}
