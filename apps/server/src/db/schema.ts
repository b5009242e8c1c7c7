import type { Kysely } from 'kysely';
import type { CatalogTables } from './tables/catalog';
import type { DepartureTables } from './tables/departures';
import type { DepositTables } from './tables/deposits';
import type { IdentityTables } from './tables/identity';
import type { LedgerTables } from './tables/ledger';
import type { NotificationTables } from './tables/notifications';
import type { PaymentTables } from './tables/payments';
import type { TicketTables } from './tables/tickets';
import type { TripTables } from './tables/trips';

/** Table and column names are camelCase here and snake_case in SQL. */
export interface Schema
  extends
    CatalogTables,
    DepartureTables,
    DepositTables,
    IdentityTables,
    LedgerTables,
    NotificationTables,
    PaymentTables,
    TicketTables,
    TripTables {}

/** The connection pool or an open transaction. */
export type Database = Kysely<Schema>;
