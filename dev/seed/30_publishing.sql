-- Cancellations and suspensions come later, once their tickets are sold.
insert into public.events (id, organiser_id, title, description, theme_id, category, poster, town_code, start_at, end_at,
  capacity, price_cents, age_min, age_max, verified_only, featured, visibility, status, created_at, published_at)
select demo.id(title), demo.id(host), demo.typeset(title), demo.typeset(description),
  (select id from public.themes where slug = split_part(poster, '-', 1)), category, poster,
  commune.code, start_at, start_at + lasts, capacity, euros * 100,
  coalesce(ages[1]::int, 18), coalesce(ages[2]::int, 99), traits ~ 'verified', traits ~ 'featured',
  case when traits ~ 'private' then 'private' else 'public' end::public.event_visibility,
  case when traits ~ 'draft' then 'draft' when start_at + lasts <= now() then 'ended' else 'published' end
    ::public.event_status,
  created_at, case when traits !~ 'draft' then created_at end
from demo.events,
  private.town_named(town) as commune,
  demo.starts_at(day, hour, commune.time_zone) as start_at,
  regexp_match(traits, '(\d+)-(\d+)') as ages,
  least(now(), start_at) as latest_sale,
  lateral (select latest_sale - interval '1 day' * (12 + 12 * demo.chance(title)) as created_at) as creation;

insert into public.event_addresses (event_id, venue_name, address, lat, lng)
select demo.id(title), venue, address, lat, lng from demo.events;

insert into public.event_links (event_id) select demo.id(title) from demo.events where traits ~ 'private';

-- The link that dev/README.md shows.
update public.event_links set token = '30a030a030a030a030a030a030a030a0' where event_id = (demo.event('Mes 30 ans')).id;
