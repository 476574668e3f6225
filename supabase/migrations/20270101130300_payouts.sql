-- Events that have taken money and await their payout, so that the job never reads through every past event.
create table private.events_to_pay_out (event_id uuid primary key references public.events on delete cascade);

create function private.await_payout() returns trigger
language plpgsql as $$
begin
  insert into private.events_to_pay_out values (new.event_id) on conflict do nothing;
  return null;
end $$;

create trigger await_payout after insert or update of status on public.orders
  for each row when (new.status = 'paid' and new.amount_cents > 0) execute function private.await_payout();

create function private.organiser_net(event uuid) returns int
language sql stable as $$
  select coalesce(sum(amount_cents - refunded_cents - fee_cents), 0)::int
  from public.orders where event_id = event and status = 'paid'
$$;

create function private.payout_due_at(event public.events) returns timestamptz
language sql stable as $$
  select event.end_at + interval '48 hours'
$$;

create function private.is_payout_held(event public.events) returns boolean
language sql stable as $$
  select event.status = 'suspended'
    or exists (select from public.profiles where id = event.organiser_id and suspended_at is not null)
    or (select count(distinct reporter_id) from public.reports where event_id = event.id and status = 'open') >= 3
$$;

-- Once the payout is queued, the money that a refund would return is no longer Lampion's to send.
create function private.are_refunds_open(event uuid) returns boolean
language sql stable as $$
  select not exists (select from public.payouts where event_id = event)
$$;

create function private.payout_state(event public.events) returns jsonb
language plpgsql stable as $$
declare
  payout public.payouts;
  amount int;
begin
  select * into payout from public.payouts where event_id = event.id;
  amount := coalesce(payout.amount_cents, private.organiser_net(event.id));
  return jsonb_build_object(
    'state', case
      when payout.paid_at is not null then 'paid'
      when amount = 0 then 'none'
      when private.is_payout_held(event) then 'held'
      when payout.id is not null then 'queued'
      else 'due'
    end,
    'amountCents', amount,
    'dueAt', private.payout_due_at(event));
end $$;

create function public.queue_due_payouts() returns void
language plpgsql security definer set search_path = '' as $$
declare
  due uuid[];
begin
  -- Locked in a statement of its own, so that the next one counts every refund made up to then.
  due := array(
    select event.id from private.events_to_pay_out join public.events event on event.id = event_id
    where private.payout_due_at(event) <= now() and not private.is_payout_held(event)
    limit 1000 for no key update of event skip locked);

  insert into public.payouts (event_id, amount_cents)
  select event, net from unnest(due) as event, private.organiser_net(event) as net where net > 0
  on conflict do nothing;
  delete from private.events_to_pay_out where event_id = any (due);
end $$;

grant execute on function public.queue_due_payouts to service_role;
