create function public.payout_account(actor uuid, onboarding boolean) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  host public.profiles := private.require_member(actor);
begin
  if onboarding then
    perform private.require_active_member(actor);
    if host.legal_name is null then perform private.refuse('hosting_required', 409); end if;
  end if;
  return jsonb_build_object(
    'accountId', host.payout_account_id,
    'status', host.payout_status,
    'legalName', host.legal_name,
    'email', host.email,
    'language', host.language);
end $$;

-- Returns the id of the person's account: the first one stands if two requests each opened one.
create function public.attach_payout_account(actor uuid, account_id text, account_status public.payout_status)
returns text
language sql security definer set search_path = '' as $$
  update public.profiles set payout_account_id = account_id, payout_status = account_status
  where id = actor and payout_account_id is null;
  select payout_account_id from public.profiles where id = actor;
$$;

-- Says whether the status changed.
create function public.record_payout_status(account_id text, account_status public.payout_status) returns boolean
language plpgsql security definer set search_path = '' as $$
begin
  update public.profiles set payout_status = account_status
  where payout_account_id = account_id and payout_status <> account_status;
  return found;
end $$;

grant execute on function public.payout_account, public.attach_payout_account, public.record_payout_status
  to service_role;
