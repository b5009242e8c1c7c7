import {
  companyCodeSchema,
  createTextSchema,
  newPasswordSchema,
  PERMISSIONS_BY_BUILT_IN_ROLE,
  usernameSchema,
} from '@bus/contract';
import { z } from 'zod';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import { insertUser } from './users';

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const newCompanySchema = z.object({
  code: companyCodeSchema.regex(/^[A-Z0-9_-]+$/, 'must contain only letters, digits, "_" and "-"'),
  name: createTextSchema(1, 60),
  currency: z
    .string()
    .toUpperCase()
    .refine(
      (currency) => Intl.supportedValuesOf('currency').includes(currency),
      'must be an ISO 4217 code, such as BDT',
    ),
  timezone: z.string().refine(isTimezone, 'must be an IANA time zone, such as Asia/Dhaka'),
  adminUsername: usernameSchema,
  adminPassword: newPasswordSchema,
});

/** Creates a company with its built-in roles and first admin, and returns the admin's id. */
export function createCompany(database: Database, input: z.infer<typeof newCompanySchema>): Promise<string> {
  const { adminUsername, adminPassword, ...fields } = input;
  const company = { ...fields, id: createId() };
  const adminRoleId = createId();
  const roles = [...PERMISSIONS_BY_BUILT_IN_ROLE.keys()].map((name) => ({
    id: name === 'admin' ? adminRoleId : createId(),
    companyId: company.id,
    name,
    permissions: [],
    isBuiltIn: true,
  }));

  return database.transaction().execute(async (db) => {
    await rejectDuplicate('code', db.insertInto('company').values(company).execute());
    await db.insertInto('role').values(roles).execute();
    return insertUser(db, company.id, {
      username: adminUsername,
      displayName: 'Administrator',
      password: adminPassword,
      roleId: adminRoleId,
      refundLimitCents: 0,
      commissionRate: 0,
    });
  });
}
