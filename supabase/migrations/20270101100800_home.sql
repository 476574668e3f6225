create function private.home_row(search private.search) returns jsonb
language plpgsql stable as $$
begin
  return private.listing_cards(search, array(select id from unnest((private.find_hits(search, 10)).hits)));
end $$;

-- Widens until there are events. Across all France, where the radius is null, the nearest come first.
create function private.home_row_around(filters jsonb, centre jsonb, out events jsonb, out radius_km int)
language plpgsql stable as $$
begin
  foreach radius_km in array case when centre ? 'lat' then array[25, 50, 100, 200] end || null::int loop
    events := private.home_row(private.read_search(
      filters || jsonb_build_object('notStarted', true, 'sort', case when radius_km is null then 'distance' end),
      centre || jsonb_build_object('radiusKm', radius_km)));
    exit when events <> '[]';
  end loop;
end $$;

create function public.home_rows(place jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = ''
set jit = off set random_page_cost = 1.1 set work_mem = '16MB' as $$
declare
  everything private.search := private.read_search(null, place);
  centre jsonb := jsonb_strip_nulls(to_jsonb(everything.place)) - 'radiusKm';
  weekend record := private.home_row_around('{"when": "weekend"}', centre);
begin
  return jsonb_build_object(
    'featured', private.home_row(private.read_search('{"featured": true, "notStarted": true, "sort": "distance"}', centre)),
    'themes', (
      select jsonb_agg(jsonb_build_object(
        'id', id, 'slug', slug, 'name', name, 'nameEn', name_en,
        'count', private.count_listings(everything.conditions - 'radius', format('theme_id = %L', id))) order by sort)
      from public.themes),
    'nearby', (
      select jsonb_build_object('events', events, 'radiusKm', radius_km)
      from private.home_row_around('{}', centre) where centre ? 'lat'),
    'weekend', weekend.events,
    'weekendRadiusKm', weekend.radius_km);
end $$;

grant execute on function public.home_rows to anon, authenticated;
