import type { Page, SearchPageQuery, User, UserDetail, UserInput } from '@bus/contract';
import type { InferResult } from 'kysely';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, readPageByName } from '../../db/paging';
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

function selectUserDetails(db: Database, companyId: string) {
  return selectUsers(db)
    .leftJoin('counter', 'counter.id', 'appUser.counterId')
    .select(['appUser.email', 'counter.name as counterName'])
    .where('appUser.companyId', '=', companyId)
    .where('appUser.archivedAt', 'is', null);
}

type UserDetailRow = InferResult<ReturnType<typeof selectUserDetails>>[number];

function convertToUserDetail({ email, counterName, ...userRow }: UserDetailRow): UserDetail {
  return { ...convertToUser(userRow), email, counterName };
}

export async function getUser(db: Database, companyId: string, userId: string): Promise<UserDetail> {
  const row = await selectUserDetails(db, companyId)
    .where('appUser.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
  return convertToUserDetail(row);
}

/** A deleted user can still owe cash, or have sales to report. */
export function getUserIncludingArchived(
  db: Database,
  companyId: string,
  userId: string,
): Promise<Pick<User, 'id' | 'displayName' | 'counterId'>> {
  return db
    .selectFrom('appUser')
    .select(['id', 'displayName', 'counterId'])
    .where('companyId', '=', companyId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}

export async function listUsers(
  db: Database,
  companyId: string,
  filter: SearchPageQuery,
): Promise<Page<UserDetail>> {
  const searchedColumns = ['appUser.displayName', 'appUser.username', 'role.name', 'counter.name'];
  const matches = selectUserDetails(db, companyId)
    .select('appUser.displayName as name')
    .where((eb) => eb.or(searchedColumns.map((column) => containsText(column, filter.query))));
  const page = await readPageByName(db.selectFrom(matches.as('match')).selectAll(), 'match', filter);
  return { ...page, items: page.items.map(convertToUserDetail) };
}

export async function insertUser(db: Database, companyId: string, input: UserInput): Promise<string> {
  const { password, isActive = true, ...fields } = input;
  const user = { ...fields, id: createId(), companyId, isActive, passwordHash: await hashPassword(password) };
  await rejectDuplicate('username', db.insertInto('appUser').values(user).execute());
  return user.id;
}

export async function updateUserRow(
  db: Database,
  userId: string,
  changes: Partial<Omit<UserInput, 'password'>>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await rejectDuplicate(
    'username',
    db.updateTable('appUser').set(changes).where('id', '=', userId).execute(),
  );
}

export async function archiveUser(db: Database, userId: string, archivedAt: Date): Promise<void> {
  await db.updateTable('appUser').set({ archivedAt, isActive: false }).where('id', '=', userId).execute();
}
