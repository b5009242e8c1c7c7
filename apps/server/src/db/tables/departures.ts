import type { CostType } from '@bus/contract';

export interface DepartureCostTable {
  id: string;
  companyId: string;
  tripId: string;
  type: CostType;
  amountCents: number;
  note: string;
  /** The user whose cash paid the cost. Null when the office pays it. */
  paidByUserId: string | null;
  /** The counter of the cost's ledger entry, so that a reversal matches it after the user changes counter. */
  counterId: string | null;
  createdByUserId: string;
  createdAt: Date;
}

export interface DepartureTables {
  departureCost: DepartureCostTable;
}
