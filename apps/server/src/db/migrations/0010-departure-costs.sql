create table departure_cost (
  id uuid primary key,
  company_id uuid not null references company,
  trip_id uuid not null references trip,
  type text not null check (type in ('fuel', 'toll', 'allowance', 'other')),
  amount_cents bigint not null check (amount_cents > 0),
  note text not null,
  paid_by_user_id uuid references app_user,
  counter_id uuid references counter,
  created_by_user_id uuid not null references app_user,
  created_at timestamptz not null
);
create index departure_cost_trip_index on departure_cost (trip_id);
