-- Every change to an event's seats or money takes this lock first, so they happen one at a time.
create function private.lock_seats(event_id uuid) returns public.events
language plpgsql as $$
declare
  event public.events;
begin
  select * into event from public.events where id = event_id for no key update;
  return event;
end $$;

create function private.hold_expiry(booking public.orders) returns timestamptz
language sql stable as $$
  select booking.created_at + private.hold_duration()
$$;

create function private.has_lapsed(booking public.orders) returns boolean
language sql stable as $$
  select booking.status = 'pending' and booking.created_at <= now() - private.hold_duration()
$$;

create function private.order_summary(booking public.orders) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', booking.id,
    'eventId', booking.event_id,
    'status', case when private.has_lapsed(booking) then 'failed' else booking.status end,
    'quantity', booking.quantity,
    'amountCents', booking.amount_cents,
    'feeCents', booking.fee_cents,
    'expiresAt', private.hold_expiry(booking),
    'failure', case when private.has_lapsed(booking) then 'expired' else booking.failure end)
$$;

create function private.order_notice(booking public.orders, event public.events) returns jsonb
language sql stable as $$
  select private.event_notice(event)
    || jsonb_build_object('orderId', booking.id, 'quantity', booking.quantity, 'amountCents', booking.amount_cents)
$$;

create function private.fulfil_order(order_id uuid, event public.events) returns public.orders
language plpgsql as $$
declare
  booking public.orders;
begin
  update public.orders set status = 'paid', paid_at = now() where id = order_id returning * into booking;
  perform private.issue_tickets(booking);
  perform private.notify(booking.user_id, 'purchase', private.order_notice(booking, event));
  perform private.notify(event.organiser_id, 'sale', private.order_notice(booking, event));
  return booking;
end $$;

-- Releases the seats. The job cancels the payment, and refunds it if it went through after all.
create function private.fail_order(order_id uuid, reason public.order_failure) returns public.orders
language plpgsql as $$
declare
  booking public.orders;
begin
  update public.orders set status = 'failed', failure = reason where id = order_id returning * into booking;
  if booking.payment_intent_id is not null then
    perform private.enqueue('close_payment', jsonb_build_object('paymentId', booking.payment_intent_id));
  end if;
  return booking;
end $$;

-- The seats of a locked event that nobody else has bought or holds. It reads the real clock, because now() stood still
-- while this transaction waited for the lock.
create function private.seats_open_to(event public.events, buyer uuid) returns int
language plpgsql as $$
declare
  oldest_live timestamptz := clock_timestamp() - private.hold_duration();
begin
  return event.capacity - event.sold_count - (
    select coalesce(sum(quantity), 0) from public.orders
    where event_id = event.id and status = 'pending' and user_id <> buyer and created_at > oldest_live);
end $$;

-- Why this person cannot have this many seats, or null if they can.
create function private.quantity_refusal(event public.events, buyer uuid, quantity int) returns text
language plpgsql as $$
begin
  if quantity > private.seats_open_to(event, buyer) then return 'not_enough_seats'; end if;
  if event.price_cents = 0 and quantity + (
    select count(*) from public.tickets where holder_id = buyer and event_id = event.id and status in ('valid', 'used')
  ) > 10 then
    return 'free_ticket_limit';
  end if;
  return null;
end $$;

-- Returns `{ order }`, or `{ earlierPaymentId }` when the buyer's pending order may have been paid: the caller then
-- asks the provider, outside the lock, and comes back.
create function public.create_order(
  actor uuid, event_id uuid, quantity int, request_id uuid, payments_open boolean, expected_price_cents int default null
) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  event public.events;
  booking public.orders;
  earlier public.orders;
  refusal text;
  amount int;
begin
  -- Waits for a deletion of this account that is under way, which would otherwise miss the new order.
  perform from public.profiles where id = actor for share;
  perform private.require_member(actor);
  if not private.within_rate('create_order', actor::text, 60, '1 minute') then
    perform private.refuse('rate_limited', 429);
  end if;
  event := private.lock_seats(event_id);

  select * into booking from public.orders made where made.user_id = actor and made.request_id = request_id;
  if (booking.event_id, booking.quantity) = (event_id, quantity) then
    return jsonb_build_object('order', private.order_summary(booking));
  end if;

  if event.id is null or not private.can_reach_event(event, actor) then
    perform private.refuse('event_not_found', 404);
  end if;
  select * into earlier from public.orders made
  where made.event_id = event_id and made.user_id = actor and made.status = 'pending';

  refusal := coalesce(
    private.booking_refusal(event, actor),
    case when event.price_cents <> expected_price_cents then 'price_changed' end,
    case when event.price_cents > 0 and not payments_open then 'payments_closed' end,
    private.quantity_refusal(event, actor, quantity));
  if refusal is not null then perform private.refuse(refusal, 409); end if;

  if earlier.payment_intent_id is not null and payments_open then
    return jsonb_build_object('earlierPaymentId', earlier.payment_intent_id);
  elsif private.has_lapsed(earlier) then
    perform private.fail_order(earlier.id, 'expired');
  elsif earlier.id is not null then
    perform private.fail_order(earlier.id, 'abandoned');
  end if;

  amount := event.price_cents * quantity;
  insert into public.orders (user_id, event_id, request_id, quantity, amount_cents, fee_cents)
  values (actor, event_id, request_id, quantity, amount, private.platform_fee(amount))
  on conflict on constraint orders_user_id_request_id_key do nothing
  returning * into booking;
  if not found then perform private.refuse('request_reused', 409); end if;

  if amount = 0 then booking := private.fulfil_order(booking.id, event); end if;
  return jsonb_build_object('order', private.order_summary(booking));
end $$;

grant execute on function public.create_order to service_role;
