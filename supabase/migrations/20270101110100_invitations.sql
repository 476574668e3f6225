-- Returns { event }, or { dead, overLimit }: raising would roll back the count of wrong tries.
-- The token is looked up before the count, so a good one opens even from an address that is over its limit.
create function public.open_invitation(actor uuid, token text, origin text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  viewer uuid := (select id from public.profiles where id = actor and deleted_at is null);
  event public.events;
begin
  select events.* into event
  from public.event_links link join public.events on events.id = link.event_id
  where link.token = open_invitation.token
    and (events.status in ('published', 'ended', 'cancelled') or private.can_read_event(events, viewer));
  if not found then
    return jsonb_build_object(
      'dead', true,
      'overLimit', not private.within_rate('wrong_invitation', coalesce(actor::text, md5(origin)), 20, '10 minutes'));
  end if;

  if viewer <> event.organiser_id and event.visibility = 'private' then
    insert into public.opened_invitations (user_id, event_id, token) values (viewer, event.id, token)
    on conflict (user_id, event_id) do update set token = excluded.token, opened_at = now();
  end if;
  return jsonb_build_object('event', private.event_page(event, viewer));
end $$;

create function public.reopen_invitation(actor uuid, event_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  viewer uuid := (private.require_member(actor)).id;
  event public.events;
begin
  select * into event from public.events where id = event_id and private.can_reach_event(events, viewer);
  if not found then perform private.refuse('invitation_not_found', 404); end if;
  return jsonb_build_object('event', private.event_page(event, viewer));
end $$;

create function private.require_own_private_event(actor uuid, event_id uuid) returns void
language plpgsql stable as $$
declare
  organiser uuid := (private.require_member(actor)).id;
  event public.events;
begin
  select * into event from public.events where id = event_id and organiser_id = organiser;
  if not found then perform private.refuse('event_not_found', 404); end if;
  if event.visibility <> 'private' then perform private.refuse('event_not_private', 409); end if;
end $$;

create function public.read_event_link(actor uuid, event_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  link public.event_links;
begin
  perform private.require_own_private_event(actor, event_id);
  select * into link from public.event_links where event_links.event_id = read_event_link.event_id;
  return jsonb_build_object(
    'token', link.token,
    'openedCount', (
      select count(*) from public.opened_invitations opened
      where opened.event_id = link.event_id and opened.token = link.token));
end $$;

-- A link that is turned on again gets a new token: whoever it was turned off against stays out.
create function public.switch_event_link(actor uuid, event_id uuid, enabled boolean) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_own_private_event(actor, event_id);
  if enabled then
    perform private.require_active_member(actor);
    insert into public.event_links (event_id) values (event_id) on conflict do nothing;
  else
    delete from public.event_links where event_links.event_id = switch_event_link.event_id;
  end if;
  return public.read_event_link(actor, event_id);
end $$;

create function public.replace_event_link(actor uuid, event_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform public.switch_event_link(actor, event_id, false);
  return public.switch_event_link(actor, event_id, true);
end $$;

grant execute on function
  public.open_invitation, public.reopen_invitation,
  public.read_event_link, public.switch_event_link, public.replace_event_link
  to service_role;
