-- One that has started counts too: nobody would be left to open its door.
create function private.unfinished_events(organiser uuid) returns setof public.events
language sql stable as $$
  select * from public.events where organiser_id = organiser and status in ('published', 'suspended') and end_at > now()
$$;

create function public.preview_account_deletion(actor uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object(
    'events', array(
      select jsonb_build_object(
        'event', private.event_card(event),
        'people', (
          select count(distinct holder_id) from public.tickets where event_id = event.id and status in ('valid', 'used')),
        'refundCents', (
          select coalesce(sum(amount_cents - refunded_cents), 0)
          from public.orders where event_id = event.id and status = 'paid'))
      from private.unfinished_events(actor) event
      order by event.start_at),
    'tickets', array(
      select jsonb_build_object(
        'event', private.event_card(event),
        'quantity', count(*),
        'paidCents', sum(booking.amount_cents / booking.quantity),
        'refundable', bool_or(booking.amount_cents > 0 and private.is_returnable(ticket)))
      from public.tickets ticket
      join public.orders booking on booking.id = ticket.order_id
      join public.events event on event.id = ticket.event_id
      where ticket.holder_id = actor and ticket.status = 'valid' and event.end_at > now()
      group by event.id
      order by event.start_at),
    'owedCents', (
      select coalesce(sum((payout ->> 'amountCents')::int), 0)
      from public.events event, private.payout_state(event) as payout
      where event.organiser_id = actor and event.end_at <= now() and payout ->> 'state' <> 'paid'))
$$;

grant execute on function public.preview_account_deletion to service_role;
