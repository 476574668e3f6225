create type public.event_category as enum ('party', 'dinner', 'sport', 'culture', 'workshop', 'outdoor', 'other');
create type public.event_visibility as enum ('public', 'private');
create type public.event_status as enum ('draft', 'published', 'cancelled', 'suspended', 'ended');

create table public.themes (
  id uuid primary key,
  slug text not null unique,
  name text not null,
  name_en text not null,
  icon_name text not null,
  sort int not null
);

-- Ids derive from the slug so that they are the same on every install.
insert into public.themes
select extensions.uuid_generate_v5(extensions.uuid_ns_url(), 'lampion:theme:' || theme.column1), theme.*
from (values
  ('drinks', 'Apéros', 'Drinks', 'martini', 1),
  ('music', 'Musique live', 'Live music', 'music', 2),
  ('wine', 'Vins et terroirs', 'Wine and local food', 'grape', 3),
  ('dinners', 'À table', 'Dinners', 'utensils', 4),
  ('games', 'Jeux et quiz', 'Games and quizzes', 'dices', 5),
  ('arts', 'Arts et patrimoine', 'Arts and heritage', 'palette', 6),
  ('dance', 'Soirées dansantes', 'Dance nights', 'disc-3', 7),
  ('handmade', 'Fait main', 'Handmade', 'scissors', 8),
  ('sport', 'Sport', 'Sport', 'bike', 9),
  ('outdoors', 'Grand air', 'Outdoors', 'mountain', 10),
  ('meetups', 'Rencontres et langues', 'Meet-ups and languages', 'languages', 11),
  ('wellbeing', 'Bien-être', 'Wellbeing', 'leaf', 12)
) as theme;

alter table public.themes enable row level security;
create policy "Anyone reads themes" on public.themes for select using (true);
grant select on public.themes to anon, authenticated;

create table public.events (
  id uuid primary key default gen_random_uuid(),
  organiser_id uuid not null references public.profiles,
  title text not null check (char_length(title) <= 80),
  description text not null default '' check (char_length(description) <= 2000),
  theme_id uuid references public.themes,
  category public.event_category,
  visibility public.event_visibility not null default 'public',
  start_at timestamptz,
  end_at timestamptz,
  town_code text references public.towns,
  city text,
  time_zone text not null default 'Europe/Paris',
  capacity int check (capacity between 1 and 5000),
  sold_count int not null default 0 check (sold_count >= 0),
  -- Unlike sold_count it never goes down: it numbers the event's tickets.
  issued_count int not null default 0,
  price_cents int not null default 0 check (price_cents = 0 or price_cents between 100 and 50000),
  age_min int not null default 18 check (age_min between 18 and 99),
  age_max int not null default 99 check (age_max between 18 and 99),
  verified_only boolean not null default false,
  -- A path in the covers bucket. Without one the app shows the poster, which it bundles.
  cover_url text,
  poster text check (poster ~ '^[a-z]+-[0-9]+$'),
  featured boolean not null default false,
  status public.event_status not null default 'draft',
  created_at timestamptz not null default now(),
  published_at timestamptz,
  -- When the date or place last changed. Tickets bought before it may be returned for a full refund.
  rescheduled_at timestamptz,
  constraint never_oversold check (sold_count <= capacity),
  constraint ages_in_order check (age_min <= age_max),
  constraint only_public_is_featured check (not featured or visibility = 'public'),
  constraint complete_unless_draft check (status = 'draft' or (
    num_nulls(theme_id, category, start_at, end_at, town_code, capacity) = 0
    and char_length(title) >= 3 and end_at > start_at))
);
create index on public.events (organiser_id, start_at);
create index on public.events (end_at) where status = 'published';

create function private.derive_event_fields() returns trigger
language plpgsql as $$
begin
  select town.name, town.time_zone into new.city, new.time_zone from public.towns town where town.code = new.town_code;
  new.time_zone := coalesce(new.time_zone, 'Europe/Paris');
  new.poster := coalesce(new.poster, (select slug || '-1' from public.themes where id = new.theme_id));
  if new.status <> 'draft' then new.published_at := coalesce(new.published_at, now()); end if;
  return new;
end $$;

create trigger derive_fields before insert or update of town_code, theme_id, poster, status on public.events
  for each row execute function private.derive_event_fields();

-- The address and the token have tables of their own because a policy hides rows, not columns.
create table public.event_addresses (
  event_id uuid primary key references public.events on delete cascade,
  venue_name text not null check (char_length(venue_name) <= 80),
  address text not null check (char_length(address) <= 200),
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  point_is_approximate boolean not null default false
);

-- A link that is turned off has no row.
create table public.event_links (
  event_id uuid primary key references public.events on delete cascade,
  token text not null unique default encode(extensions.gen_random_bytes(16), 'hex')
);

create table public.opened_invitations (
  user_id uuid not null references public.profiles,
  event_id uuid not null references public.events on delete cascade,
  token text not null,
  opened_at timestamptz not null default now(),
  primary key (user_id, event_id)
);
create index on public.opened_invitations (event_id);

create table public.favourites (
  user_id uuid not null references public.profiles,
  event_id uuid not null references public.events on delete cascade,
  created_at timestamptz not null default now(),
  primary key (user_id, event_id)
);
create index on public.favourites (event_id);
