create function private.require_own_order(actor uuid, order_id uuid) returns public.orders
language plpgsql stable as $$
declare
  booking public.orders;
begin
  perform private.require_member(actor);
  select * into booking from public.orders where id = order_id and user_id = actor;
  if not found then perform private.refuse('order_not_found', 404); end if;
  return booking;
end $$;

-- What the provider needs to take an order's payment, and that payment's id if it already has one.
create function public.payment_terms(actor uuid, order_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  booking public.orders := private.require_own_order(actor, order_id);
  event public.events;
begin
  select * into event from public.events where id = booking.event_id;
  if event.status <> 'published' then perform private.refuse('event_' || event.status, 409); end if;
  if booking.amount_cents = 0 then perform private.refuse('nothing_to_pay', 409); end if;
  if booking.status = 'failed' or private.has_lapsed(booking) then perform private.refuse('order_expired', 409); end if;

  return jsonb_build_object(
    'paymentId', booking.payment_intent_id,
    'amountCents', booking.amount_cents,
    'description', booking.quantity || ' × ' || event.title,
    'language', (select language from public.profiles where id = actor));
end $$;

-- Returns the id of the order's payment. One that is not attached can never be paid, as nobody learns its secret.
create function public.attach_payment(actor uuid, order_id uuid, payment_id text) returns text
language plpgsql security definer set search_path = '' as $$
declare
  attached text;
begin
  update public.orders set payment_intent_id = coalesce(payment_intent_id, payment_id)
  where id = order_id and user_id = actor and status <> 'failed'
  returning payment_intent_id into attached;
  if not found then perform private.refuse('order_expired', 409); end if;
  return attached;
end $$;

-- Returns `{ order }` when the database alone can tell its fate, and `{ paymentId }` when only the provider can.
create function public.review_order(actor uuid, order_id uuid, abandoning boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  booking public.orders := private.require_own_order(actor, order_id);
begin
  if abandoning or private.has_lapsed(booking) then
    perform private.lock_seats(booking.event_id);
    select * into booking from public.orders where id = order_id;
  end if;

  if booking.status = 'pending' and booking.payment_intent_id is not null then
    return jsonb_build_object('paymentId', booking.payment_intent_id);
  elsif private.has_lapsed(booking) then
    booking := private.fail_order(order_id, 'expired');
  elsif booking.status = 'pending' and abandoning then
    booking := private.fail_order(order_id, 'abandoned');
  end if;
  return jsonb_build_object('order', private.order_summary(booking));
end $$;

-- A payment made in time but heard of late is still honoured, unless its seats have gone to someone else.
create function private.can_honour(booking public.orders, event public.events, charged_at timestamptz) returns boolean
language plpgsql as $$
begin
  return private.current_status(event) = 'published'
    and least(charged_at, now()) < private.hold_expiry(booking)
    and booking.quantity <= private.seats_open_to(event, booking.user_id);
end $$;

create function private.refund_late_payment(booking public.orders, event public.events, charged_cents int) returns void
language plpgsql as $$
begin
  insert into public.refunds (order_id, reason, amount_cents) values (booking.id, 'late_payment', charged_cents)
  on conflict do nothing;
  if found then
    perform private.notify(booking.user_id, 'late_payment_refund',
      private.order_notice(booking, event) || jsonb_build_object('amountCents', charged_cents));
  end if;
end $$;

-- The one way in for what the provider says of a payment, whether the webhook, the app or a job asked. It may be
-- repeated in any order. Returns `{ order, queuedWork }`, or null for a payment that no order has.
create function public.record_payment(
  payment_id text, payment_status text, charged_cents int, charged_at timestamptz, abandoning boolean
) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  charged boolean := payment_status = 'succeeded';
  booking public.orders;
  event public.events;
  reason public.order_failure;
begin
  select * into booking from public.orders where payment_intent_id = payment_id;
  if not found then return null; end if;

  reason := case
    when payment_status = 'declined' or (charged and charged_cents <> booking.amount_cents) then 'declined'
    when charged or private.has_lapsed(booking) then 'expired'
    when payment_status = 'cancelled' or abandoning then 'abandoned'
  end;
  -- Polls and repeated webhooks mostly bring no news, and then need not queue for the lock.
  if not ((booking.status = 'pending' and reason is not null) or (booking.status = 'failed' and charged)) then
    return jsonb_build_object('order', private.order_summary(booking), 'queuedWork', false);
  end if;

  event := private.lock_seats(booking.event_id);
  select * into booking from public.orders where id = booking.id;

  if booking.status = 'pending' then
    if charged and charged_cents = booking.amount_cents and private.can_honour(booking, event, charged_at) then
      booking := private.fulfil_order(booking.id, event);
    else
      booking := private.fail_order(booking.id, reason);
    end if;
  end if;
  if booking.status = 'failed' and charged then perform private.refund_late_payment(booking, event, charged_cents); end if;

  return jsonb_build_object('order', private.order_summary(booking), 'queuedWork', true);
end $$;

-- A lapsed order with a payment is left to the job that closes it, which hears from the provider first.
create function public.expire_orders() returns void
language plpgsql security definer set search_path = '' as $$
begin
  -- The clock has already released these seats, so this needs no event's lock and waits for nobody.
  perform private.fail_order(unpaid.id, 'expired') from (
    select id from public.orders lapsed where private.has_lapsed(lapsed) and payment_intent_id is null
    limit 10000 for no key update skip locked) unpaid;

  perform private.enqueue('close_payment', job) from (
    select jsonb_build_object('paymentId', payment_intent_id) as job
    from public.orders lapsed where private.has_lapsed(lapsed) and payment_intent_id is not null
    except select payload from private.outbox where kind = 'close_payment') unqueued;
end $$;

grant execute on function
  public.payment_terms, public.attach_payment, public.review_order, public.record_payment, public.expire_orders
  to service_role;
