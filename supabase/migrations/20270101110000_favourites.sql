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

grant execute on function public.set_favourite to authenticated;
