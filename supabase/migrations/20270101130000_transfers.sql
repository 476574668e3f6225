-- A transfer is money that Lampion owes: a refund or a payout. Its row is written with its cause, and the jobs
-- function has the provider send it.
create type public.transfer_kind as enum ('refund', 'payout');
create type public.refund_reason as enum ('returned', 'by_organiser', 'event_cancelled', 'late_payment');

create table public.refunds (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references public.orders,
  -- Null when all that remains of the order goes back at once.
  ticket_id uuid unique references public.tickets,
  reason public.refund_reason not null,
  amount_cents int not null check (amount_cents > 0),
  attempts int not null default 0,
  last_error text,
  created_at timestamptz not null default now(),
  paid_at timestamptz
);
create index on public.refunds (order_id);
create index on public.refunds (created_at, id) where paid_at is null;
create unique index one_refund_of_what_remains on public.refunds (order_id) where ticket_id is null;

create table public.payouts (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null unique references public.events,
  amount_cents int not null check (amount_cents > 0),
  attempts int not null default 0,
  last_error text,
  created_at timestamptz not null default now(),
  paid_at timestamptz
);
create index on public.payouts (created_at, id) where paid_at is null;

alter table public.refunds enable row level security;
alter table public.payouts enable row level security;

create function private.queue_transfer() returns trigger
language plpgsql as $$
begin
  perform private.enqueue(tg_argv[0], jsonb_build_object('id', new.id));
  return null;
end $$;

create trigger queue after insert on public.refunds
  for each row when (new.paid_at is null) execute function private.queue_transfer('refund');
create trigger queue after insert on public.payouts
  for each row when (new.paid_at is null) execute function private.queue_transfer('payout');

-- The destination is the provider's id of the payment to refund, or of the account to pay.
-- The joins come after the union, which lets the staff's queue read both tables in the order of their indexes.
create view private.unpaid_transfers as
select owed.kind, owed.id, coalesce(bought.event_id, owed.event_id) as event_id,
  coalesce(bought.user_id, event.organiser_id) as recipient_id,
  coalesce(bought.payment_intent_id, host.payout_account_id) as destination,
  owed.amount_cents, owed.attempts, owed.last_error, owed.created_at
from (
  select 'refund'::public.transfer_kind as kind, id, order_id, null::uuid as event_id,
    amount_cents, attempts, last_error, created_at, paid_at
  from public.refunds
  union all
  select 'payout', id, null, event_id, amount_cents, attempts, last_error, created_at, paid_at from public.payouts
) owed
left join public.orders bought on bought.id = owed.order_id
left join public.events event on event.id = owed.event_id
left join public.profiles host on host.id = event.organiser_id
where owed.paid_at is null;

-- What staff should look into. A bank may take a few days, so waiting alone is no fault at first.
create view private.failing_transfers as
select * from private.unpaid_transfers
where (attempts >= 3 and last_error is not null) or created_at < now() - interval '5 days';

-- Safe while a worker still holds the old job: both would use the same idempotency key.
create function private.retry_transfer(kind text, id uuid) returns void
language plpgsql as $$
declare
  job jsonb := jsonb_build_object('id', id);
begin
  perform from private.unpaid_transfers owed where owed.kind::text = retry_transfer.kind and owed.id = retry_transfer.id;
  if not found then perform private.refuse('transfer_not_found', 404); end if;

  delete from private.outbox waiting where waiting.kind = retry_transfer.kind and waiting.payload = job;
  perform private.enqueue(kind, job);
end $$;

-- Counts the attempt before the provider hears of it, so that a worker that dies leaves a trace. Null once paid.
create function public.begin_transfer(transfer_kind public.transfer_kind, transfer_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if transfer_kind = 'refund' then
    update public.refunds set attempts = attempts + 1 where id = transfer_id and paid_at is null;
  else
    -- A hold that begins while the payout awaits a retry still stops it.
    perform private.refuse('payout_held', 409)
    from public.payouts payout join public.events event on event.id = payout.event_id
    where payout.id = transfer_id and payout.paid_at is null and private.is_payout_held(event);
    update public.payouts set attempts = attempts + 1 where id = transfer_id and paid_at is null;
  end if;

  return (
    select jsonb_build_object('destination', destination, 'amountCents', amount_cents, 'isRepeat', attempts > 1)
    from private.unpaid_transfers where kind = transfer_kind and id = transfer_id);
end $$;

-- With neither `paid` nor `error`, the provider has the transfer and the bank has yet to answer.
create function public.record_transfer(
  transfer_kind public.transfer_kind, transfer_id uuid, paid boolean default false, error text default null
) returns void
language plpgsql security definer set search_path = '' as $$
declare
  payout public.payouts;
begin
  if transfer_kind = 'refund' then
    update public.refunds set paid_at = case when paid then now() end, last_error = error
    where id = transfer_id and paid_at is null;
    return;
  end if;

  update public.payouts set paid_at = case when paid then now() end, last_error = error
  where id = transfer_id and paid_at is null
  returning * into payout;

  perform private.notify(event.organiser_id, 'payout',
    private.event_notice(event) || jsonb_build_object('amountCents', payout.amount_cents))
  from public.events event where event.id = payout.event_id and paid;
end $$;

grant execute on function public.begin_transfer, public.record_transfer to service_role;
