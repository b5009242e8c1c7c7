create table route (
  id uuid primary key,
  company_id uuid not null references company,
  name text not null,
  archived_at timestamptz
);
create unique index route_name_key on route (company_id, lower(name)) where archived_at is null;

create table route_stop (
  route_id uuid not null references route on delete cascade,
  stop_index integer not null,
  stop_id uuid not null references stop,
  offset_minutes integer not null check (offset_minutes >= 0),
  primary key (route_id, stop_index),
  unique (stop_id, route_id)
);

-- seat_numbers lists the cells of type "seat", so that queries count seats without reading cells.
create table coach_layout (
  id uuid primary key,
  company_id uuid not null references company,
  name text not null,
  row_count integer not null,
  column_count integer not null,
  cells jsonb not null,
  seat_numbers text[] not null,
  archived_at timestamptz
);
create unique index coach_layout_name_key on coach_layout (company_id, lower(name)) where archived_at is null;

create table fare (
  id uuid primary key,
  company_id uuid not null references company,
  route_id uuid not null references route,
  from_stop_id uuid not null references stop,
  to_stop_id uuid not null references stop,
  layout_id uuid references coach_layout,
  amount_cents bigint not null check (amount_cents >= 0),
  constraint fare_segment_key unique nulls not distinct (route_id, from_stop_id, to_stop_id, layout_id)
);
create index fare_company_index on fare (company_id, id);
create index fare_layout_index on fare (layout_id, route_id) where layout_id is not null;

create table cancel_rule (
  id uuid primary key,
  company_id uuid not null references company,
  min_hours_before_departure integer not null check (min_hours_before_departure >= 0),
  fee_percent numeric(5, 2) not null check (fee_percent between 0 and 100),
  unique (company_id, min_hours_before_departure)
);
