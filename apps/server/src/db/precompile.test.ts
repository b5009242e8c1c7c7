import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { precompileQuery } from './precompile';

const server = setUpTestServer();

const selectSum = (db, { first, second = 100 }) =>
  db.selectNoFrom(sql`${first}::integer + ${second}::integer`.as('totalCount'));

const insertCountersQuery = precompileQuery((db, ...rows) =>
  db.insertInto('attemptCounter').values(rows).returning(['keyHash', 'attemptCount']),
);

const buildCounter = (keyHash, attemptCount) => ({ keyHash, attemptCount, expiresAt: new Date() });

test('each call binds its own values', async () => {
  const query = precompileQuery(selectSum);
  await query.execute(server.db, { first: 1, second: 2 });

  expect(await query.executeTakeFirst(server.db, { first: 10, second: 20 })).toEqual({ totalCount: 30 });
});

test('calls with the same value names build the query once', async () => {
  const buildQuery = vi.fn(selectSum);
  const query = precompileQuery(buildQuery);

  await query.execute(server.db, { first: 1, second: 2 });
  await query.execute(server.db, { first: 3, second: null });

  expect(buildQuery).toHaveBeenCalledOnce();
});

test('an undefined value is omitted, even after a call that defined it', async () => {
  const query = precompileQuery(selectSum);
  await query.execute(server.db, { first: 1, second: 2 });

  expect(await query.executeTakeFirst(server.db, { first: 1, second: undefined })).toEqual({
    totalCount: 101,
  });
});

test('an insert stores every row, even after a call with fewer rows', async () => {
  await insertCountersQuery.execute(server.db, buildCounter('a', 1));

  const rows = await insertCountersQuery.execute(server.db, buildCounter('b', 2), buildCounter('c', 3));

  expect(rows).toEqual([
    { keyHash: 'b', attemptCount: 2 },
    { keyHash: 'c', attemptCount: 3 },
  ]);
});

test("a query runs in its caller's transaction, not on the database that compiled it", async () => {
  await insertCountersQuery.execute(server.db, buildCounter('d', 1));

  const transaction = await server.db.startTransaction().execute();
  await insertCountersQuery.execute(transaction, buildCounter('e', 1));
  await transaction.rollback().execute();

  expect(
    await server.db.selectFrom('attemptCounter').selectAll().where('keyHash', '=', 'e').execute(),
  ).toEqual([]);
});
