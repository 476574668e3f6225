create function public.set_favourite(event_id uuid, saved boolean) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me uuid := (private.require_member(auth.uid())).id;
begin
  if event_id is null or saved is null then perform private.refuse('invalid_input'); end if;
  if not saved then
    delete from public.favourites where user_id = me and favourites.event_id = set_favourite.event_id;
    return;
  end if;

  if not exists (select from public.events where id = event_id and private.can_reach_event(events, me)) then
    perform private.refuse('event_not_found', 404);
  end if;
  insert into public.favourites (user_id, event_id) values (me, event_id) on conflict do nothing;
  if (select count(*) from public.favourites where user_id = me) > 200 then
    perform private.refuse('favourites_limit', 409);
  end if;
end $$;

-- Each favourite carries its whole page, so that it opens offline. A favourite grants nothing: one that is out of
-- reach says only that it was withdrawn. Those of a blocked organiser are left out until the block is lifted.
create function public.my_favourites() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me uuid := (private.require_member(auth.uid())).id;
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'eventId', event.id,
      'savedAt', saved.created_at,
      'withdrawn', not reachable,
      'event', case when reachable then private.event_page(event, me) end)
    from public.favourites saved
    join public.events event on event.id = saved.event_id
    cross join private.can_reach_event(event, me) as reachable
    where saved.user_id = me
      and not exists (
        select from public.blocked_organisers block
        where block.user_id = me and block.organiser_id = event.organiser_id)
    order by saved.created_at desc));
end $$;

grant execute on function public.set_favourite, public.my_favourites to authenticated;
