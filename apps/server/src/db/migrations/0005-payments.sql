create table payment (
  id uuid primary key,
  company_id uuid not null,
  ticket_id uuid not null references ticket,
  method text not null check (method in ('cash', 'card', 'qr')),
  status text not null check (status in ('pending', 'paid', 'failed', 'expired', 'refunded')),
  amount_cents bigint not null check (amount_cents >= 0),
  reference text,
  is_gateway_charge boolean not null default false,
  user_id uuid not null,
  counter_id uuid not null,
  business_date date not null,
  created_at timestamptz not null
);
create index payment_ticket_index on payment (ticket_id);
