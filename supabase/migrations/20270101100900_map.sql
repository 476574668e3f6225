create type private.map_area as (north float8, south float8, east float8, west float8);

create function private.read_area(given jsonb) returns private.map_area
language plpgsql stable as $$
declare
  area private.map_area;
begin
  area := jsonb_populate_record(area, given);
  if not area is not null or area.south > area.north
    or greatest(abs(area.north), abs(area.south), abs(area.east), abs(area.west)) > 3600 then
    raise data_exception;
  end if;
  -- A map that is zoomed far out reaches past the poles, or round the back of the world.
  if area.west > area.east then area := (area.north, area.south, 180, -180); end if;
  return (least(area.north, 90), greatest(area.south, -90), least(area.east, 180), greatest(area.west, -180))::private.map_area;
exception when data_exception then
  perform private.refuse('invalid_input');
end $$;

create function public.map_events(area jsonb, filters jsonb default null, place jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' set jit = off as $$
declare
  search private.search := private.read_search(filters, place);
  shown private.map_area := private.read_area(area);
  alone uuid[];
  clusters jsonb;
begin
  execute format(
    $sql$select array_agg(id::uuid) filter (where count = 1), jsonb_agg(to_jsonb(cell) - 'id') filter (where count > 1)
    from (
      select min(id::text) as id, least(count(*), 1000) as count, round(avg(lat)::numeric, 3) as lat, round(avg(lng)::numeric, 3) as lng,
        max(lat) as north, min(lat) as south, max(lng) as east, min(lng) as west
      from public.listings where %s
      group by width_bucket(lat, $1.south, $1.north + 1e-9, 7), width_bucket(lng, $1.west, $1.east + 1e-9, 5)) cell$sql$,
    private.all_of(search.conditions, private.lies_in_box(shown.south, shown.west, shown.north, shown.east)))
  into alone, clusters using shown;
  return jsonb_build_object('events', private.listing_cards(search, alone), 'clusters', coalesce(clusters, '[]'));
end $$;

grant execute on function public.map_events to anon, authenticated;
