create table ledger_entry (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  type text not null
    check (type in ('sale', 'refund', 'commission', 'deposit', 'cost', 'overpayment', 'transfer')),
  amount_cents bigint not null,
  method text check (method in ('cash', 'card', 'qr')),
  reference text,
  is_gateway_charge boolean not null default false,
  seat_count integer not null default 0,
  user_id uuid not null references app_user,
  counter_id uuid references counter,
  trip_id uuid,
  ticket_id uuid,
  payment_id uuid,
  deposit_id uuid,
  business_date date not null,
  created_at timestamptz not null
-- Frequent vacuums keep the visibility map current, which index-only scans depend on.
) with (autovacuum_vacuum_insert_scale_factor = 0.01);

-- Rows are appended in date order, so a date range is contiguous in the table and needs no covering index.
-- These two keys repeat, so B-tree deduplication keeps them small and cheap to insert into.
create index ledger_entry_company_date_index on ledger_entry (company_id, business_date);
create index ledger_entry_user_date_index on ledger_entry (user_id, business_date);
-- The dashboard sums a week of the company's sales on every visit, so it uses an index-only scan.
create index ledger_entry_sale_index on ledger_entry (company_id, business_date) include (amount_cents)
  where type = 'sale';
-- One user's entries are scattered over the table, so a balance and a commission report use index-only scans.
create index ledger_entry_cash_index on ledger_entry (user_id, id) include (type, amount_cents) where method = 'cash';
create index ledger_entry_user_commission_index on ledger_entry (user_id, business_date) include (company_id, amount_cents)
  where type = 'commission';
-- Only commission is looked up by ticket.
create index ledger_entry_commission_index on ledger_entry (ticket_id) where type = 'commission';
create index ledger_entry_trip_index on ledger_entry (trip_id, business_date);
-- With the index above, this finds the entries of one coach.
create index trip_coach_number_index on trip (company_id, coach_number);

-- The sums of the cash entries up to last_entry_id. They are derived, so deleting every row changes no balance.
create table cash_subtotal (
  user_id uuid not null,
  type text not null,
  amount_cents bigint not null,
  last_entry_id bigint not null,
  primary key (user_id, type)
);

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'ledger_entry is append-only: % is not allowed', tg_op;
end
$$;

create trigger ledger_entry_append_only before update or delete or truncate on ledger_entry
  for each statement execute function reject_ledger_change();
