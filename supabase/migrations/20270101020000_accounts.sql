create type public.user_role as enum ('guest', 'organiser', 'staff');
create type public.id_status as enum ('none', 'pending', 'verified', 'rejected');
create type public.payout_status as enum ('none', 'pending', 'active', 'restricted');

-- The id is the sign-in's, without a foreign key: an anonymised profile outlives its sign-in, for its paid orders.
create table public.profiles (
  id uuid primary key,
  email text,
  display_name text check (char_length(display_name) between 2 and 40),
  birth_date date,
  town_code text references public.towns,
  city text,
  photo_url text,
  language text not null default 'fr' check (language in ('fr', 'en')),
  muted_topics text[] not null default '{}' check (muted_topics <@ '{bookings,reminders,hosting,support}'),
  role public.user_role not null default 'guest',
  id_status public.id_status not null default 'none',
  legal_name text,
  payout_account_id text unique,
  payout_status public.payout_status not null default 'none',
  created_at timestamptz not null default now(),
  suspended_at timestamptz,
  deleted_at timestamptz,
  check (deleted_at is not null or num_nulls(email, display_name, birth_date, town_code) = 0)
);

-- A deleted person's token stays valid until it expires, so policies ask this and never auth.uid().
create function private.member_id() returns uuid
language sql stable security definer set search_path = '' as $$
  select id from public.profiles where id = auth.uid() and deleted_at is null
$$;

create function private.is_staff(person uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.profiles where id = person and role = 'staff' and deleted_at is null and suspended_at is null)
$$;

grant execute on function private.member_id, private.is_staff to anon, authenticated;

alter table public.profiles enable row level security;
create policy "People read their own profile, and staff read all" on public.profiles for select to authenticated
  using (id = (select private.member_id()) or (select private.is_staff(auth.uid())));
grant select on public.profiles to authenticated;

-- Opens a transaction that a suspended person may still make: tickets, support, deletion.
create function private.require_member(actor uuid) returns public.profiles
language plpgsql stable as $$
declare
  profile public.profiles;
begin
  select * into profile from public.profiles where id = actor and deleted_at is null;
  if not found then perform private.refuse('profile_required', 403); end if;
  return profile;
end $$;

create function private.require_active_member(actor uuid) returns public.profiles
language plpgsql stable as $$
declare
  profile public.profiles := private.require_member(actor);
begin
  if profile.suspended_at is not null then perform private.refuse('account_suspended', 403); end if;
  return profile;
end $$;

create function private.require_staff(actor uuid) returns uuid
language plpgsql stable as $$
begin
  if not private.is_staff(actor) then perform private.refuse('forbidden', 403); end if;
  return actor;
end $$;

-- All that other people ever learn about someone.
create function private.public_face(profile public.profiles) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', profile.id,
    'name', profile.display_name,
    'photoPath', profile.photo_url,
    'verified', profile.id_status = 'verified')
$$;

-- Someone born on 29 February turns a year older on 1 March in other years.
create function private.age_on(birth_date date, day date) returns int
language sql immutable as $$
  select extract(year from age(day::timestamp, birth_date::timestamp))::int
$$;
