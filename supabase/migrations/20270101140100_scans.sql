-- How each scan found its ticket, so that a scan whose reply was lost gets the same answer when it is sent again.
create table private.scans (
  ticket_id uuid not null references public.tickets on delete cascade,
  id uuid not null,
  found_status public.ticket_status not null,
  checked_in_at timestamptz,
  created_at timestamptz not null default now(),
  primary key (ticket_id, id)
);
create index on private.scans (created_at);

create function private.require_open_door(actor uuid, event_id uuid) returns public.events
language plpgsql stable as $$
declare
  event public.events := private.require_doorkeeper(actor, event_id);
begin
  if event.status = 'suspended' then perform private.refuse('event_suspended', 409); end if;
  return event;
end $$;

-- Lets one of this event's tickets in, if it is still valid, and returns the verdict.
create function private.admit(event public.events, admitted uuid, scan_id uuid) returns jsonb
language plpgsql as $$
declare
  ticket public.tickets;
  scan private.scans;
begin
  -- Two phones on one ticket, or a scan and a refund, take turns here.
  select * into ticket from public.tickets where id = admitted for no key update;

  select * into scan from private.scans where ticket_id = ticket.id and id = scan_id;
  if not found then
    insert into private.scans (ticket_id, id, found_status, checked_in_at)
    values (ticket.id, scan_id, ticket.status, case ticket.status when 'valid' then now() else ticket.checked_in_at end)
    returning * into scan;
    if ticket.status = 'valid' then
      update public.tickets set status = 'used', checked_in_at = scan.checked_in_at where id = ticket.id;
    end if;
  end if;

  ticket.status := case scan.found_status when 'valid' then 'used' else scan.found_status end;
  ticket.checked_in_at := scan.checked_in_at;
  return jsonb_build_object(
    'result', case scan.found_status when 'valid' then 'valid' when 'used' then 'already_used' else 'invalid' end,
    'reason', nullif(ticket.status, 'used'),
    'ticket', private.build_attendee_json(ticket, event.time_zone)
      || jsonb_build_object('shortCode', ticket.short_code),
    'arrivals', private.arrivals(event));
end $$;

create function private.ticket_signed_as(code text) returns public.tickets
language plpgsql stable as $$
declare
  ticket public.tickets;
  claimed uuid := split_part(code, '.', 2);
  genuine text := private.sign_ticket(claimed, split_part(code, '.', 3)::uuid);
begin
  -- Comparing digests keeps the time taken from telling how much of a signature is right.
  if extensions.digest(genuine, 'sha256') = extensions.digest(code, 'sha256') then
    select * into ticket from public.tickets where id = claimed;
  end if;
  return ticket;
end $$;

-- A short code is unique only within its event. The organiser's other events are searched too, to say "Wrong event".
create function private.ticket_typed_as(typed text, event public.events) returns public.tickets
language plpgsql as $$
declare
  ticket public.tickets;
begin
  -- Counted first and given back if right, so that past the limit a right guess learns nothing either.
  if not private.within_rate('typed_code', event.organiser_id::text, 10, '1 minute') then
    perform private.refuse('too_many_wrong_codes', 429);
  end if;

  select * into ticket from public.tickets where event_id = event.id and short_code = typed;
  if found then
    update private.rate_counters set uses = uses - 1 where action = 'typed_code' and subject = event.organiser_id::text;
  else
    select * into ticket from public.tickets
    where short_code = typed
      and event_id = any (array(select id from public.events where organiser_id = event.organiser_id));
  end if;
  return ticket;
end $$;

create function public.scan_ticket(actor uuid, event_id uuid, code text, scan_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  event public.events := private.require_open_door(actor, event_id);
  ticket public.tickets;
begin
  if code ~ '^L1\.[0-9A-F]{32}\.[0-9A-F]{32}\.' then
    ticket := private.ticket_signed_as(code);
  elsif char_length(code) = 8 then
    ticket := private.ticket_typed_as(code, event);
  end if;

  if ticket.id is null then return jsonb_build_object('result', 'invalid', 'reason', 'unknown'); end if;
  if ticket.event_id <> event.id then
    -- Someone else's event may be private, so only the organiser's own is named.
    return jsonb_build_object('result', 'wrong_event', 'otherEvent', (
      select private.event_card(other) from public.events other where id = ticket.event_id and organiser_id = actor));
  end if;
  return private.admit(event, ticket.id, scan_id);
end $$;

create function private.require_door_of(actor uuid, ticket_id uuid) returns public.events
language sql stable as $$
  select private.require_open_door(actor, (select event_id from public.tickets where id = ticket_id))
$$;

create function public.check_in_ticket(actor uuid, ticket_id uuid, scan_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  select private.admit(private.require_door_of(actor, ticket_id), ticket_id, scan_id)
$$;

create function public.undo_check_in(actor uuid, ticket_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  event public.events := private.require_door_of(actor, ticket_id);
begin
  update public.tickets set status = 'valid', checked_in_at = null where id = ticket_id and status = 'used';
  return jsonb_build_object(
    'ticket', (select private.build_attendee_json(tickets, event.time_zone) from public.tickets where id = ticket_id),
    'arrivals', private.arrivals(event));
end $$;

grant execute on function public.scan_ticket, public.check_in_ticket, public.undo_check_in to service_role;
