-- All that discovery reads: one narrow row for each published public event. It cannot leak what it does not hold.
create table public.listings (
  id uuid primary key references public.events on delete cascade,
  organiser_id uuid not null,
  theme_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- What a clock at the venue reads.
  local_start timestamp not null,
  local_end timestamp not null,
  published_at timestamptz not null,
  -- Rounded to about 100 m, since a public event may be in someone's home.
  lat float8 not null,
  lng float8 not null,
  category public.event_category not null,
  price_cents int not null,
  -- The last day that it starts on, or still runs on after 06:00.
  last_day date not null,
  age_min smallint not null,
  age_max smallint not null,
  featured boolean not null,
  time_zone text not null,
  terms tsvector not null
) with (toast_tuple_target = 8160); -- Terms are tested row by row, so they are never compressed.

-- The trailing columns let filters be checked, and matches counted, without visiting the table.
create index listings_by_date on public.listings (
  start_at, id, end_at, local_start, last_day, price_cents, age_min, age_max, lat, lng
) include (local_end, category, theme_id, organiser_id, published_at, time_zone);
create index long_listings_by_date on public.listings (
  start_at, id, end_at, local_start, last_day, price_cents, age_min, age_max, lat, lng
) include (category, theme_id, organiser_id) where last_day > local_start::date + 1;
create index listings_by_price on public.listings (
  price_cents, start_at, id, end_at, local_start, last_day, age_min, age_max, lat, lng
) include (category, organiser_id);
create index listings_by_theme on public.listings (theme_id, start_at, id, end_at) include (organiser_id);
create index listings_by_category on public.listings (
  category, start_at, id, end_at, local_start, last_day, price_cents, age_min, age_max, lat, lng
) include (local_end, theme_id, organiser_id, time_zone);
create index listings_by_organiser on public.listings (organiser_id, start_at, id);
create index listings_by_publication on public.listings (published_at);
create index listings_featured on public.listings (start_at, id) where featured;
create index listings_by_latitude on public.listings (
  lat, lng, start_at, end_at, local_start, last_day, price_cents, age_min, age_max
) include (id, local_end, category, theme_id, organiser_id, time_zone);
-- Only for nearest-first and the map's cells: the planner cannot estimate a search by it, as it can by latitude.
create index listings_by_point on public.listings using gist (point(lng, lat))
  include (lat, lng, id, start_at, end_at, local_start, last_day, price_cents, age_min, age_max, category, organiser_id, featured);
create index listings_by_term on public.listings using gin (terms) with (fastupdate = off);

alter table public.listings enable row level security;
create policy "Anyone reads listings" on public.listings for select using (true);
grant select on public.listings to anon, authenticated;

-- Each listing twice, so that one query can read two ranges of indexes and still merge them in order.
create view private.listings_twice as
select ctid, *, false as began_earlier from public.listings union all select ctid, *, true from public.listings;

-- To fill a page, a search can sort all its matches, or walk the table in order until it has met enough of them.
-- The two cost the same when a page's worth is met within this many rows.
create function private.sample_size() returns int
language plpgsql stable as $$
begin
  return (select sqrt(20 * greatest(reltuples, 1000)) from pg_catalog.pg_class where oid = 'public.listings'::regclass);
end $$;

-- Apart from the listing, so that a sale never rewrites its indexes.
create table private.sold_out_listings (
  id uuid primary key references public.listings on delete cascade
);
