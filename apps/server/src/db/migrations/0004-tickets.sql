create table ticket (
  id uuid primary key,
  company_id uuid not null references company,
  pnr text not null,
  status text not null check (status in ('held', 'booked', 'sold', 'cancelled', 'rescheduled', 'refunded')),
  trip_id uuid not null references trip,
  from_stop_id uuid not null,
  to_stop_id uuid not null,
  boarding_stop_id uuid not null,
  dropping_stop_id uuid not null,
  leg_count integer not null check (leg_count > 0),
  journey_date date not null,
  seat_numbers text[] not null,
  seat_fare_cents bigint not null check (seat_fare_cents >= 0),
  total_fare_cents bigint not null check (total_fare_cents >= 0),
  agent_id uuid not null references app_user,
  counter_id uuid not null references counter,
  commission_rate numeric(5, 4),
  expires_at timestamptz,
  print_count integer not null default 0,
  replaced_by_ticket_id uuid references ticket,
  replaced_ticket_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  sold_at timestamptz,
  -- With company_id first, the planner uses this index for a lookup by id until the table has statistics.
  unique (pnr, company_id)
-- Frequent vacuums keep the visibility map current, which index-only scans depend on.
) with (autovacuum_vacuum_scale_factor = 0.01);
-- The included columns give a trip's load factor from an index-only scan.
create index ticket_trip_index on ticket (trip_id) include (status, seat_numbers, leg_count);
create index ticket_expiry_index on ticket (expires_at) where expires_at is not null;
create index ticket_seller_index on ticket (agent_id, sold_at) where sold_at is not null;
create index ticket_counter_index on ticket (company_id, counter_id, id) where status <> 'held';

-- The primary key gives each seat one owner per leg. No row means that the leg is free.
create table seat_inventory (
  trip_id uuid not null references trip on delete cascade,
  seat_number text not null,
  leg_index integer not null,
  status text not null check (status in ('free', 'held', 'booked', 'sold', 'blocked')),
  ticket_id uuid,
  expires_at timestamptz,
  version integer not null,
  was_cancelled boolean not null default false,
  block_reason text,
  primary key (trip_id, seat_number, leg_index),
  check ((ticket_id is not null) = (status in ('held', 'booked', 'sold'))),
  check ((expires_at is not null) = (status in ('held', 'booked')))
) with (fillfactor = 85);

create table passenger (
  ticket_id uuid not null references ticket,
  passenger_index integer not null,
  company_id uuid not null,
  seat_number text not null,
  name text not null,
  phone text not null,
  gender text not null check (gender in ('female', 'male', 'other')),
  id_number text,
  cancelled_at timestamptz,
  boarded_at timestamptz,
  -- The last 10 digits, which are equal with and without a country code.
  phone_suffix text not null generated always as (right(ltrim(phone, '+'), 10)) stored,
  primary key (ticket_id, passenger_index)
);
create index passenger_phone_suffix_index on passenger (company_id, phone_suffix, ticket_id);
create index passenger_search_index on passenger using gin (name gin_trgm_ops, phone gin_trgm_ops);
-- A search reads the newest rows for a frequent name and the trigram index for a rare one, so its estimate matters.
alter table passenger alter column name set statistics 1000;

create table ticket_event (
  id bigint generated always as identity,
  ticket_id uuid not null references ticket,
  type text not null,
  details jsonb not null default '{}',
  user_id uuid references app_user,
  counter_id uuid references counter,
  created_at timestamptz not null,
  primary key (ticket_id, id)
);
