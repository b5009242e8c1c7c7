create table payment (
  id uuid primary key,
  company_id uuid not null,
  ticket_id uuid not null references ticket,
  method text not null check (method in ('cash', 'card', 'qr')),
  status text not null check (status in ('pending', 'paid', 'failed', 'expired', 'refunded')),
  amount_cents bigint not null check (amount_cents >= 0),
  reference text,
  is_gateway_charge boolean not null default false,
  is_overpayment boolean not null default false,
  qr_text text,
  expires_at timestamptz,
  rescheduled_ticket_id uuid references ticket,
  user_id uuid not null,
  counter_id uuid not null,
  business_date date not null,
  created_at timestamptz not null,
  check ((expires_at is not null) = is_gateway_charge)
);
create index payment_ticket_index on payment (ticket_id);
create unique index payment_pending_key on payment (ticket_id) where status = 'pending';
create unique index payment_qr_reference_key on payment (company_id, upper(reference)) where method = 'qr';
-- Card terminals reuse their short reference numbers, so these are unique only for a counter and a day.
create unique index payment_card_reference_key on payment (counter_id, business_date, upper(reference))
  where method = 'card';

create table refund (
  id uuid primary key,
  company_id uuid not null,
  ticket_id uuid not null references ticket,
  payment_id uuid not null references payment,
  kind text not null check (kind in ('cancellation', 'fare_difference', 'overpayment')),
  status text not null default 'due' check (status in ('due', 'paid')),
  method text not null check (method in ('cash', 'card', 'qr')),
  amount_cents bigint not null check (amount_cents > 0),
  fee_cents bigint not null default 0 check (fee_cents >= 0),
  seat_numbers text[] not null default '{}',
  seat_count integer not null default 0,
  cumulative_cents bigint not null default 0,
  is_approval_requested boolean not null default false,
  created_by_user_id uuid not null references app_user,
  approved_by_user_id uuid references app_user,
  paid_by_user_id uuid references app_user,
  paid_method text check (paid_method in ('cash', 'card', 'qr')),
  reference text,
  paid_at timestamptz,
  created_at timestamptz not null,
  check ((paid_at is not null) = (status = 'paid'))
);
create index refund_ticket_index on refund (ticket_id);
create index refund_due_index on refund (company_id, id) where status = 'due';
