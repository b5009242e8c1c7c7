import type { Language, ReportExport, ReportExportQuery, ReportFilter } from '@bus/contract';
import writeXlsxFile, { type FileContent, type Sheet } from 'write-excel-file/node';
import type { ActorContext } from '../../context';
import { AppError } from '../../errors';
import { getTranslator, type Translator } from '../../i18n/translator';
import { buildSummarySheet } from './export-summary-sheet';
import { buildTransactionSheets } from './export-transaction-sheets';
import { getDailyReport } from './get-daily-report';
import { getSalesReport } from './get-sales-report';
import { listTransactions } from './list-transactions';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// The file is built in memory on the event loop, so its size bounds the delay of concurrent requests.
const MAX_TRANSACTION_COUNT = 10_000;

async function buildDailySheets(
  context: ActorContext,
  t: Translator,
  filter: ReportFilter,
): Promise<Sheet<FileContent>[]> {
  // Both queries read one snapshot, so the transactions sum to the totals even during a sale.
  const { report, page } = await context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => ({
      report: await getDailyReport({ ...context, db }, filter),
      page: await listTransactions({ ...context, db }, { ...filter, limit: MAX_TRANSACTION_COUNT }),
    }));
  if (page.nextCursor !== null) {
    throw new AppError(
      'EXPORT_TOO_LARGE',
      `The range from fromDate (${filter.fromDate}) to toDate (${filter.toDate}) has more than ${MAX_TRANSACTION_COUNT} transactions`,
    );
  }
  return [
    buildSummarySheet(t, context.actor.company, report),
    ...buildTransactionSheets(t, page.items.toReversed()),
  ];
}

async function buildExport(
  context: ActorContext,
  { kind, ...filter }: ReportExportQuery,
  language: Language,
): Promise<ReportExport> {
  const t = getTranslator(language);
  const sheets =
    kind === 'daily'
      ? await buildDailySheets(context, t, filter)
      : [
          buildSummarySheet(
            t,
            context.actor.company,
            await getSalesReport(context, { ...filter, groupBy: kind }),
          ),
        ];
  const file = await writeXlsxFile(sheets).toBuffer();

  const reportName = kind === 'daily' ? 'daily-sales' : `sales-by-${kind}`;
  const dates = filter.fromDate === filter.toDate ? filter.fromDate : `${filter.fromDate}_${filter.toDate}`;
  return {
    fileName: `${reportName}_${dates}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    base64: file.toString('base64'),
  };
}

let lastExport: Promise<unknown> = Promise.resolve();

/** Builds one file at a time in each process, so that concurrent exports cannot exhaust the heap. */
export function exportReport(
  context: ActorContext,
  query: ReportExportQuery,
  language: Language,
): Promise<ReportExport> {
  const reportExport = lastExport.then(() => buildExport(context, query, language));
  lastExport = reportExport.catch(() => undefined);
  return reportExport;
}
