create function public.block_organiser(actor uuid, organiser_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform from public.profiles where id = actor for no key update;
  perform private.require_member(actor);
  if organiser_id = actor then perform private.refuse('invalid_input'); end if;
  if not exists (select from public.profiles where id = organiser_id and deleted_at is null) then
    perform private.refuse('person_not_found', 404);
  end if;

  insert into public.blocked_organisers (user_id, organiser_id) values (actor, organiser_id) on conflict do nothing;
  -- Every search reads this list.
  if (select count(*) from public.blocked_organisers where user_id = actor) > 200 then
    perform private.refuse('block_limit', 409);
  end if;
end $$;

create function public.unblock_organiser(actor uuid, organiser_id uuid) returns void
language sql security definer set search_path = '' as $$
  select private.require_member(actor);
  delete from public.blocked_organisers where user_id = actor and organiser_id = unblock_organiser.organiser_id;
$$;

create function public.my_blocked_organisers() returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(private.public_face(host) order by block.created_at desc), '[]')
  from public.blocked_organisers block join public.profiles host on host.id = block.organiser_id
  where block.user_id = (select private.member_id()) and host.deleted_at is null
$$;

grant execute on function public.block_organiser, public.unblock_organiser to service_role;
grant execute on function public.my_blocked_organisers to authenticated;
