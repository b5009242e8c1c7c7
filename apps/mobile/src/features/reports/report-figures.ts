import type { SalesReportFigures } from '@bus/contract';

export type FigureName = Exclude<keyof SalesReportFigures, 'tripCount'>;

export function formatFigure(
  figures: SalesReportFigures,
  name: FigureName,
  formatCents: (amountCents: number) => string,
): string {
  const value = figures[name];
  if (value === undefined || value === null) return '–';
  if (name === 'loadFactor') return `${Math.round(100 * value)}%`;
  return name === 'soldTicketCount' ? String(value) : formatCents(value);
}

export function hasSalesOrRefunds(figures: SalesReportFigures): boolean {
  return figures.soldTicketCount > 0 || figures.grossSalesCents > 0 || figures.refundsCents > 0;
}
