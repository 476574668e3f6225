-- A decision locks its subject, then checks that it is still to be made. So two staff get one outcome.

create function private.lock_event_for_staff(actor uuid, event_id uuid) returns public.events
language plpgsql as $$
declare
  event public.events;
begin
  perform private.require_staff(actor);
  event := private.lock_seats(event_id);
  if event.id is null or event.status = 'draft' then perform private.refuse('event_not_found', 404); end if;
  -- Before anything else, or another refusal would tell its organiser whether it has been reported.
  if event.organiser_id = actor then perform private.refuse('own_case', 403); end if;
  return event;
end $$;

create function private.lock_person_for_staff(actor uuid, user_id uuid) returns public.profiles
language plpgsql as $$
declare
  person public.profiles;
begin
  -- The actor too, or two staff could suspend each other and leave nobody to undo it.
  perform from public.profiles where id in (actor, user_id) order by id for no key update;
  perform private.require_staff(actor);
  select * into person from public.profiles where id = user_id and deleted_at is null;
  if not found then perform private.refuse('person_not_found', 404); end if;
  return person;
end $$;

create function private.can_be_featured(event public.events) returns boolean
language sql stable as $$
  select event.visibility = 'public' and event.status = 'published' and event.start_at > now()
$$;

create function public.feature_event(actor uuid, event_id uuid, featured boolean) returns void
language plpgsql security definer set search_path = '' as $$
declare
  event public.events := private.lock_event_for_staff(actor, event_id);
  action public.staff_action := case when featured then 'event_featured' else 'event_unfeatured' end;
begin
  if featured and not private.can_be_featured(event) then perform private.refuse('cannot_feature', 409); end if;
  if featured = event.featured then perform private.refuse('already_decided', 409); end if;

  perform private.record_decision(actor, action, event.organiser_id, event.id);
  update public.events set featured = feature_event.featured where id = event.id;
  if featured then perform private.notify(event.organiser_id, 'own_event_featured', private.event_notice(event)); end if;
end $$;

-- Decides the open reports filed up to `read_up_to`. Later ones stay open, and so do the actor's own.
create function public.decide_reports(
  actor uuid, event_id uuid, outcome public.report_status, read_up_to timestamptz default 'infinity'
) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_column
declare
  event public.events := private.lock_event_for_staff(actor, decide_reports.event_id);
  reporters uuid[];
begin
  with decided as (
    update public.reports set status = outcome, decided_at = now()
    where event_id = event.id and status = 'open' and created_at <= read_up_to and reporter_id <> actor
    returning reporter_id)
  select array_agg(distinct reporter_id) into reporters from decided;

  if reporters is null then
    perform from public.reports where event_id = event.id and status = 'open' and reporter_id = actor;
    if found then perform private.refuse('own_case', 403); end if;
    perform private.refuse('already_decided', 409);
  end if;

  perform private.record_decision(actor, ('reports_' || outcome)::public.staff_action, event.organiser_id, event.id);
  perform private.notify(reporter, 'report_decided', private.event_notice(event) || jsonb_build_object('outcome', outcome))
  from unnest(reporters) as reporter;
end $$;

create function public.decide_verification(
  actor uuid, verification_id uuid, outcome public.verification_status, reason text default null
) returns void
language plpgsql security definer set search_path = '' as $$
declare
  person public.profiles := private.lock_person_for_staff(
    actor, (select user_id from public.verifications where id = verification_id));
  sent public.verifications;
begin
  select * into sent from public.verifications where id = verification_id and status = 'pending';
  if not found then perform private.refuse('already_decided', 409); end if;

  perform private.record_decision(actor, ('identity_' || outcome)::public.staff_action, person.id, reason => reason);
  update public.verifications
  set (status, reason, reviewed_by, decided_at, id_image_url, selfie_url)
    = (outcome, decide_verification.reason, actor, now(), null, null)
  where id = sent.id;
  update public.profiles set id_status = outcome::text::public.id_status where id = person.id;

  perform private.discard_file('identity', path) from unnest(array[sent.id_image_url, sent.selfie_url]) as path;
  perform private.notify(person.id, 'id_' || outcome, jsonb_strip_nulls(jsonb_build_object('reason', reason)));
end $$;

create function public.correct_birth_date(actor uuid, user_id uuid, birth_date date) returns void
language plpgsql security definer set search_path = '' as $$
declare
  person public.profiles := private.lock_person_for_staff(actor, user_id);
begin
  perform private.require_adult(birth_date, (select time_zone from public.towns where code = person.town_code));
  if birth_date = person.birth_date then return; end if;

  perform private.record_decision(actor, 'birth_date_corrected', person.id);
  update public.profiles set birth_date = correct_birth_date.birth_date where id = person.id;
end $$;

create function public.retry_failing_transfer(actor uuid, transfer_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  owed private.unpaid_transfers;
begin
  perform private.require_staff(actor);
  select * into owed from private.unpaid_transfers where id = transfer_id;
  perform private.retry_transfer(owed.kind::text, transfer_id);
  perform private.record_decision(
    actor, (owed.kind || '_retried')::public.staff_action, owed.recipient_id, owed.event_id);
end $$;

grant execute on function
  public.feature_event, public.decide_reports, public.decide_verification, public.correct_birth_date,
  public.retry_failing_transfer
to service_role;
