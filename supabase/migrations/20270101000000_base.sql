create extension if not exists pgcrypto with schema extensions;
create extension if not exists unaccent with schema extensions;
create extension if not exists "uuid-ossp" with schema extensions;

-- The API does not serve this schema. Roles may enter it only to run the helpers that policies call.
create schema private;
grant usage on schema private to anon, authenticated, service_role;

-- Everything is closed until granted.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;

-- Ends the transaction with a code that the app words. PostgREST turns a PTxxx state into that HTTP status.
create function private.refuse(code text, status int default 400) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'PT' || status, message = code;
end $$;

-- The form in which typed text is compared: no accents, case or punctuation, and "St" spelt out.
create function private.fold(words text) returns text
language sql immutable parallel safe as $$
  select btrim(regexp_replace(
    regexp_replace(
      lower(extensions.unaccent('extensions.unaccent'::regdictionary, normalize(words, nfkc))),
      '[^a-z0-9]+', ' ', 'g'),
    '\mst(e?)\M', 'saint\1', 'g'))
$$;

create function private.distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe as $$
  select 12742 * asin(least(1, sqrt(
    sind((lat2 - lat1) / 2) ^ 2 + cosd(lat1) * cosd(lat2) * sind((lng2 - lng1) / 2) ^ 2)))
$$;

-- What a clock at the venue reads. Phones format this as it stands, so they need no zone database.
create function private.wall_time(instant timestamptz, zone text) returns text
language sql stable parallel safe as $$
  select to_char(instant at time zone zone, 'YYYY-MM-DD"T"HH24:MI')
$$;

create table private.rate_counters (
  action text not null,
  subject text not null,
  uses int not null,
  resets_at timestamptz not null,
  primary key (action, subject)
);

-- Counts one use and says whether it is within the allowance. A refusal rolls the count back with its transaction,
-- so a caller that counts wrong tries must return its verdict instead of raising it.
create function private.within_rate(action text, subject text, allowance int, period interval) returns boolean
language sql as $$
  insert into private.rate_counters as counter values (action, subject, 1, now() + period)
  on conflict (action, subject) do update set
    uses = case when counter.resets_at <= now() then 1 else counter.uses + 1 end,
    resets_at = case when counter.resets_at <= now() then excluded.resets_at else counter.resets_at end
  returning uses <= allowance
$$;
