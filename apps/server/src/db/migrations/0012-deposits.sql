create table office_deposit (
  id uuid primary key,
  company_id uuid not null references company,
  counter_id uuid not null references counter,
  user_id uuid not null references app_user,
  amount_cents bigint not null check (amount_cents > 0),
  deposit_date date not null,
  reference text not null,
  recorded_by_user_id uuid not null references app_user,
  recorded_at timestamptz not null,
  confirmed_by_user_id uuid references app_user,
  confirmed_at timestamptz,
  check ((confirmed_by_user_id is null) = (confirmed_at is null)),
  check (confirmed_by_user_id <> recorded_by_user_id)
);
create index office_deposit_date_index on office_deposit (company_id, deposit_date, id);
create index office_deposit_pending_index on office_deposit (user_id) where confirmed_at is null;
