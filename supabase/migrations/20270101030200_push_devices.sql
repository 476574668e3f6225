create table private.push_devices (
  id bigint generated always as identity primary key,
  token text not null unique,
  user_id uuid not null references public.profiles,
  registered_at timestamptz not null default now()
);
create index on private.push_devices (user_id);

create function private.checked_push_token(token text) returns text
language plpgsql immutable as $$
begin
  if token is null or token !~ '^Expo(nent)?PushToken\[[A-Za-z0-9_+/=:.-]{1,200}\]$' then
    perform private.refuse('invalid_input');
  end if;
  return token;
end $$;

-- A token names a phone, so it belongs to whoever signed in there last. Each person keeps their ten latest.
create function public.register_push_token(token text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me uuid := (private.require_member(auth.uid())).id;
begin
  insert into private.push_devices (token, user_id) values (private.checked_push_token(token), me)
  on conflict on constraint push_devices_token_key do update set user_id = me, registered_at = now();

  delete from private.push_devices
  where id in (select id from private.push_devices where user_id = me order by registered_at desc offset 10);
end $$;

create function public.forget_push_token(token text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  forgotten text := private.checked_push_token(token);
begin
  delete from private.push_devices device where device.token = forgotten and user_id = private.member_id();
end $$;

grant execute on function public.register_push_token, public.forget_push_token to authenticated;
