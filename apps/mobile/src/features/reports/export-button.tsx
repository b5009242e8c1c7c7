import type { ReportExportQuery } from '@bus/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { useExportReportMutation } from './reports-api';

/** Fetches the report as an XLSX file, and opens the share sheet with it. */
export function ExportButton({ query }: { query: ReportExportQuery }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const [exportReport, { isLoading }] = useExportReportMutation();

  async function shareReport(): Promise<void> {
    await fileSharing.shareFile(await exportReport(query).unwrap());
  }

  return (
    <IconButton
      icon={Download}
      isLoading={isLoading}
      label={t('reports.export')}
      onPress={() => shareReport().catch(showErrorToast)}
    />
  );
}
