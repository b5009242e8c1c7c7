-- event holds the kind and its parameters. The title and body are rendered when the row is read.
create table notification (
  id uuid primary key,
  company_id uuid not null,
  user_id uuid not null references app_user on delete cascade,
  event jsonb not null,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index notification_user_index on notification (user_id, id);
create index notification_unread_index on notification (user_id) where not is_read;
create index notification_created_index on notification (created_at);

-- A device belongs to a session, so every way in which a session ends also stops its pushes.
create table push_device (
  push_token text primary key,
  session_token_hash text not null references session on delete cascade,
  language text not null
);
create index push_device_session_index on push_device (session_token_hash);

create table push_receipt (
  receipt_id text primary key,
  push_token text not null,
  sent_at timestamptz not null
);
