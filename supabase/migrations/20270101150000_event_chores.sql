-- A chore does a bounded share of its work and returns how much that was. The jobs function repeats it until zero.

create function public.end_past_events() returns int
language sql security definer set search_path = '' as $$
  with ended as (
    update public.events set status = 'ended'
    where id = any (array(
      select id from public.events where status = 'published' and end_at <= now()
      limit 500 for no key update skip locked))
    returning id)
  select count(*)::int from ended
$$;

-- The start that an event's holders were last reminded of. Moving the event makes it differ, which earns a new reminder.
create table private.reminded_starts (
  event_id uuid primary key references public.events on delete cascade,
  start_at timestamptz not null
);

create index on public.events (start_at) where status = 'published';

-- Goes to those who hold a ticket 24 hours ahead. Whoever books later has only just had their confirmation.
create function public.send_reminders() returns int
language sql security definer set search_path = '' as $$
  with due as (
    select id, start_at, sold_count from public.events event
    where status = 'published' and start_at > now() and start_at <= now() + interval '24 hours'
      and not exists (select from private.reminded_starts where event_id = event.id and start_at = event.start_at)
    order by start_at
    limit 500 for no key update skip locked),
  marked as (
    insert into private.reminded_starts as reminded
    select id, start_at from (select *, sum(sold_count) over (order by start_at, id) as tickets from due) counted
    where tickets <= 10000
    on conflict (event_id) do update set start_at = excluded.start_at where reminded.start_at <> excluded.start_at
    returning event_id),
  sent as (
    insert into public.notifications (user_id, kind, data)
    select distinct on (event.id, ticket.holder_id)
      ticket.holder_id, 'reminder', private.event_notice(event) || jsonb_build_object('orderId', ticket.order_id)
    from marked
    join public.events event on event.id = marked.event_id
    join public.tickets ticket on ticket.event_id = event.id and ticket.status = 'valid'
    order by event.id, ticket.holder_id, ticket.serial)
  select count(*)::int from marked
$$;

grant execute on function public.end_past_events, public.send_reminders to service_role;
