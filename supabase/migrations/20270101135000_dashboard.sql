create index paid_orders on public.orders (event_id, paid_at) include (quantity, amount_cents, refunded_cents, fee_cents)
  where status = 'paid';
create index tickets_given_back on public.tickets (event_id) where status in ('refunded', 'void');

-- A suspended event stays with the upcoming ones until its end, since staff may yet restore it.
create function private.dashboard_section(event public.events) returns text
language sql stable as $$
  select case
    when event.status = 'draft' then 'drafts'
    when event.status in ('published', 'suspended') and event.end_at > now() then 'upcoming'
    else 'past'
  end
$$;

-- What remains after refunds.
create function private.takings(events uuid[]) returns jsonb
language plpgsql stable as $$
begin
  return (
    select jsonb_build_object(
      'grossCents', coalesce(sum(amount_cents - refunded_cents), 0),
      'netCents', coalesce(sum(amount_cents - refunded_cents - fee_cents), 0))
    from public.orders where event_id = any (events) and status = 'paid');
end $$;

-- Tickets still held, by the day on which they were bought, for the seven days up to `last_day`.
create function private.sales_by_day(events uuid[], last_day date, zone text) returns jsonb
language plpgsql stable as $$
declare
  midnights timestamptz[] := array(
    select (last_day + shift)::timestamp at time zone zone from generate_series(-6, 1) shift);
begin
  return (
    select jsonb_agg(jsonb_build_object('day', last_day - 7 + day, 'tickets', coalesce(tickets, 0)) order by day)
    from generate_series(1, 7) day
    left join (
      select width_bucket(paid_at, midnights) as day, sum(quantity) as tickets
      from (
        select paid_at, quantity from public.orders where event_id = any (events) and status = 'paid'
        union all
        select bought.paid_at, -1
        from public.tickets ticket join public.orders bought on bought.id = ticket.order_id
        where ticket.event_id = any (events) and ticket.status in ('refunded', 'void') and bought.status = 'paid') sales
      where paid_at >= midnights[1]
      group by 1) sold using (day));
end $$;

create function private.hosted_card(event public.events) returns jsonb
language plpgsql stable as $$
begin
  return private.event_card(event) || private.takings(array[event.id]) || jsonb_build_object('sold', event.sold_count);
end $$;

create function public.hosting_summary() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  host public.profiles := private.require_member(auth.uid());
  zone text := (select time_zone from public.towns where code = host.town_code);
  selling uuid[] := array(
    select id from public.events where organiser_id = host.id and issued_count > 0 and status <> 'cancelled');
begin
  return private.takings(selling) || (
    select jsonb_build_object(
      'sold', coalesce(sum(sold_count), 0),
      'counts', jsonb_build_object(
        'upcoming', count(*) filter (where section = 'upcoming'),
        'drafts', count(*) filter (where section = 'drafts'),
        'past', count(*) filter (where section = 'past')))
    from public.events event, private.dashboard_section(event) as section where organiser_id = host.id
  ) || jsonb_build_object(
    'salesByDay', private.sales_by_day(selling, (now() at time zone zone)::date, zone),
    'payouts', (
      with owed as materialized (
        select state, "amountCents" as cents, ("dueAt" at time zone zone)::date as day
        from public.events event,
          jsonb_to_record(private.payout_state(event)) as (state text, "amountCents" int, "dueAt" timestamptz)
        where event.id = any (selling))
      select jsonb_build_object(
        'dueCents', coalesce(sum(cents) filter (where state in ('due', 'queued')), 0),
        'heldCents', coalesce(sum(cents) filter (where state = 'held'), 0),
        'paidCents', coalesce(sum(cents) filter (where state = 'paid'), 0),
        'next', (
          select jsonb_build_object('day', day, 'amountCents', sum(cents))
          from owed where state in ('due', 'queued') group by day order by day limit 1))
      from owed));
end $$;

-- Twenty at a time: upcoming events soonest first, drafts and past events latest first.
create function public.hosted_events(section text, after jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  host uuid := (private.require_member(auth.uid())).id;
  last_rank numeric := after ->> 0;
  last_id uuid := after ->> 1;
begin
  if section is null or section not in ('upcoming', 'drafts', 'past') or num_nulls(after, last_rank, last_id) in (1, 2) then
    perform private.refuse('invalid_input');
  end if;

  return (
    select jsonb_build_object(
      'events', coalesce(jsonb_agg(private.hosted_card(event) order by place) filter (where place <= 20), '[]'),
      'next', case when count(*) > 20 then jsonb_agg(jsonb_build_array(rank::text, (event).id) order by place) -> 19 end)
    from (
      select event, rank, row_number() over (order by rank, event.id) as place
      from public.events event, lateral (
        select case section
          when 'upcoming' then extract(epoch from event.start_at)
          when 'past' then -extract(epoch from event.start_at)
          else -extract(epoch from event.created_at)
        end as rank) ranked
      where event.organiser_id = host and private.dashboard_section(event) = section
        and (after is null or (rank, event.id) > (last_rank, last_id))
      order by rank, event.id limit 21) page);
end $$;

-- One event as its organiser edits and follows it.
create function public.hosted_event(event_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_column
declare
  event public.events;
begin
  select * into event from public.events where id = hosted_event.event_id and organiser_id = private.member_id();
  if not found then perform private.refuse('event_not_found', 404); end if;

  return private.hosted_card(event) || jsonb_build_object(
    'description', event.description,
    'venue', (
      select private.venue_fields(venue, town) from public.event_addresses venue, public.towns town
      where venue.event_id = event.id and town.code = event.town_code),
    'held', private.held_seats(event.id),
    'arrived', (select count(*) from public.tickets where event_id = event.id and status = 'used'),
    'payout', private.payout_state(event)
      || jsonb_build_object('day', (private.payout_due_at(event) at time zone event.time_zone)::date),
    'salesByDay', private.sales_by_day(
      array[event.id], (least(now(), event.start_at) at time zone event.time_zone)::date, event.time_zone));
end $$;

grant execute on function public.hosting_summary, public.hosted_events, public.hosted_event to authenticated;
