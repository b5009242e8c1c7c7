import type { User, UserInput } from '@bus/contract';
import type { InferResult } from 'kysely';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';
import { hashPassword } from './passwords';
import { resolvePermissions } from './roles';

export function selectUsers(db: Database) {
  return db
    .selectFrom('appUser')
    .innerJoin('role', 'role.id', 'appUser.roleId')
    .select([
      'appUser.id',
      'appUser.username',
      'appUser.displayName',
      'appUser.roleId',
      'appUser.counterId',
      'appUser.refundLimitCents',
      'appUser.commissionRate',
      'appUser.isActive',
      'role.name as roleName',
      'role.permissions',
      'role.isBuiltIn',
    ]);
}

type UserRow = InferResult<ReturnType<typeof selectUsers>>[number];

export function convertToUser({ isBuiltIn, permissions, ...user }: UserRow): User {
  return { ...user, permissions: resolvePermissions({ name: user.roleName, isBuiltIn, permissions }) };
}

export async function getUser(db: Database, companyId: string, userId: string): Promise<User> {
  const row = await selectUsers(db)
    .where('appUser.companyId', '=', companyId)
    .where('appUser.id', '=', userId)
    .where('appUser.archivedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
  return convertToUser(row);
}

export async function insertUser(db: Database, companyId: string, input: UserInput): Promise<string> {
  const { password, isActive = true, ...fields } = input;
  const user = { ...fields, id: createId(), companyId, isActive, passwordHash: await hashPassword(password) };
  await rejectDuplicate('username', db.insertInto('appUser').values(user).execute());
  return user.id;
}
