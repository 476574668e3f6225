-- For free text that has to stay, such as the title "Les 30 ans de Léa" on her guests' orders.
create function private.without_mentions(words text, person public.profiles) returns text
language sql immutable as $$
  select regexp_replace(words, '(?<!\w)(' || string_agg(literal, '|') || ')(?!\w)', '[…]', 'gi')
  from unnest(array[person.email, person.legal_name, person.display_name]) as mention,
    regexp_replace(mention, '[][\\^$.|?*+(){}]', '\\\&', 'g') as literal
$$;

-- A published event stays for its guests' orders, stripped of its text, its picture and what may be a home address.
create function private.strip_events_of(person public.profiles) returns void
language plpgsql as $$
declare
  own uuid[] := array(select id from public.events where organiser_id = person.id);
begin
  delete from public.events where id = any (own) and status = 'draft';
  delete from public.event_addresses where event_id = any (own);
  update public.events set description = '', cover_url = null where id = any (own);

  with renamed as (
    update public.events set title = left(private.without_mentions(title, person), 80)
    where id = any (own) and title <> private.without_mentions(title, person)
    returning id, title)
  update public.notifications notice set data = data || jsonb_build_object('title', renamed.title)
  from renamed, lateral (
    select user_id from public.orders where event_id = renamed.id
    union select reporter_id from public.reports where event_id = renamed.id) told
  where notice.user_id = told.user_id and notice.data ->> 'eventId' = renamed.id::text;
end $$;

-- By folder and not by column, which also catches uploads that no form ever saved.
create function private.discard_files_of(person uuid) returns void
language sql as $$
  select private.enqueue('remove_files', jsonb_build_object('bucket', bucket_id, 'paths', array_agg(name)))
  from (
    select bucket_id, name, row_number() over () / 100 as lot from storage.objects where name like person || '/%'
  ) files
  group by bucket_id, lot
$$;

create function private.erase_profile(person public.profiles) returns void
language plpgsql as $$
begin
  perform private.discard_files_of(person.id);
  -- Pictures that staff sent them.
  perform private.discard_file('support', message.image_url)
  from public.support_threads thread join public.support_messages message on message.thread_id = thread.id
  where thread.user_id = person.id and message.sender_id <> person.id;

  delete from public.support_threads where user_id = person.id;
  delete from public.support_messages where sender_id = person.id;
  delete from public.favourites where user_id = person.id;
  delete from public.opened_invitations where user_id = person.id;
  delete from public.blocked_organisers where user_id = person.id or organiser_id = person.id;
  delete from public.verifications where user_id = person.id;

  -- Reports stay, since they protect other people.
  update public.reports set note = left(private.without_mentions(note, person), 1000)
  where (reporter_id = person.id or event_id = any (array(select id from public.events where organiser_id = person.id)))
    and note <> private.without_mentions(note, person);

  -- The payout account stays, so that money owed is still paid. Triggers on deleted_at clear the inbox, the push
  -- devices and the reasons in the staff's log.
  update public.profiles set
    email = null, display_name = null, birth_date = null, town_code = null, city = null, photo_url = null,
    legal_name = null, muted_topics = default, role = default, id_status = default, deleted_at = now()
  where id = person.id;
end $$;

-- Also serves someone who signed in and never completed a profile.
create function public.delete_account(actor uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  person public.profiles;
begin
  select * into person from public.profiles where id = actor and deleted_at is null for no key update;
  if found then
    -- All at once and in order, or two people who are each other's guests could deadlock by leaving together.
    perform private.lock_seats(id) from (
      select id from public.events where organiser_id = actor
      union select event_id from public.orders where user_id = actor
      order by 1) concerned;

    perform private.cancel_event(id) from private.unfinished_events(actor);
    perform private.give_up_tickets(actor);
    perform private.strip_events_of(person);
    perform private.erase_profile(person);
  end if;

  -- Auth's own log keeps the e-mail of every sign-in, and nothing cascades to it.
  delete from auth.audit_log_entries where payload ->> 'actor_id' = actor::text;
  delete from auth.users where id = actor;
end $$;

grant execute on function public.delete_account to service_role;
