create function public.find_towns(typed text) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(private.town_summary(town)), '[]')
  from (
    select town from public.towns town
    where starts_with(private.fold(name), private.fold(typed)) order by population desc limit 20) matches
$$;
grant execute on function public.find_towns to service_role;
