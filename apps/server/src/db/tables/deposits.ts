export interface OfficeDepositTable {
  id: string;
  companyId: string;
  counterId: string;
  /** The user whose cash is handed to the office. */
  userId: string;
  amountCents: number;
  depositDate: string;
  reference: string;
  /** The user who stated the current values, by recording or editing the deposit. */
  recordedByUserId: string;
  recordedAt: Date;
  confirmedByUserId: string | null;
  confirmedAt: Date | null;
}

export interface DepositTables {
  officeDeposit: OfficeDepositTable;
}
