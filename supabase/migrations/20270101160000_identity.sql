-- The reason is that of the latest rejection, and goes once the person tries again.
create function private.verification_state(person public.profiles) returns jsonb
language sql stable as $$
  select jsonb_build_object('status', person.id_status, 'submittedAt', latest.created_at, 'reason', latest.reason)
  from (select) as always
  left join lateral (
    select created_at, reason from public.verifications where user_id = person.id order by created_at desc limit 1
  ) latest on true
$$;

create function public.my_verification() returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.verification_state(private.require_member(auth.uid()))
$$;

create function public.submit_identity(actor uuid, id_image_path text, selfie_path text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles;
begin
  perform from public.profiles where id = actor for no key update;
  me := private.require_active_member(actor);

  -- The same pictures again are a retry whose first reply was lost.
  perform from public.verifications
  where user_id = actor and status = 'pending' and id_image_url = id_image_path and selfie_url = selfie_path;
  if found then return private.verification_state(me); end if;

  if me.id_status in ('pending', 'verified') then perform private.refuse('identity_' || me.id_status, 409); end if;
  perform private.require_own_file(actor, 'identity', id_image_path);
  perform private.require_own_file(actor, 'identity', selfie_path);
  if not private.within_rate('submit_identity', actor::text, 5, '1 day') then
    perform private.refuse('identity_limit', 429);
  end if;

  insert into public.verifications (user_id, id_image_url, selfie_url) values (actor, id_image_path, selfie_path);
  update public.profiles set id_status = 'pending' where id = actor returning * into me;
  return private.verification_state(me);
end $$;

grant execute on function public.my_verification to authenticated;
grant execute on function public.submit_identity to service_role;
