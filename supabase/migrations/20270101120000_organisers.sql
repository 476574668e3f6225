create function public.start_hosting(actor uuid, legal_name text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  host public.profiles := private.require_active_member(actor);
begin
  -- The payment provider has checked that name against a bank account.
  if host.payout_account_id is not null and host.legal_name <> legal_name then
    perform private.refuse('legal_name_fixed', 409);
  end if;

  update public.profiles
  set legal_name = start_hosting.legal_name, role = case role when 'guest' then 'organiser' else role end
  where id = actor;
end $$;

grant execute on function public.start_hosting to service_role;

-- The lock makes a suspension or a deletion wait, so that it also catches the event being published at that moment.
create function private.lock_organiser(actor uuid) returns public.profiles
language plpgsql as $$
declare
  host public.profiles;
begin
  perform from public.profiles where id = actor for no key update;
  host := private.require_active_member(actor);
  if host.legal_name is null then perform private.refuse('hosting_required', 409); end if;
  return host;
end $$;
