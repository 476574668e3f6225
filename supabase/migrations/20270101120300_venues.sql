-- The shape in which the event form holds a venue.
create function private.venue_fields(venue public.event_addresses, town public.towns) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'town', private.town_summary(town),
    'name', venue.venue_name,
    'address', venue.address,
    'point', case when not venue.point_is_approximate then jsonb_build_object('lat', venue.lat, 'lng', venue.lng) end)
$$;

create function private.venue_words(words text) returns tsvector
language sql immutable parallel safe as $$
  select array_to_tsvector(string_to_array(private.fold(words), ' '))
$$;

create index venues_by_name on public.event_addresses using gin (private.venue_words(venue_name));

-- Last used first. With nothing typed, they all match.
create function private.own_venues(organiser uuid, sought tsquery) returns setof public.event_addresses
language sql stable rows 5 as $$
  select (venue).* from (
    select distinct on (event.town_code, private.fold(venue.venue_name), private.fold(venue.address))
      venue, event.created_at
    from (select * from public.events where organiser_id = organiser order by created_at desc limit 200) event
    join public.event_addresses venue on venue.event_id = event.id
    where venue.venue_name <> '' and venue.address <> ''
      and (sought is null or private.venue_words(concat_ws(' ', venue.venue_name, venue.address, event.city)) @@ sought)
    order by event.town_code, private.fold(venue.venue_name), private.fold(venue.address), event.created_at desc) used
  order by created_at desc limit 5
$$;

-- Nearest first. It takes three organisers, since a place that one or two have used may be their home.
create function private.shared_venues(home public.towns, sought tsquery) returns setof public.event_addresses
language sql stable rows 5 as $$
  select ((array_agg(venue order by (venue).point_is_approximate, created_at))[1]).* from (
    select venue, event.town_code, event.organiser_id, event.created_at,
      private.distance_km(home.lat, home.lng, venue.lat, venue.lng) as distance
    from public.event_addresses venue join public.events event on event.id = venue.event_id
    where private.venue_words(venue.venue_name) @@ sought
      and event.visibility = 'public' and event.status in ('published', 'ended')
    order by distance limit 500) uses
  group by town_code, private.fold((venue).venue_name), private.fold((venue).address)
  having count(distinct organiser_id) >= 3
  order by min(distance) limit 5
$$;

create function public.find_venues(actor uuid, typed text) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  home public.towns := private.checked_town((private.require_active_member(actor)).town_code);
  folded text := nullif(private.fold(typed), '');
  -- Folding leaves only letters, digits and spaces, so nothing typed can act as an operator.
  sought tsquery := (replace(folded, ' ', ':* & ') || ':*')::tsquery;
begin
  return jsonb_build_object(
    'towns', public.find_towns(typed),
    'venues', array(
      select fields from (
        select distinct on (town.code, private.fold(venue.venue_name), private.fold(venue.address))
          private.venue_fields(venue, town) || jsonb_build_object('own', own) as fields, own, ordinality
        from (
          select event_id, true as own, ordinality from private.own_venues(actor, sought) with ordinality
          union all
          select event_id, false, ordinality from private.shared_venues(home, sought) with ordinality
          where length(folded) >= 3) offered
        join public.event_addresses venue using (event_id)
        join public.events event on event.id = event_id
        join public.towns town on town.code = event.town_code
        order by town.code, private.fold(venue.venue_name), private.fold(venue.address), own desc) distinct_venues
      order by own desc, ordinality));
end $$;

grant execute on function public.find_venues to service_role;
