-- How a suspended event came to be so.
create table private.event_suspensions (
  event_id uuid primary key references public.events on delete cascade,
  -- It had already started, so the schedule leaves it to staff, with its payout held.
  after_start boolean not null,
  -- It followed its organiser's account, and comes back with it.
  with_account boolean not null default false
);

create function private.track_suspension() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.status = 'suspended' then
    insert into private.event_suspensions values (new.id, new.start_at <= now());
  else
    delete from private.event_suspensions where event_id = new.id;
  end if;
  return null;
end $$;

create trigger track_suspension after update of status on public.events
  for each row when ((old.status = 'suspended') <> (new.status = 'suspended'))
  execute function private.track_suspension();

create index on public.events (start_at, id) where status = 'suspended';

create function private.was_suspended_at_start(event public.events) returns boolean
language sql stable as $$
  select event.status = 'suspended' and event.start_at <= now()
    and not exists (select from private.event_suspensions where event_id = event.id and after_start)
$$;

-- Once it is over, its holders have nothing to do about it.
create function private.tell_holders(event public.events, kind text) returns void
language sql as $$
  insert into public.notifications (user_id, kind, data)
  select id, kind, (select private.event_notice(event)) from public.profiles
  where event.end_at > now() and deleted_at is null
    and id in (select holder_id from public.tickets where event_id = event.id and status in ('valid', 'used'))
$$;

create function private.begin_suspension(actor uuid, event public.events, reason text) returns void
language sql as $$
  select private.record_decision(actor, 'event_suspended', event.organiser_id, event.id, reason);
  update public.events set status = 'suspended', featured = false where id = event.id;
  select private.tell_holders(event, 'event_suspended');
  select private.notify(
    event.organiser_id, 'own_event_suspended', private.event_notice(event) || jsonb_build_object('reason', reason));
$$;

create function private.lift_suspension(actor uuid, event public.events, reason text) returns void
language sql as $$
  select private.record_decision(actor, 'event_restored', event.organiser_id, event.id, reason);
  update public.events set status = 'published' where id = event.id;
  select private.tell_holders(event, 'event_restored');
  select private.notify(event.organiser_id, 'own_event_restored', private.event_notice(event));
$$;

create function private.cancel_after_suspension(actor uuid, event public.events, reason text) returns void
language sql as $$
  select private.record_decision(actor, 'event_cancelled', event.organiser_id, event.id, reason);
  select private.cancel_event(event.id);
  select private.notify(
    event.organiser_id, 'own_event_cancelled', private.event_notice(event) || jsonb_build_object('reason', reason));
$$;

-- With `reports_read_up_to`, the suspension is the answer to those reports, and fails if a colleague has decided them.
create function public.suspend_event(actor uuid, event_id uuid, reason text, reports_read_up_to timestamptz default null)
returns void
language plpgsql security definer set search_path = '' as $$
declare
  event public.events := private.lock_event_for_staff(actor, event_id);
begin
  if event.status = 'suspended' then perform private.refuse('already_decided', 409); end if;
  if event.status = 'cancelled' then perform private.refuse('event_cancelled', 409); end if;
  if reports_read_up_to is not null then
    perform public.decide_reports(actor, event.id, 'actioned', reports_read_up_to);
  end if;
  perform private.begin_suspension(actor, event, reason);
end $$;

create function public.restore_event(actor uuid, event_id uuid, reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  host public.profiles;
  event public.events;
begin
  -- Locked before the event, as suspending an account does, so that it cannot be suspended meanwhile.
  select * into host from public.profiles
  where id = (select organiser_id from public.events where id = event_id) for share;
  event := private.lock_event_for_staff(actor, event_id);

  if event.status <> 'suspended' then perform private.refuse('already_decided', 409); end if;
  if private.was_suspended_at_start(event) then perform private.refuse('restore_too_late', 409); end if;
  if host.suspended_at is not null and host.deleted_at is null then
    perform private.refuse('organiser_suspended', 409);
  end if;
  perform private.lift_suspension(actor, event, reason);
end $$;

create function public.cancel_suspended_event(actor uuid, event_id uuid, reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  event public.events := private.lock_event_for_staff(actor, event_id);
begin
  if event.status <> 'suspended' then perform private.refuse('already_decided', 409); end if;
  perform private.cancel_after_suspension(actor, event, reason);
end $$;

create function public.suspend_user(actor uuid, user_id uuid, reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  person public.profiles := private.lock_person_for_staff(actor, user_id);
  event public.events;
begin
  if person.suspended_at is not null then perform private.refuse('already_decided', 409); end if;
  perform private.record_decision(actor, 'user_suspended', person.id, reason => reason);
  update public.profiles set suspended_at = now() where id = person.id;

  for event in
    select * from public.events where organiser_id = person.id and status = 'published' and end_at > now()
    order by id for no key update
  loop
    perform private.begin_suspension(actor, event, reason);
    update private.event_suspensions set with_account = true where event_id = event.id;
  end loop;
  perform private.notify(person.id, 'account_suspended', jsonb_build_object('reason', reason));
end $$;

create function public.restore_user(actor uuid, user_id uuid, reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  person public.profiles := private.lock_person_for_staff(actor, user_id);
  event public.events;
begin
  if person.suspended_at is null then perform private.refuse('already_decided', 409); end if;
  perform private.record_decision(actor, 'user_restored', person.id, reason => reason);
  update public.profiles set suspended_at = null where id = person.id;

  for event in
    select * from public.events
    where organiser_id = person.id and status = 'suspended' and not private.was_suspended_at_start(events)
      and id in (select event_id from private.event_suspensions where with_account)
    order by id for no key update
  loop
    perform private.lift_suspension(actor, event, reason);
  end loop;
  perform private.notify(person.id, 'account_restored');
end $$;

-- A chore: it stops at 5,000 tickets, and returns how many events it cancelled.
create function public.cancel_events_suspended_at_start() returns int
language plpgsql security definer set search_path = '' as $$
declare
  event public.events;
  cancelled int := 0;
  tickets int := 0;
begin
  for event in
    select * from public.events
    where status = 'suspended' and start_at <= now() and private.was_suspended_at_start(events)
      and private.are_refunds_open(id)
    order by start_at limit 100 for no key update skip locked
  loop
    tickets := tickets + event.sold_count;
    exit when tickets > 5000;
    perform private.cancel_after_suspension(null, event, null);
    cancelled := cancelled + 1;
  end loop;
  return cancelled;
end $$;

grant execute on function
  public.suspend_event, public.restore_event, public.cancel_suspended_event, public.suspend_user, public.restore_user,
  public.cancel_events_suspended_at_start
to service_role;
