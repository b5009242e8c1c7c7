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
