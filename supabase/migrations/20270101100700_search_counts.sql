-- Counts the matches under each of `options`, which maps names to conditions. One scan usually counts them all.
-- When it stops at pass_limit, each option still below private.count_limit() is counted by a query of its own.
create function private.count_options(conditions jsonb, options jsonb) returns jsonb
language plpgsql stable as $$
declare
  pass_limit int := (select private.count_limit() * (2 * count(*) - 1) from jsonb_object_keys(options));
  counts jsonb;
  scanned_count int;
begin
  execute format('select jsonb_build_object(%s), count(*) from (select * from %s limit %s) found',
    (select string_agg(format('%L, count(*) filter (where %s)', key, value), ', ') from jsonb_each_text(options)),
    private.build_source(conditions), pass_limit) into counts, scanned_count;
  return (
    select jsonb_object_agg(key, case
      when scanned_count = pass_limit and value::int < private.count_limit()
        then private.count_listings(conditions, options ->> key)
      else least(value::int, private.count_limit()) end)
    from jsonb_each_text(counts));
end $$;

-- The figures beside the options of the filter sheet. Each ignores its own filter.
create function public.count_events(filters jsonb default null, place jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = ''
set jit = off set random_page_cost = 1.1 set work_mem = '16MB' as $$
declare
  conditions jsonb := (private.read_search(filters, place)).conditions;
begin
  return jsonb_build_object(
    'total', private.count_listings(conditions),
    'categories', private.count_options(conditions - 'categories', (
      select jsonb_object_agg(name, format('category = %L', name))
      from unnest(enum_range(null::public.event_category)) name)),
    -- The week holds the other two periods.
    'when', private.count_options(conditions || jsonb_build_object('dates', private.runs_during('week')), jsonb_build_object(
      'tonight', private.runs_during('tonight'), 'weekend', private.runs_during('weekend'), 'week', 'true')));
end $$;

-- The wider values worth offering for a filter, narrowest first, with the condition for each.
create function private.wider_values(search private.search, filter text) returns table (value int, condition text)
language sql stable as $$
  select km, private.lies_within(search.place, km) from unnest(array[5, 10, 25, 50, 100, 200]) km
  where filter = 'radius' and km > (search.place)."radiusKm"
  union all
  select cents, private.costs_at_most(cents) from unnest(array[500, 1000, 1500, 2000, 3000, 5000, 10000]) cents
  where filter = 'price' and cents > (search.filters)."maxPriceCents"
  order by 1
$$;

-- The filters whose loosening, each by itself, would bring more events. A null value means removing the filter.
create function public.loosen_search(filters jsonb default null, place jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = ''
set jit = off set random_page_cost = 1.1 set work_mem = '16MB' as $$
declare
  search private.search := private.read_search(filters, place);
  total int := private.count_listings(search.conditions);
  options jsonb := '[]';
  filter text;
  counts jsonb;
begin
  foreach filter in array array['dates', 'radius', 'price', 'age', 'categories', 'theme', 'bookable', 'text'] loop
    continue when not search.conditions ? filter;
    counts := private.count_options(search.conditions - filter, '{"none": "true"}' || (
      select coalesce(jsonb_object_agg(value, condition), '{}') from private.wider_values(search, filter)));
    options := options || to_jsonb(array(
      select jsonb_build_object('filter', filter, 'value', wider, 'count', value)
      from jsonb_each(counts), cast(nullif(key, 'none') as int) wider
      where value::int > total order by wider nulls last limit 1));
  end loop;
  return jsonb_build_object('options', options);
end $$;

grant execute on function public.count_events, public.loosen_search to anon, authenticated;
