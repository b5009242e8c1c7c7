import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

const server = setUpTestServer();

test.each(['update ledger_entry set amount_cents = 0', 'delete from ledger_entry', 'truncate ledger_entry'])(
  'the database rejects "%s", because the ledger is append-only',
  async (statement) => {
    await createSoldTicket(await createTestCompany());

    const execution = sql.raw(statement).execute(server.app.dependencies.db);

    await expect(execution).rejects.toThrow('ledger_entry is append-only');
  },
);
