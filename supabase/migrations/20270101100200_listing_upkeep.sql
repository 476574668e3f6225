create function private.refresh_sold_out(ids uuid[]) returns void
language sql as $$
  delete from private.sold_out_listings where id in (select unnest(ids));
  insert into private.sold_out_listings
  select id from unnest(ids) id join public.events using (id) join public.listings using (id)
  where sold_count >= capacity;
$$;

-- Rebuilds the listings of these events, and drops those of the ones that are not published and public.
create function private.refresh_listings(ids uuid[]) returns void
language plpgsql as $$
begin
  -- Without the lock, an address saved while its event is being withdrawn could list that event again.
  perform from public.events where id in (select unnest(ids)) order by id for no key update;
  delete from public.listings where id in (select unnest(ids));

  with indexed as (
    select event.*, indexed.*, coalesce(address.lat, town.lat) as lat, coalesce(address.lng, town.lng) as lng,
      event.start_at at time zone event.time_zone as local_start, event.end_at at time zone event.time_zone as local_end
    from public.events event
    join public.themes theme on theme.id = event.theme_id
    join public.towns town on town.code = event.town_code
    left join public.event_addresses address on address.event_id = event.id,
    private.index_text(
      array[
        event.title, theme.name || ' ' || theme.name_en, private.category_names(event.category), town.name,
        address.venue_name],
      event.description) indexed
    where event.id in (select unnest(ids)) and event.visibility = 'public' and event.status = 'published'
  ), listed as (
    insert into public.listings
    select
      id, organiser_id, theme_id, start_at, end_at, local_start, local_end, published_at,
      round(lat::numeric, 3), round(lng::numeric, 3), category, price_cents,
      greatest(local_start, local_end - interval '6 hours 1 microsecond')::date,
      age_min, age_max, featured, time_zone, terms
    from indexed
  )
  insert into private.known_words
  select distinct word from indexed, unnest(words) word
  order by word -- Two events that bring the same new words then wait for each other, and cannot deadlock.
  on conflict do nothing;

  perform private.refresh_sold_out(ids);
end $$;

-- Insertions are handled a statement at a time, which keeps a bulk import set-based.
create function private.list_new_events() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Those whose address came in the same statement are left to its trigger.
  perform private.refresh_listings(array(
    select id from added where not exists (select from public.event_addresses where event_id = added.id)));
  return null;
end $$;

create function private.list_new_addresses() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.refresh_listings(array(select event_id from added));
  return null;
end $$;

create function private.relist_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.refresh_listings(array[new.id]);
  return null;
end $$;

create function private.relist_address() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.refresh_listings(array[old.event_id]);
  return null;
end $$;

create function private.relist_seats() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.refresh_sold_out(array[new.id]);
  return null;
end $$;

create trigger list after insert on public.events
  referencing new table as added for each statement execute function private.list_new_events();

create trigger list after insert on public.event_addresses
  referencing new table as added for each statement execute function private.list_new_addresses();

create trigger relist after update on public.events for each row
  when (
    (old.status, old.visibility, old.organiser_id, old.title, old.description, old.theme_id, old.category,
      old.start_at, old.end_at, old.town_code, old.time_zone, old.price_cents, old.age_min, old.age_max,
      old.featured, old.published_at)
    is distinct from
    (new.status, new.visibility, new.organiser_id, new.title, new.description, new.theme_id, new.category,
      new.start_at, new.end_at, new.town_code, new.time_zone, new.price_cents, new.age_min, new.age_max,
      new.featured, new.published_at))
  execute function private.relist_event();

create trigger relist after update or delete on public.event_addresses
  for each row execute function private.relist_address();

create trigger relist_seats after update on public.events for each row
  when ((old.sold_count >= old.capacity) is distinct from (new.sold_count >= new.capacity))
  execute function private.relist_seats();
