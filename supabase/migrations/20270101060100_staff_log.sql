create type public.staff_action as enum (
  'event_featured', 'event_unfeatured', 'event_suspended', 'event_restored', 'event_cancelled',
  'reports_actioned', 'reports_dismissed', 'identity_verified', 'identity_rejected', 'birth_date_corrected',
  'user_suspended', 'user_restored', 'refund_retried', 'payout_retried', 'thread_closed');

-- Names are looked up when the log is read, never copied into it, since accounts get deleted.
create table private.staff_decisions (
  id uuid primary key default gen_random_uuid(),
  -- Null when the schedule decided.
  staff_id uuid references public.profiles,
  action public.staff_action not null,
  -- The person concerned: for an event, its organiser.
  user_id uuid not null references public.profiles,
  event_id uuid references public.events,
  reason text,
  created_at timestamptz not null default clock_timestamp()
);
create index on private.staff_decisions (created_at, id);
create index on private.staff_decisions (staff_id);
create index on private.staff_decisions (user_id, created_at);
create index on private.staff_decisions (event_id, created_at);

-- Every decision passes through here, so none can be about its own author.
create function private.record_decision(
  actor uuid, action public.staff_action, person uuid, event uuid default null, reason text default null
) returns void
language plpgsql as $$
begin
  if actor = person then perform private.refuse('own_case', 403); end if;
  insert into private.staff_decisions (staff_id, action, user_id, event_id, reason)
  values (actor, action, person, event, reason);
end $$;

-- A reason is free text, and may well name the person.
create function private.forget_reasons() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.staff_decisions set reason = null where user_id = new.id and reason is not null;
  return null;
end $$;

create trigger forget_reasons after update of deleted_at on public.profiles
  for each row when (new.deleted_at is not null) execute function private.forget_reasons();
