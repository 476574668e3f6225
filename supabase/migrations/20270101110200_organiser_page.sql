-- Only someone who has published to everyone has a page, and it counts public events alone.
create function public.organiser_page(organiser_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  page jsonb;
begin
  select private.public_face(host) || jsonb_build_object('hostedCount', hosted.ended) into page
  from public.profiles host, lateral (
    select count(*) as published, count(*) filter (where private.current_status(event) = 'ended') as ended
    from public.events event where event.organiser_id = host.id and private.is_open_to_all(event)) hosted
  where host.id = organiser_page.organiser_id and host.deleted_at is null and hosted.published > 0;
  if not found then perform private.refuse('organiser_not_found', 404); end if;
  return page;
end $$;

grant execute on function public.organiser_page to anon, authenticated;
