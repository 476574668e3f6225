-- A free ticket can go back until the end. One ordered before a change of date or place can until the start, and for
-- 48 hours in any case, or an organiser could keep the money by moving the event to this very minute.
create function private.is_returnable(ticket public.tickets) returns boolean
language sql stable as $$
  select ticket.status = 'valid' and case
    when booking.amount_cents = 0 then event.end_at > now()
    else (booking.created_at < event.rescheduled_at) is true
      and now() < greatest(event.start_at, event.rescheduled_at + interval '48 hours')
      and private.are_refunds_open(event.id)
  end
  from public.orders booking join public.events event on event.id = booking.event_id
  where booking.id = ticket.order_id
$$;

-- The ticket as it stands once its event is locked. Its own lock keeps the door from checking it in meanwhile.
create function private.lock_ticket_seat(ticket_id uuid) returns public.tickets
language plpgsql as $$
declare
  ticket public.tickets;
begin
  perform private.lock_seats(event_id) from public.tickets where id = ticket_id;
  select * into ticket from public.tickets where id = ticket_id for no key update;
  return ticket;
end $$;

-- Refunds a locked ticket at the price paid and frees its seat. Asking again changes nothing.
create function private.take_ticket_back(ticket public.tickets, reason public.refund_reason) returns jsonb
language plpgsql as $$
declare
  price int := (select amount_cents / quantity from public.orders where id = ticket.order_id);
  reply jsonb := jsonb_build_object('refundCents', price);
  event public.events;
begin
  if ticket.status = 'refunded' then return reply; end if;
  if ticket.status = 'void' then perform private.refuse('ticket_void', 409); end if;
  if not private.are_refunds_open(ticket.event_id) then perform private.refuse('refunds_closed', 409); end if;

  update public.events set sold_count = sold_count - 1 where id = ticket.event_id returning * into event;
  update public.tickets set status = 'refunded' where id = ticket.id;
  update public.orders set
    refunded_cents = refunded_cents + price,
    fee_cents = private.platform_fee(amount_cents - refunded_cents - price),
    status = case
      when exists (select from public.tickets kept where kept.order_id = ticket.order_id and kept.status <> 'refunded')
      then status else 'refunded' end
  where id = ticket.order_id;

  if price > 0 then
    insert into public.refunds (order_id, ticket_id, reason, amount_cents)
    values (ticket.order_id, ticket.id, reason, price);
  end if;
  -- Someone who gives a free ticket back has nothing to learn from a notice.
  if price > 0 or reason <> 'returned' then
    perform private.notify(ticket.holder_id, 'refund', private.event_notice(event)
      || jsonb_build_object('orderId', ticket.order_id, 'quantity', 1, 'amountCents', price));
  end if;
  return reply;
end $$;

create function public.return_ticket(actor uuid, ticket_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  ticket public.tickets;
begin
  perform private.require_member(actor);
  ticket := private.lock_ticket_seat(ticket_id);
  if ticket.holder_id is distinct from actor then perform private.refuse('ticket_not_found', 404); end if;
  if ticket.status <> 'refunded' and not private.is_returnable(ticket) then
    perform private.refuse('ticket_not_returnable', 409);
  end if;
  return private.take_ticket_back(ticket, 'returned');
end $$;

create function public.refund_ticket(actor uuid, ticket_id uuid, bar boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  ticket public.tickets;
begin
  perform private.require_active_member(actor);
  ticket := private.lock_ticket_seat(ticket_id);
  perform from public.events where id = ticket.event_id and organiser_id = actor;
  if not found then perform private.refuse('ticket_not_found', 404); end if;

  if bar then
    insert into public.barred_guests (event_id, user_id) values (ticket.event_id, ticket.holder_id)
    on conflict do nothing;
    perform private.fail_order(id, 'expired') from public.orders
    where event_id = ticket.event_id and user_id = ticket.holder_id and status = 'pending';
  end if;
  return private.take_ticket_back(ticket, 'by_organiser');
end $$;

-- Lets the holder of `ticket_id` book its event again. `actor` must be the event's organiser. Idempotent.
create function public.unbar_guest(actor uuid, ticket_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  ticket public.tickets;
begin
  perform private.require_active_member(actor);
  select * into ticket from public.tickets where id = ticket_id;
  if not exists (select from public.events where id = ticket.event_id and organiser_id = actor) then
    perform private.refuse('ticket_not_found', 404);
  end if;

  delete from public.barred_guests where event_id = ticket.event_id and user_id = ticket.holder_id;
end $$;

grant execute on function public.return_ticket, public.refund_ticket, public.unbar_guest to service_role;

-- For an account being deleted. Its orders stay paid, so cancelling the event later still refunds them.
create function private.give_up_tickets(person uuid) returns void
language plpgsql as $$
declare
  concerned uuid[];
begin
  perform from public.profiles where id = person for no key update;
  concerned := array(
    select event_id from public.orders where user_id = person and status = 'pending'
    union
    select event_id from public.tickets ticket join public.events event on event.id = event_id
    where holder_id = person and ticket.status = 'valid' and event.end_at > now()
    order by 1);

  perform private.lock_seats(event) from unnest(concerned) as event;
  perform private.fail_order(id, 'abandoned') from public.orders
  where user_id = person and status = 'pending' and event_id = any (concerned);

  with given_up as (
    update public.tickets set status = 'void'
    where holder_id = person and status = 'valid' and event_id = any (concerned)
    returning event_id)
  update public.events set sold_count = sold_count - freed.seats
  from (select event_id, count(*) as seats from given_up group by event_id) freed
  where id = freed.event_id;
end $$;
