-- The id is chosen by the phone, so that a retry does not count twice towards the flag.
create function public.report_event(
  actor uuid, report_id uuid, event_id uuid, reason public.report_reason, note text
) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  event public.events;
  earlier uuid[];
begin
  perform private.require_active_member(actor);
  select * into event from public.events where id = event_id for no key update;

  earlier := array(select id from public.reports filed where filed.reporter_id = actor and filed.event_id = event_id);
  if report_id = any (earlier) then return jsonb_build_object('reportId', report_id); end if;

  if event.id is null or event.status = 'draft' or not private.can_reach_event(event, actor) then
    perform private.refuse('event_not_found', 404);
  end if;
  if event.organiser_id = actor then perform private.refuse('own_event', 409); end if;
  if cardinality(earlier) >= 3 then perform private.refuse('already_reported', 409); end if;
  if not private.within_rate('report_event', actor::text, 20, '1 day') then
    perform private.refuse('report_limit', 429);
  end if;

  -- Dated under the lock, so that "every report up to the last one read" never takes in an unread one.
  insert into public.reports (id, reporter_id, event_id, reason, note, created_at)
  values (report_id, actor, event_id, reason, note, clock_timestamp())
  on conflict do nothing;
  if not found then perform private.refuse('request_reused', 409); end if;
  return jsonb_build_object('reportId', report_id);
end $$;

grant execute on function public.report_event to service_role;
