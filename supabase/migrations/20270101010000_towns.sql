create table public.towns (
  code text primary key,
  name text not null,
  department_code text not null,
  department text not null,
  region text not null,
  postcodes text[] not null,
  population int not null,
  lat float8 not null,
  lng float8 not null,
  point_is_estimated boolean not null,
  time_zone text not null
);

alter table public.towns enable row level security;
create policy "Anyone reads towns" on public.towns for select using (true);
grant select on public.towns to anon, authenticated;

create function private.town_summary(town public.towns) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'code', town.code,
    'name', town.name,
    'department', town.department,
    'departmentCode', town.department_code,
    'lat', town.lat,
    'lng', town.lng,
    'timeZone', town.time_zone)
$$;
