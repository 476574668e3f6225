create type public.order_status as enum ('pending', 'paid', 'failed', 'refunded');
create type public.order_failure as enum ('declined', 'abandoned', 'expired');

create function private.platform_fee(amount_cents bigint) returns int
language sql immutable as $$
  select round(amount_cents * 0.08)::int
$$;

create table public.orders (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles,
  event_id uuid not null references public.events,
  -- Chosen by the phone, so that a retry finds the order that it already made.
  request_id uuid not null default gen_random_uuid(),
  quantity int not null check (quantity between 1 and 10),
  amount_cents int not null check (amount_cents >= 0),
  refunded_cents int not null default 0,
  fee_cents int not null,
  payment_intent_id text unique,
  status public.order_status not null default 'pending',
  created_at timestamptz not null default now(),
  paid_at timestamptz,
  failure public.order_failure check (failure is null or status = 'failed'),
  unique (user_id, request_id),
  constraint refunds_within_amount check (refunded_cents between 0 and amount_cents),
  constraint fee_follows_what_remains check (fee_cents = private.platform_fee(amount_cents - refunded_cents))
);
create index on public.orders (event_id);
create unique index one_pending_order on public.orders (event_id, user_id) include (quantity, created_at)
  where status = 'pending';
create index on public.orders (created_at) where status = 'pending';

alter table public.orders enable row level security;
create policy "Buyers and staff read orders" on public.orders for select to authenticated
  using (user_id = (select private.member_id()) or (select private.is_staff(auth.uid())));
grant select on public.orders to authenticated;

create function private.hold_duration() returns interval
language sql immutable as $$
  select interval '15 minutes'
$$;

-- Judged by the clock, so seats come back on time even when the scheduled job is late.
create function private.held_seats(event uuid) returns int
language plpgsql stable as $$
begin
  return (
    select coalesce(sum(quantity), 0) from public.orders
    where event_id = event and status = 'pending' and created_at > now() - private.hold_duration());
end $$;

create function private.seats_left(event public.events) returns int
language sql stable as $$
  select greatest(0, event.capacity - event.sold_count - private.held_seats(event.id))
$$;

create table public.barred_guests (
  event_id uuid not null references public.events,
  user_id uuid not null references public.profiles,
  primary key (event_id, user_id)
);
alter table public.barred_guests enable row level security;
