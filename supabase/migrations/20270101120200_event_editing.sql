-- An id that is new starts a blank draft. The lock is the one that orders take, so no seat is sold during an edit.
create function private.open_for_editing(actor uuid, event_id uuid) returns public.events
language plpgsql as $$
declare
  event public.events;
begin
  insert into public.events (id, organiser_id, title) values (event_id, actor, '') on conflict (id) do nothing;
  if found then
    if not private.within_rate('new_event', actor::text, 20, interval '1 day') then
      perform private.refuse('too_many_events', 429);
    end if;
  end if;

  select * into event from public.events where id = event_id and organiser_id = actor for no key update;
  if not found then perform private.refuse('event_not_found', 404); end if;
  if private.current_status(event) not in ('draft', 'published') then
    perform private.refuse('event_' || private.current_status(event), 409);
  end if;
  return event;
end $$;

-- Another of the organiser's events may show the same photo.
create function private.release_cover(event public.events) returns void
language sql as $$
  select private.discard_file('covers', event.cover_url)
  where not exists (
    select from public.events other
    where other.organiser_id = event.organiser_id and other.cover_url = event.cover_url and other.id <> event.id)
$$;

create function private.swap_cover(stored public.events, edited public.events) returns void
language plpgsql as $$
begin
  if edited.cover_url is not distinct from stored.cover_url then return; end if;
  if edited.cover_url is not null then
    perform private.require_own_file(edited.organiser_id, 'covers', edited.cover_url);
    perform private.require_own_file(edited.organiser_id, 'covers', replace(edited.cover_url, '.jpg', '-card.jpg'));
  end if;
  perform private.release_cover(stored);
end $$;

-- A link is drawn when the event becomes both published and private. Later edits leave one that was turned off alone.
create function private.align_link(stored public.events, edited public.events) returns void
language plpgsql as $$
begin
  if edited.visibility = 'public' then
    delete from public.event_links where event_id = edited.id;
  elsif edited.status = 'published' and (stored.status = 'draft' or stored.visibility = 'public') then
    insert into public.event_links (event_id) values (edited.id) on conflict (event_id) do nothing;
  end if;
end $$;

create function private.announce_change(event public.events) returns void
language sql as $$
  -- Not now(): an order may have begun after this transaction, and still have had the lock before it.
  update public.events set rescheduled_at = clock_timestamp() where id = event.id;

  select private.notify(holder_id, 'event_changed', notice || jsonb_build_object('orderId', order_id))
  from private.event_notice(event) as notice, (
    select distinct on (holder_id) holder_id, order_id from public.tickets
    where event_id = event.id and status in ('valid', 'used')
    order by holder_id, serial) holders;
$$;

-- Creates or rewrites an event from the whole form. Publishing one that is already published is how it is edited.
create function public.save_event(actor uuid, event_id uuid, fields jsonb, publish boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_column
declare
  host public.profiles := private.lock_organiser(actor);
  stored public.events := private.open_for_editing(actor, save_event.event_id);
  edited public.events := private.edited_event(stored, fields);
  stored_place public.event_addresses := (select venue from public.event_addresses venue where event_id = stored.id);
  place public.event_addresses;
  is_moved boolean;
  refusal text;
begin
  if edited.town_code is not null then place := private.edited_address(stored.id, fields -> 'venue'); end if;
  is_moved := stored.status = 'published' and (
    (edited.start_at, edited.end_at, edited.town_code) <> (stored.start_at, stored.end_at, stored.town_code)
    or private.is_another_place(stored_place, place));

  if publish then
    edited.status := 'published';
    refusal := coalesce(
      private.publishing_refusal(stored, edited, host),
      private.holders_refusal(stored, edited),
      case when is_moved and stored.sold_count > 0 and fields -> 'tellHolders' <> 'true' then 'holders_must_be_told' end);
  elsif stored.status = 'published' then
    refusal := 'already_published';
  end if;
  if refusal is not null then perform private.refuse(refusal, 409); end if;

  perform private.swap_cover(stored, edited);
  perform private.align_link(stored, edited);

  if place is distinct from stored_place then
    delete from public.event_addresses where event_id = stored.id;
    insert into public.event_addresses select (place).* where place.event_id is not null;
  end if;

  update public.events set
    (title, description, theme_id, category, visibility, start_at, end_at, town_code, capacity, price_cents,
      age_min, age_max, verified_only, cover_url, poster, status)
    = (edited.title, edited.description, edited.theme_id, edited.category, edited.visibility, edited.start_at,
      edited.end_at, edited.town_code, edited.capacity, edited.price_cents, edited.age_min, edited.age_max,
      edited.verified_only, edited.cover_url, edited.poster, edited.status),
    featured = featured and edited.visibility = 'public'
  where id = stored.id
  returning * into edited;

  if is_moved then perform private.announce_change(edited); end if;
  return private.event_card(edited);
end $$;

-- Deleting what is already gone succeeds, which makes a retry safe.
create function public.delete_draft(actor uuid, event_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  draft public.events;
begin
  perform private.lock_organiser(actor);
  select * into draft from public.events where id = event_id and organiser_id = actor;
  if not found then return; end if;
  if draft.status <> 'draft' then perform private.refuse('already_published', 409); end if;

  delete from public.events where id = draft.id;
  perform private.release_cover(draft);
end $$;

grant execute on function public.save_event, public.delete_draft to service_role;
