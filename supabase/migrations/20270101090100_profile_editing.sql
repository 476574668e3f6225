create function private.checked_display_name(typed text) returns text
language plpgsql immutable as $$
declare
  name text := btrim(regexp_replace(normalize(typed, nfc), '[\s\u00a0[:cntrl:]]+', ' ', 'g'));
begin
  if name is null or char_length(name) not between 2 and 40 then perform private.refuse('name_length'); end if;
  return name;
end $$;

create function private.checked_town(town_code text) returns public.towns
language plpgsql stable as $$
declare
  town public.towns;
begin
  select * into town from public.towns where code = town_code;
  if not found then perform private.refuse('town_unknown'); end if;
  return town;
end $$;

-- PostgreSQL alone would also take "03/04/1990", as the 4th of March.
create function private.checked_birth_date(typed text) returns date
language plpgsql stable as $$
begin
  if typed !~ '^\d{4}-\d\d-\d\d$' then raise data_exception; end if;
  return typed::date;
exception when data_exception then
  perform private.refuse('birth_date_invalid');
end $$;

create function private.require_adult(birth_date date, zone text) returns void
language plpgsql stable as $$
declare
  today date := (now() at time zone zone)::date;
begin
  if birth_date is null or birth_date not between '1900-01-01' and today then
    perform private.refuse('birth_date_invalid');
  end if;
  if private.age_on(birth_date, today) < 18 then perform private.refuse('under_age', 403); end if;
end $$;

-- Null until the caller has completed their profile.
create function public.my_profile() returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.public_face(me) || jsonb_build_object(
    'email', me.email,
    'birthDate', me.birth_date,
    'town', private.town_summary(town),
    'language', me.language,
    'mutedTopics', me.muted_topics,
    'role', me.role,
    'hosts', me.legal_name is not null,
    'legalName', me.legal_name,
    'idStatus', me.id_status,
    'payoutStatus', me.payout_status,
    'suspended', me.suspended_at is not null)
  from public.profiles me join public.towns town on town.code = me.town_code
  where me.id = private.member_id()
$$;

create function public.complete_profile(display_name text, birth_date text, town_code text, language text default 'fr')
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  town public.towns := private.checked_town(town_code);
  born date := private.checked_birth_date(birth_date);
  address text := (select email from auth.users where id = auth.uid());
begin
  if address is null then perform private.refuse('sign_in_required', 401); end if;
  if language is null or language not in ('fr', 'en') then perform private.refuse('invalid_input'); end if;
  perform private.require_adult(born, town.time_zone);

  -- A repeat changes nothing, which keeps the birth date fixed and makes a retry safe.
  insert into public.profiles (id, email, display_name, birth_date, town_code, city, language)
  values (auth.uid(), address, private.checked_display_name(display_name), born, town.code, town.name, language)
  on conflict (id) do nothing;
  return public.my_profile();
end $$;

-- Takes any of name, townCode, photoPath (null removes the photo), language and mutedTopics.
create function public.update_profile(changes jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.require_member(auth.uid());
begin
  if jsonb_typeof(changes) is distinct from 'object'
    or jsonb_typeof(changes -> 'name') <> 'string'
    or changes - '{name,townCode,photoPath,language,mutedTopics}'::text[] <> '{}' then
    perform private.refuse('invalid_input');
  end if;
  select * into me from public.profiles where id = me.id for no key update;

  if changes ? 'name' then me.display_name := private.checked_display_name(changes ->> 'name'); end if;
  if changes ? 'townCode' then
    select code, name into me.town_code, me.city from private.checked_town(changes ->> 'townCode');
  end if;
  if changes ? 'photoPath' and changes ->> 'photoPath' is distinct from me.photo_url then
    perform private.discard_file('avatars', me.photo_url);
    me.photo_url := changes ->> 'photoPath';
    if me.photo_url is not null then perform private.require_own_file(me.id, 'avatars', me.photo_url); end if;
  end if;
  if changes ? 'language' then me.language := changes ->> 'language'; end if;
  if changes ? 'mutedTopics' then
    me.muted_topics := array(select distinct jsonb_array_elements_text(changes -> 'mutedTopics'));
  end if;

  update public.profiles
  set (display_name, town_code, city, photo_url, language, muted_topics)
    = (me.display_name, me.town_code, me.city, me.photo_url, me.language, me.muted_topics)
  where id = me.id;
  return public.my_profile();
exception when data_exception or integrity_constraint_violation then
  perform private.refuse('invalid_input');
end $$;

grant execute on function public.my_profile, public.complete_profile, public.update_profile to authenticated;
