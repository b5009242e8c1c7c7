export { ReportDetailScreen as default } from '../../features/reports/report-detail-screen';
