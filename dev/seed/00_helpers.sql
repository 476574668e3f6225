-- Scaffolding for the files that follow, dropped by the last one. It is a schema rather than pg_temp because each file
-- may run in a connection of its own.
create schema demo;

create table demo.people (
  name text primary key,
  display_name text not null,
  email text not null,
  age int not null,
  town text not null,
  role public.user_role not null,
  verified boolean not null
);

-- The files of events fill these columns in order, with one line for each group.
create table demo.events (
  title text primary key,
  -- Also gives the theme. Within a theme, a week uses no poster twice and none of the week before, so that neighbours
  -- differ on whatever day the demo is loaded.
  poster text not null,
  category public.event_category not null,
  host text not null,

  -- See demo.starts_at.
  day text not null,
  hour time not null,
  lasts interval not null,
  euros numeric not null,
  sold int not null,
  capacity int not null,
  -- Any of: featured, verified, private, draft, cancelled, suspended, and an age range such as 25-40.
  traits text not null,

  -- A name, or a postcode where the name has a larger namesake.
  town text not null,
  venue text not null,
  address text not null,
  lat float8 not null,
  lng float8 not null,

  description text not null
);

-- Ids derive from names and titles, so that an address in the app survives a reset.
create function demo.id(name text) returns uuid
language sql immutable as $$
  select extensions.uuid_generate_v5(extensions.uuid_ns_url(), 'lampion:demo:' || name)
$$;

-- Stands in for random(): the same number in [0, 1) at every load.
create function demo.chance(key text) returns float8
language sql immutable as $$
  select ('x' || left(md5(key), 7))::bit(28)::int / 2 ^ 28
$$;

create function demo.event(title_start text) returns public.events
language plpgsql stable as $$
declare
  event public.events;
begin
  select * into strict event from public.events
  where id in (select demo.id(title) from demo.events where starts_with(title, title_start));
  return event;
end $$;

-- French punctuation and units must not wrap onto a line of their own.
create function demo.typeset(words text) returns text
language sql immutable as $$
  select replace(regexp_replace(words, ' ([:;?!»€%])', chr(160) || '\1', 'g'), '« ', '«' || chr(160))
$$;

-- When an event starts, for a demo loaded at `clock`:
--   now      began within the last hour
--   tonight  in the current night, which ends at 06:00, and later than planned if the hour is close or past
--   next     the next time that the venue's clock reads this hour
--   sat      the coming Saturday; sat+2 is two weeks after it, and sat-2 two weeks before
create function demo.starts_at(day text, hour time, zone text, clock timestamptz default now()) returns timestamptz
language plpgsql stable as $$
declare
  wall timestamp := clock at time zone zone;
  night date := wall - interval '6 hours';
  -- Leaves an hour or more in which to book.
  earliest timestamp := date_bin('30 minutes', wall + interval '90 minutes', night::timestamp);
  first_day date := earliest::date + (hour < earliest::time)::int;
  weekday int := array_position('{mon,tue,wed,thu,fri,sat,sun}'::text[], left(day, 3));
  weeks int := coalesce(substring(day from '[+-]\d+')::int, 0);
begin
  return case day
    when 'now' then earliest - interval '2 hours'
    when 'tonight' then least(greatest(night + hour, earliest), night + 1 + time '05:30')
    when 'next' then first_day + hour
    else first_day + (weekday - extract(isodow from first_day)::int + 7) % 7 + 7 * weeks + hour
  end at time zone zone;
end $$;

-- A paid order. `progress` places it in the event's sales so far, from 0 (publication) to 1.
create function demo.book(guest uuid, event public.events, quantity int, progress float8) returns void
language plpgsql as $$
declare
  amount int := event.price_cents * quantity;
  moment timestamptz := event.published_at + (least(now(), event.start_at) - event.published_at) * progress;
  paid public.orders;
begin
  insert into public.orders
    (user_id, event_id, quantity, amount_cents, fee_cents, payment_intent_id, status, created_at, paid_at)
  values (guest, event.id, quantity, amount, private.platform_fee(amount),
    case when amount > 0 then format('demo_%s_%s', amount, nextval('demo.provider_ids')) end, 'paid', moment, moment)
  returning * into paid;
  perform private.issue_tickets(paid);
end $$;

create sequence demo.provider_ids;

-- Brings an event up to `sold` tickets, bought by guests whom it admits. Sales quicken as time goes on.
create function demo.sell(event public.events, sold int) returns void
language plpgsql as $$
declare
  taken int := event.sold_count;
  guest uuid;
  quantity int;
begin
  for guest in
    select id from public.profiles
    where email like '%@guests.lampion.test'
      and (id_status = 'verified' or not event.verified_only)
      and private.age_on(birth_date, (event.start_at at time zone event.time_zone)::date)
        between event.age_min and event.age_max
    order by md5(event.title || id)
  loop
    exit when taken >= sold;
    quantity := least(sold - taken, 1 + floor(3.3 * demo.chance(guest || event.title) ^ 2));
    perform demo.book(guest, event, quantity, ((taken + quantity * demo.chance(event.title || taken)) / sold) ^ 0.7);
    taken := taken + quantity;
  end loop;
end $$;
