import type { LayoutCell } from '@bus/contract';
import type { JSONColumnType } from 'kysely';
import type { ArchivableTable } from './identity';

export interface CatalogTables {
  stop: ArchivableTable & { name: string; isBoardingPoint: boolean; isDroppingPoint: boolean };
  route: ArchivableTable & { name: string };
  routeStop: { routeId: string; stopIndex: number; stopId: string; offsetMinutes: number };
  coachLayout: ArchivableTable & {
    name: string;
    rowCount: number;
    columnCount: number;
    cells: JSONColumnType<LayoutCell[]>;
    seatNumbers: string[];
  };
  fare: {
    id: string;
    companyId: string;
    routeId: string;
    fromStopId: string;
    toStopId: string;
    layoutId: string | null;
    amountCents: number;
  };
  cancelRule: { id: string; companyId: string; minHoursBeforeDeparture: number; feePercent: number };
}
