create table trip (
  id uuid primary key,
  company_id uuid not null references company,
  route_id uuid not null references route,
  layout_id uuid not null references coach_layout,
  series_id uuid,
  depart_at timestamptz not null,
  departure_date date not null,
  coach_number text not null,
  seat_map_version integer not null default 0,
  cancelled_at timestamptz,
  cancel_reason text,
  archived_at timestamptz
) with (fillfactor = 80);
create index trip_date_index on trip (company_id, departure_date, depart_at, id);
create index trip_route_index on trip (route_id, depart_at);
create index trip_layout_index on trip (layout_id, depart_at);
create index trip_series_index on trip (series_id, depart_at) where series_id is not null;

create table trip_stop (
  trip_id uuid not null references trip on delete cascade,
  stop_index integer not null,
  stop_id uuid not null references stop,
  scheduled_at timestamptz not null,
  scheduled_date date not null,
  expected_at timestamptz not null,
  boarding_started_at timestamptz,
  departed_at timestamptz,
  primary key (trip_id, stop_index),
  unique (trip_id, stop_id)
);
create index trip_stop_departure_index on trip_stop (stop_id, expected_at, scheduled_date);
