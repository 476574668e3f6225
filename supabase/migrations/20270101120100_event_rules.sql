-- The instant at which a zone's clocks show a wall time. An hour that the clock change skips is refused; of one that it
-- repeats, this takes the first, where PostgreSQL would take the second.
create function private.instant_of(wall timestamp, zone text, refusal text) returns timestamptz
language plpgsql stable as $$
declare
  instant timestamptz := wall at time zone zone;
  hour_before timestamptz := instant - interval '1 hour';
begin
  if instant at time zone zone <> wall then perform private.refuse(refusal); end if;
  return case when hour_before at time zone zone = wall then hour_before else instant end;
end $$;

-- The event as the form's fields would leave it. These are the only columns that an organiser can set.
create function private.edited_event(stored public.events, fields jsonb) returns public.events
language plpgsql stable as $$
declare
  edited public.events := stored;
  theme text;
begin
  edited.title := fields ->> 'title';
  edited.description := fields ->> 'description';
  edited.theme_id := fields ->> 'themeId';
  edited.category := fields ->> 'category';
  edited.visibility := fields ->> 'visibility';
  edited.capacity := fields ->> 'capacity';
  edited.price_cents := fields ->> 'price';
  edited.age_min := fields ->> 'ageMin';
  edited.age_max := fields ->> 'ageMax';
  edited.verified_only := fields ->> 'verifiedOnly';
  edited.cover_url := fields ->> 'coverPath';
  edited.town_code := fields #>> '{venue,town,code}';
  edited.time_zone := case
    when edited.town_code is null then 'Europe/Paris' else (private.checked_town(edited.town_code)).time_zone end;

  select slug into theme from public.themes where id = edited.theme_id;
  if not found and edited.theme_id is not null then perform private.refuse('theme_required'); end if;
  edited.poster := case when fields ->> 'poster' like theme || '-%' then fields ->> 'poster' end;

  -- A time that still reads the same keeps its instant, so that saving again never counts as a new date.
  if (fields ->> 'start', edited.time_zone)
    is distinct from (private.wall_time(stored.start_at, stored.time_zone), stored.time_zone) then
    edited.start_at := private.instant_of((fields ->> 'start')::timestamp, edited.time_zone, 'start_in_clock_change');
  end if;
  if (fields ->> 'end', edited.time_zone)
    is distinct from (private.wall_time(stored.end_at, stored.time_zone), stored.time_zone) then
    edited.end_at := private.instant_of((fields ->> 'end')::timestamp, edited.time_zone, 'end_in_clock_change');
  end if;
  return edited;
end $$;

-- Without a pin, the commune's centre stands in.
create function private.edited_address(event_id uuid, venue jsonb) returns public.event_addresses
language plpgsql stable as $$
declare
  town public.towns := private.checked_town(venue #>> '{town,code}');
  lat float8 := venue #>> '{point,lat}';
  lng float8 := venue #>> '{point,lng}';
  -- French Guiana's communes are the size of mainland regions.
  reach_km int := case town.department_code when '973' then 250 else 50 end;
begin
  if private.distance_km(town.lat, town.lng, coalesce(lat, town.lat), coalesce(lng, town.lng)) > reach_km then
    perform private.refuse('pin_too_far');
  end if;
  return (event_id, venue ->> 'name', venue ->> 'address', coalesce(lat, town.lat), coalesce(lng, town.lng), lat is null);
end $$;

-- Why the edited event cannot go or stay on sale, or null if it can.
create function private.publishing_refusal(stored public.events, edited public.events, host public.profiles)
returns text
language sql stable as $$
  select case
    when edited.start_at <= now() and (stored.status = 'draft' or edited.start_at <> stored.start_at) then 'start_in_past'
    when edited.start_at > now() + interval '2 years' then 'start_too_far'
    when edited.end_at <= edited.start_at then 'end_before_start'
    when edited.end_at <= now() then 'end_in_past'
    when edited.price_cents > 0 and (stored.status = 'draft' or stored.price_cents = 0)
      and host.payout_status <> 'active' then 'payout_required'
  end
$$;

-- What an edit may not take from those who have a seat. A seat held during checkout is about to be a ticket.
create function private.holders_refusal(stored public.events, edited public.events) returns text
language sql stable as $$
  select case
    when taken = 0 then null
    when edited.capacity < taken then 'capacity_below_sold'
    when edited.age_min > stored.age_min then 'age_min_tightened'
    when edited.age_max < stored.age_max then 'age_max_tightened'
    when edited.verified_only and not stored.verified_only then 'verification_tightened'
    when edited.visibility = 'public' and stored.visibility = 'private' then 'must_stay_private'
  end
  from (select stored.sold_count + private.held_seats(stored.id) as taken) seats
$$;

-- Mending accents or punctuation, placing a first pin or nudging it does not send guests anywhere else.
create function private.is_another_place(stored public.event_addresses, edited public.event_addresses) returns boolean
language sql immutable as $$
  select private.fold(stored.venue_name) <> private.fold(edited.venue_name)
    or private.fold(stored.address) <> private.fold(edited.address)
    or (not stored.point_is_approximate and not edited.point_is_approximate
      and private.distance_km(stored.lat, stored.lng, edited.lat, edited.lng) > 0.25)
$$;
