create index towns_by_point on public.towns using gist (point(lng, lat));
create index large_towns_by_point on public.towns using gist (point(lng, lat)) where population >= 10000;

-- The town in which a point most likely lies, or null when none is within 50 km. There are no boundaries to test, so
-- distance is weighed against a radius that grows with population: outer Marseille is nearer to its neighbours' centres.
create function public.town_at(lat float8, lng float8) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  here point := point(lng, lat);
begin
  return (
    select private.town_summary(town)
    from (
      (select town from public.towns town order by point(town.lng, town.lat) <-> here limit 12)
      union all
      (select town from public.towns town where population >= 10000 order by point(town.lng, town.lat) <-> here limit 30)
    ) nearby, private.distance_km(town_at.lat, town_at.lng, (town).lat, (town).lng) km
    where km <= 50
    order by km / sqrt((town).population + 5000), (town).population desc, (town).code limit 1);
end $$;
grant execute on function public.town_at to service_role;

-- Up to 30 towns to name on a map of this box, largest first, leaving out any whose name would crowd a larger one's.
-- An estimated point would put a name in the wrong place.
create function public.town_labels(north float8, south float8, east float8, west float8) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  visible box := box(point(west, south), point(east, north));
  -- Names are wider than they are tall.
  clearance point := point((east - west) / 6, (north - south) / 16);
  taken box[] := '{}';
  labels jsonb := '[]';
  town public.towns;
  spot point;
begin
  for town in
    -- The second branch runs only when the first falls short, so a map of all France reads no village.
    (select * from public.towns where point(lng, lat) <@ visible and population >= 10000 order by population desc, code)
    union all
    (select * from public.towns where point(lng, lat) <@ visible and population < 10000 and not point_is_estimated
      order by population desc, code)
    limit 400
  loop
    spot := point(town.lng, town.lat);
    continue when town.point_is_estimated or box(spot) && any (taken);
    taken := taken || box(spot - clearance, spot + clearance);
    labels := labels || private.town_summary(town);
    exit when cardinality(taken) = 30;
  end loop;
  return labels;
end $$;
grant execute on function public.town_labels to service_role;
