-- Voids every ticket, and queues one refund per order and one notice per holder. Asking again changes nothing.
create function private.cancel_event(event_id uuid) returns void
language plpgsql as $$
#variable_conflict use_column
declare
  event public.events := private.lock_seats(cancel_event.event_id);
  notice jsonb := private.event_notice(event);
begin
  if event.status = 'cancelled' then return; end if;
  perform private.require_cancellable(event);

  update public.events set status = 'cancelled', featured = false, sold_count = 0 where id = event.id;
  perform private.fail_order(id, 'expired') from public.orders where event_id = event.id and status = 'pending';

  insert into public.refunds (order_id, reason, amount_cents)
  select id, 'event_cancelled', amount_cents - refunded_cents from public.orders
  where event_id = event.id and status = 'paid' and amount_cents > refunded_cents;

  perform private.notify(holder_id, 'event_cancelled', notice || jsonb_build_object(
    'quantity', count(*),
    'amountCents', sum((select amount_cents / quantity from public.orders where id = order_id))))
  from public.tickets where event_id = event.id and status in ('valid', 'used')
  group by holder_id;

  update public.orders set status = 'refunded', refunded_cents = amount_cents, fee_cents = 0
  where event_id = event.id and status = 'paid';
  update public.tickets set status = 'void' where event_id = event.id and status in ('valid', 'used');
end $$;

create function private.require_cancellable(event public.events) returns void
language plpgsql stable as $$
begin
  if event.status = 'draft' then perform private.refuse('event_draft', 409); end if;
  if not private.are_refunds_open(event.id) then perform private.refuse('refunds_closed', 409); end if;
end $$;

-- Refuses whatever cancelling would refuse, so that nobody is asked to confirm in vain.
create function public.preview_cancellation(actor uuid, event_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_column
declare
  event public.events;
  refund_cents int;
begin
  perform private.require_active_member(actor);
  select * into event from public.events where id = preview_cancellation.event_id and organiser_id = actor;
  if not found then perform private.refuse('event_not_found', 404); end if;
  perform private.require_cancellable(event);

  select coalesce(sum(amount_cents - refunded_cents), 0) into refund_cents
  from public.orders where event_id = event.id and status = 'paid';
  -- After the end, the only point of cancelling is to give the money back.
  if private.current_status(event) = 'ended' and refund_cents = 0 then perform private.refuse('event_ended', 409); end if;

  return (
    select jsonb_build_object('people', count(distinct holder_id), 'tickets', count(*), 'refundCents', refund_cents)
    from public.tickets where event_id = event.id and status in ('valid', 'used'));
end $$;

create function public.cancel_own_event(actor uuid, event_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  outcome jsonb;
begin
  perform private.lock_seats(event_id);
  outcome := public.preview_cancellation(actor, event_id);
  perform private.cancel_event(event_id);
  return outcome;
end $$;

grant execute on function public.preview_cancellation, public.cancel_own_event to service_role;
