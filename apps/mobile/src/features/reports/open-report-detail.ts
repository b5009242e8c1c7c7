import type { ReportFilter } from '@bus/contract';
import { router } from 'expo-router';

/** Opens the figures and transactions that match `filter`. */
export function openReportDetail(title: string, filter: ReportFilter): void {
  router.push({ pathname: '/report-detail', params: { ...filter, title } });
}
