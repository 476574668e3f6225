-- Who may see and book an event. Policies and functions share these, so each rule is written once.
-- A viewer is a live profile's id, or null for a visitor.

create function private.holds_ticket(event uuid, viewer uuid, statuses public.ticket_status[] default '{valid,used}')
returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from public.tickets where holder_id = viewer and event_id = event and status = any (statuses));
end $$;

create function private.holds_invitation(event uuid, viewer uuid) returns boolean
language sql stable as $$
  select exists (
    select from public.opened_invitations join public.event_links using (event_id, token)
    where user_id = viewer and event_id = event)
$$;

create function private.is_open_to_all(event public.events) returns boolean
language sql immutable as $$
  select event.visibility = 'public' and event.status in ('published', 'ended', 'cancelled')
$$;

-- A void ticket still shows its holder which event was cancelled.
create function private.can_read_event(event public.events, viewer uuid) returns boolean
language sql stable as $$
  select private.is_open_to_all(event) or (viewer is not null and (
    event.organiser_id = viewer
    or private.holds_ticket(event.id, viewer, '{valid,used,void}')
    or private.is_staff(viewer)))
$$;

-- Wider than the policy: it adds those who opened the event's current link.
create function private.can_reach_event(event public.events, viewer uuid) returns boolean
language sql stable as $$
  select private.can_read_event(event, viewer)
    or (event.status in ('published', 'ended', 'cancelled') and private.holds_invitation(event.id, viewer))
$$;

-- A public event may be in someone's home, so its street is shown to members, and only while it is on.
create function private.can_read_address(event public.events, viewer uuid) returns boolean
language sql stable as $$
  select viewer is not null and (
    (event.visibility = 'public' and event.status = 'published' and event.end_at > now())
    or event.organiser_id = viewer
    or private.holds_ticket(event.id, viewer)
    or private.is_staff(viewer))
$$;

grant execute on function private.holds_ticket, private.is_open_to_all, private.can_read_event, private.can_read_address
  to anon, authenticated;

alter table public.events enable row level security;
create policy "Readers of an event" on public.events for select
  using (private.can_read_event(events, (select private.member_id())));

alter table public.event_addresses enable row level security;
create policy "Readers of an address" on public.event_addresses for select to authenticated
  using (exists (
    select from public.events where id = event_id and private.can_read_address(events, (select private.member_id()))));

alter table public.event_links enable row level security;
create policy "Only its organiser reads a link" on public.event_links for select to authenticated
  using (exists (select from public.events where id = event_id and organiser_id = (select private.member_id())));

alter table public.opened_invitations enable row level security;

alter table public.favourites enable row level security;
create policy "People read their own favourites" on public.favourites for select to authenticated
  using (user_id = (select private.member_id()));

grant select on public.events to anon, authenticated;
grant select on public.event_addresses, public.event_links, public.favourites to authenticated;

-- The clock ends an event; the scheduled job only records it.
create function private.current_status(event public.events) returns public.event_status
language sql stable as $$
  select case when event.status = 'published' and event.end_at <= now() then 'ended' else event.status end
$$;

create function private.seats_held_by(viewer uuid, event uuid) returns int
language plpgsql stable as $$
begin
  return (
    select coalesce(sum(quantity), 0) from public.orders
    where event_id = event and user_id = viewer and status = 'pending' and created_at > now() - private.hold_duration());
end $$;

-- Why this person cannot book this event now, or null if they can. Verification comes last,
-- so that nobody is sent to show their ID for an event that would refuse them anyway.
create function private.booking_refusal(event public.events, viewer uuid) returns text
language plpgsql stable as $$
declare
  guest public.profiles;
  status public.event_status := private.current_status(event);
begin
  if status <> 'published' then return 'event_' || status; end if;
  if event.organiser_id = viewer then return 'own_event'; end if;
  if event.start_at <= now() then return 'sales_closed'; end if;
  if event.price_cents > 0
    and (select payout_status from public.profiles where id = event.organiser_id) <> 'active' then
    return 'sales_paused';
  end if;

  if private.seats_left(event) = 0 and private.seats_held_by(viewer, event.id) = 0 then return 'sold_out'; end if;
  if viewer is null then return null; end if;

  select * into guest from public.profiles where id = viewer;
  return case
    when guest.suspended_at is not null then 'account_suspended'
    when exists (select from public.barred_guests where event_id = event.id and user_id = viewer) then 'guest_barred'
    when private.age_on(guest.birth_date, (event.start_at at time zone event.time_zone)::date)
      not between event.age_min and event.age_max then 'age_out_of_range'
    when event.verified_only and guest.id_status <> 'verified' then 'verification_required'
  end;
end $$;
