alter table app_user add column email text;

-- One code per source, so that an anonymous request for an email cannot replace the code that an admin issued.
create table reset_code (
  user_id uuid not null references app_user on delete cascade,
  source text not null check (source in ('email', 'admin')),
  code_hash text not null,
  expires_at timestamptz not null,
  primary key (user_id, source)
);
