-- Every way into a town: its postcodes, and its folded name from each word on, without spaces ("lehavre", "havre").
-- `is_whole` marks a postcode, or the full name with or without its article.
create table private.town_keys as
with named as materialized (
  select code, population, string_to_array(private.fold(name), ' ') as words from public.towns
)
select
  array_to_string(words[start:], '') collate "C" as key,
  start = 1 or (start = 2 and words[1] in ('l', 'le', 'la', 'les')) as is_whole,
  code,
  population
from named, generate_subscripts(words, 1) start
where start = 1
  or words[start] not in ('a', 'au', 'aux', 'd', 'de', 'des', 'du', 'en', 'et', 'l', 'la', 'le', 'les', 'sous', 'sur')
union all
select unnest(postcodes), true, code, population from public.towns
order by key;

create index town_keys_by_key on private.town_keys (key);
create index town_keys_of_large_towns on private.town_keys (key) where population >= 10000;
analyze private.town_keys;

-- The largest town whose whole name or postcode is this text, else null.
create function private.town_named(typed text) returns public.towns
language plpgsql stable as $$
declare
  folded text := private.fold(typed);
begin
  return (
    select town from private.town_keys entry join public.towns town using (code)
    where entry.key = replace(folded, ' ', '') and entry.is_whole
      and (folded = any (town.postcodes) or folded = private.fold(town.name))
    order by town.population desc, town.code limit 1);
end $$;

create function public.find_towns(typed text) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(private.town_summary(town) order by is_exact desc, town.population desc), '[]')
  from (
    select code, bool_or(is_whole and key = sought) as is_exact
    from replace(private.fold(typed), ' ', '') sought, private.town_keys
    where sought <> '' and key >= sought and key < sought || '~'
    group by code, population order by is_exact desc, population desc limit 20) matches
  join public.towns town using (code)
$$;
grant execute on function public.find_towns to service_role;
