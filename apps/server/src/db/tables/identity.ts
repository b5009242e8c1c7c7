import type { Permission } from '@bus/contract';
import type { Generated } from 'kysely';

/** A company's setup row. It is archived instead of deleted while history refers to it. */
export interface ArchivableTable {
  id: string;
  companyId: string;
  archivedAt: Date | null;
}

export type ResetCodeSource = 'email' | 'admin';

export interface IdentityTables {
  company: {
    id: string;
    code: string;
    name: string;
    currency: string;
    timezone: string;
    ticketFooter: Generated<string>;
  };
  counter: ArchivableTable & { name: string; stopId: string };
  role: ArchivableTable & { name: string; permissions: Permission[]; isBuiltIn: boolean };
  appUser: ArchivableTable & {
    username: string;
    displayName: string;
    passwordHash: string;
    roleId: string;
    counterId: string | null;
    refundLimitCents: number;
    commissionRate: number;
    isActive: boolean;
    email: string | null;
  };
  resetCode: { userId: string; source: ResetCodeSource; codeHash: string; expiresAt: Date };
  session: { tokenHash: string; userId: string; lastUsedAt: Date };
  attemptCounter: { keyHash: string; attemptCount: number; expiresAt: Date };
  idempotencyKey: {
    userId: string;
    key: string;
    requestHash: string | null;
    responseBody: string | null;
    createdAt: Date;
  };
}
