import type { Transaction } from '@bus/contract';
import type { FileContent, Row, Sheet } from 'write-excel-file/node';
import type { Translator } from '../../i18n/translator';
import { createHeadingCell, createTimeCell, MONEY_FORMAT } from './export-cells';

function buildTransactionSheet(t: Translator, name: string, transactions: Transaction[]): Sheet<FileContent> {
  const headingRow: Row = [
    createHeadingCell(t('reports.transactionHeadings.time')),
    createHeadingCell(t('reports.transactionHeadings.type')),
    createHeadingCell(t('reports.transactionHeadings.pnr')),
    createHeadingCell(t('reports.rowHeadings.coach')),
    createHeadingCell(t('reports.rowHeadings.counter')),
    createHeadingCell(t('reports.transactionHeadings.user')),
    createHeadingCell(t('reports.rowHeadings.daily')),
    createHeadingCell(t('reports.transactionHeadings.reference')),
    createHeadingCell(t('reports.transactionHeadings.amount'), 'right'),
  ];
  const rows: Row[] = transactions.map((transaction) => [
    createTimeCell(transaction.createdAt),
    t(`reports.entryTypes.${transaction.type}`),
    transaction.pnr,
    transaction.coachNumber,
    transaction.counterName,
    transaction.userName,
    transaction.channel && t(`reports.channels.${transaction.channel}`),
    transaction.reference,
    { value: transaction.amountCents / 100, format: MONEY_FORMAT },
  ]);
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: headingRow.map(() => ({ width: 22 })),
    data: [headingRow, ...rows],
  };
}

/** Typed references get their own sheet, so that the office can check each one against its bank statements. */
export function buildTransactionSheets(t: Translator, transactions: Transaction[]): Sheet<FileContent>[] {
  const typedTransactions = transactions.filter(({ channel }) => channel === 'card' || channel === 'qr');
  const gatewayTransactions = transactions.filter(({ channel }) => channel === 'gateway');
  return [
    buildTransactionSheet(t, t('reports.sheets.transactions'), transactions),
    buildTransactionSheet(t, t('reports.sheets.typedReferences'), typedTransactions),
    buildTransactionSheet(t, t('reports.sheets.gatewayPayments'), gatewayTransactions),
  ];
}
