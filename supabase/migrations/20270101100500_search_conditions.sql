-- Each filter, written once, as an SQL condition on public.listings. Values enter only as typed, quoted literals.
-- The conditions are text because a search is then planned for the filters that it really has.

-- A night belongs to the day before until 06:00.
create function private.period_start(period text, clock timestamp) returns timestamp
language sql immutable as $$
  select case period
    when 'tonight' then date_trunc('day', clock - interval '6 hours') + interval '18 hours'
    when 'weekend' then date_trunc('week', clock - interval '6 hours') + interval '4 days 18 hours'
    when 'week' then '-infinity' end
$$;

create function private.period_end(period text, clock timestamp) returns timestamp
language sql immutable as $$
  select case period
    when 'tonight' then date_trunc('day', clock - interval '6 hours') + interval '1 day 6 hours'
    when 'weekend' then date_trunc('week', clock - interval '6 hours') + interval '7 days 6 hours'
    when 'week' then date_trunc('day', clock) + interval '8 days' end
$$;

-- Judged by the clock at each venue. The first bound is for the indexes, and holds from Réunion to Guadeloupe.
create function private.runs_during(period text) returns text
language sql stable strict as $$
  select format(
    'start_at < %2$L and local_end > private.period_start(%1$L, now() at time zone time_zone)'
    ' and local_start < private.period_end(%1$L, now() at time zone time_zone)',
    period, (private.period_end(period, now() at time zone 'Indian/Reunion') at time zone 'America/Guadeloupe'))
$$;

-- Where dates are all that can narrow a search, short events are sought from just before the day, and only the few
-- long ones from the beginning.
create function private.runs_from(day date, dates_lead boolean) returns text
language sql stable strict as $$
  select format('last_day >= %1$L' || case when dates_lead then
    ' and case when began_earlier then start_at < %2$L and last_day > local_start::date + 1 else start_at >= %2$L end'
    else '' end, day, (day - 1)::timestamp at time zone 'Indian/Reunion')
$$;

create function private.lies_in_box(south float8, west float8, north float8, east float8) returns text
language sql stable as $$
  select format('lat between %L and %L and lng between %L and %L', south, north, west, east)
$$;

create function private.kilometres_from(place private.search_place) returns text
language sql stable as $$
  select format('private.distance_km(%L, %L, lat, lng)', place.lat, place.lng)
$$;

-- The box around the circle is there for the indexes.
create function private.lies_within(place private.search_place, radius_km float8) returns text
language plpgsql stable as $$
declare
  lat_reach float8 := radius_km / 111;
  lng_reach float8 := lat_reach / greatest(cosd(least(90, abs(place.lat) + lat_reach)), 1e-9);
begin
  if radius_km is null then return null; end if;
  if abs(place.lng) + lng_reach > 180 then lng_reach := 360; end if;
  return format('%s and %s <= %L',
    private.lies_in_box(place.lat - lat_reach, place.lng - lng_reach, place.lat + lat_reach, place.lng + lng_reach),
    private.kilometres_from(place), radius_km);
end $$;

create function private.can_book(event uuid, viewer uuid) returns boolean
language plpgsql stable as $$
begin
  return (
    select coalesce(private.booking_refusal(events, viewer), 'verification_required') = 'verification_required'
    from public.events where id = event);
end $$;

-- private.booking_refusal for a whole table at once. It is asked itself only where a hold or a bar could matter.
create function private.is_bookable_by(viewer uuid) returns text
language plpgsql stable as $$
begin
  return format(
    $sql$start_at > now() and organiser_id is distinct from %1$L
    and not exists (select from private.sold_out_listings sold_out where sold_out.id = listings.id offset 0)
    and (price_cents = 0 or (select payout_status from public.profiles host where host.id = organiser_id) = 'active')
    and coalesce(private.age_on(%2$L, local_start::date) <@ int4range(age_min, age_max, '[]'), true)
    and (
      id not in (
        select event_id from public.orders where status = 'pending'
        union all select event_id from public.barred_guests where user_id = %1$L)
      or private.can_book(id, %1$L))$sql$,
    viewer, (select birth_date from public.profiles where id = viewer));
end $$;

-- The condition with this value in it, or none when the filter is not set.
create function private.condition(template text, value anyelement) returns text
language sql stable as $$
  select case when value is not null then format(template, value) end
$$;

-- The one description of a search. `conditions` maps each filter's name to its SQL, so that a count or a
-- suggestion can leave one out (`conditions - 'price'`) or put another in its place.
create type private.search as (
  conditions jsonb, filters private.search_filters, place private.search_place, words private.text_search
);

create function private.costs_at_most(cents int) returns text
language sql stable as $$
  select private.condition('price_cents <= %s', cents)
$$;

create function private.read_search(given_filters jsonb, given_place jsonb) returns private.search
language plpgsql stable as $$
declare
  filters private.search_filters := private.read_filters(given_filters);
  place private.search_place := private.read_place(given_place);
  viewer uuid := private.member_id();
  words private.text_search;
begin
  if filters."text" is not null then words := private.read_text(filters."text"); end if;
  return (jsonb_strip_nulls(jsonb_build_object(
    'notEnded', 'end_at > now()',
    'notBlocked', private.condition('organiser_id <> all (%L)', (
      select array_agg(organiser_id) from public.blocked_organisers where user_id = viewer)),
    'text', words.condition,
    'dates', nullif(concat_ws(' and ',
      private.runs_from(filters."from",
        dates_lead => num_nonnulls(filters."text", place.lat) = 0 and filters."sort" is distinct from 'price'),
      private.condition('local_start < %1$L and start_at < %1$L::date + 1', filters."to" + 1),
      private.runs_during(filters."when")), ''),
    'radius', private.lies_within(place, place."radiusKm"),
    'price', private.costs_at_most(filters."maxPriceCents"),
    'age', nullif(concat_ws(' and ',
      private.condition('age_max >= %s', filters."ageMin"),
      private.condition('age_min <= %s', filters."ageMax")), ''),
    'categories', private.condition('category = any (%L)', filters."categories"),
    'theme', private.condition('theme_id = %L', filters."themeId"),
    'organiser', private.condition('organiser_id = %L', filters."organiserId"),
    'published', private.condition('published_at > %L', filters."publishedAfter"),
    'featured', case when filters."featured" then 'featured' end,
    'notStarted', case when filters."notStarted" then 'start_at > now()' end,
    'bookable', case when filters."bookable" then private.is_bookable_by(viewer) end
  )), filters, place, words)::private.search;
end $$;

create function private.reads_postings(condition text) returns boolean
language sql immutable as $$
  select condition like '%is\_posting%'
$$;

-- The text after FROM in a query for the listings that satisfy `conditions` and `extra_condition`.
create function private.build_source(conditions jsonb, extra_condition text default null) returns text
language plpgsql immutable as $$
declare
  predicate text := concat_ws(' and ', (select string_agg(value, ' and ') from jsonb_each_text(conditions)), extra_condition);
  relation text := case
    when private.reads_postings(predicate) then 'private.postings_and_listings'
    when conditions ->> 'dates' like '%began_earlier%' then 'private.listings_twice'
    else 'public.listings' end;
begin
  return format('%s listings where %s', relation, predicate);
end $$;

-- Counting stops here, and the app writes "999+".
create function private.count_limit() returns int
language sql immutable as $$
  select 1000
$$;

create function private.count_listings(conditions jsonb, extra_condition text default null) returns int
language plpgsql stable as $$
declare
  total int;
begin
  execute format('select count(*) from (select from %s limit %s) found',
    private.build_source(conditions, extra_condition), private.count_limit()) into total;
  return total;
end $$;
