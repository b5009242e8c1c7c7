create extension if not exists pg_trgm;

create table company (
  id uuid primary key,
  code text not null unique,
  name text not null,
  currency text not null,
  timezone text not null,
  ticket_footer text not null default ''
);

create table stop (
  id uuid primary key,
  company_id uuid not null references company,
  name text not null,
  is_boarding_point boolean not null,
  is_dropping_point boolean not null,
  archived_at timestamptz
);
create unique index stop_name_key on stop (company_id, lower(name)) where archived_at is null;

create table counter (
  id uuid primary key,
  company_id uuid not null references company,
  name text not null,
  stop_id uuid not null references stop,
  archived_at timestamptz
);
create unique index counter_name_key on counter (company_id, lower(name)) where archived_at is null;
create index counter_stop_index on counter (stop_id);

-- A built-in role stores no permissions: they are defined in code, so that an upgrade can extend them.
create table role (
  id uuid primary key,
  company_id uuid not null references company,
  name text not null,
  permissions text[] not null,
  is_built_in boolean not null,
  archived_at timestamptz
);
create unique index role_name_key on role (company_id, lower(name)) where archived_at is null;

create table app_user (
  id uuid primary key,
  company_id uuid not null references company,
  username text not null,
  display_name text not null,
  password_hash text not null,
  role_id uuid not null references role,
  counter_id uuid references counter,
  refund_limit_cents bigint not null check (refund_limit_cents >= 0),
  commission_rate numeric(5, 4) not null check (commission_rate between 0 and 0.2),
  is_active boolean not null,
  archived_at timestamptz
);
create unique index app_user_username_key on app_user (company_id, username) where archived_at is null;
create index app_user_name_index on app_user (company_id, lower(display_name), id) where archived_at is null;
create index app_user_role_index on app_user (role_id);

create table session (
  token_hash text primary key,
  user_id uuid not null references app_user on delete cascade,
  last_used_at timestamptz not null
);
create index session_user_index on session (user_id);

create table attempt_counter (
  key_hash text primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

-- request_hash is null for a key that was aborted before its request arrived.
create table idempotency_key (
  user_id uuid not null,
  key text not null,
  request_hash text,
  response_body text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index idempotency_key_created_index on idempotency_key (created_at);
