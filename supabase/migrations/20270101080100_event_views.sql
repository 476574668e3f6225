-- The one shape in which every list, ticket and notice carries an event. It holds no address and no point.
create function private.event_card(event public.events) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', event.id,
    'title', event.title,
    'organiserId', event.organiser_id,
    'themeId', event.theme_id,
    'category', event.category,
    'visibility', event.visibility,
    'status', private.current_status(event),
    'startAt', event.start_at,
    'endAt', event.end_at,
    'localStart', private.wall_time(event.start_at, event.time_zone),
    'localEnd', private.wall_time(event.end_at, event.time_zone),
    'timeZone', event.time_zone,
    'townCode', event.town_code,
    'city', event.city,
    'priceCents', event.price_cents,
    'capacity', event.capacity,
    'seatsLeft', private.seats_left(event),
    'ageMin', event.age_min,
    'ageMax', event.age_max,
    'verifiedOnly', event.verified_only,
    'featured', event.featured,
    'coverPath', event.cover_url,
    'poster', event.poster)
$$;

-- What a notification says of its event. Never the address: it may be pushed to a lock screen.
create function private.event_notice(event public.events) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'eventId', event.id,
    'title', event.title,
    'city', event.city,
    'startAt', event.start_at,
    'localStart', private.wall_time(event.start_at, event.time_zone),
    'timeZone', event.time_zone)
$$;

-- The event's page as this viewer may see it. The caller has already checked that they may see it at all.
create function private.event_page(event public.events, viewer uuid) returns jsonb
language plpgsql stable as $$
begin
  return private.event_card(event) || jsonb_build_object(
    'description', event.description,
    'organiser', (select private.public_face(host) from public.profiles host where host.id = event.organiser_id),
    'town', (
      select jsonb_build_object('department', department, 'departmentCode', department_code, 'lat', lat, 'lng', lng)
      from public.towns where code = event.town_code),
    'venue', (
      select jsonb_build_object(
        'name', venue_name, 'address', address, 'lat', lat, 'lng', lng, 'approximate', point_is_approximate)
      from public.event_addresses where event_id = event.id and private.can_read_address(event, viewer)),
    'holdsTicket', private.holds_ticket(event.id, viewer),
    'heldSeats', private.seats_held_by(viewer, event.id),
    'bookingRefusal', private.booking_refusal(event, viewer));
end $$;

create function public.event_detail(event_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  viewer uuid := private.member_id();
  event public.events;
begin
  select * into event from public.events where id = event_detail.event_id;
  if not found or not private.can_read_event(event, viewer) then perform private.refuse('event_not_found', 404); end if;
  return private.event_page(event, viewer);
end $$;

grant execute on function public.event_detail to anon, authenticated;
