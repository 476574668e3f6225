-- Whether this message is already stored, which makes the call a retry. One person's sends take turns from here on,
-- so that a retry cannot overtake its original, nor a message the deletion of its account.
create function private.is_support_retry(sender uuid, thread uuid, message uuid) returns boolean
language plpgsql as $$
declare
  stored public.support_messages;
begin
  perform from public.profiles where id = sender for no key update;
  perform private.require_member(sender);
  select * into stored from public.support_messages where id = message;
  if stored.sender_id <> sender or stored.thread_id <> thread then perform private.refuse('invalid_input'); end if;
  return stored.id is not null;
end $$;

-- The caller holds the thread's lock, so clock_timestamp() orders its messages as they were stored.
create function private.add_support_message(sender uuid, thread uuid, message uuid, body text, image_path text)
returns void
language plpgsql as $$
begin
  if image_path is not null then perform private.require_own_file(sender, 'support', image_path); end if;
  insert into public.support_messages (id, thread_id, sender_id, body, image_url, created_at)
  values (message, thread, sender, body, image_path, clock_timestamp());
end $$;

create function private.start_support_thread(author uuid, thread uuid, event uuid, ticket uuid) returns void
language plpgsql as $$
begin
  if not private.within_rate('support_thread', author::text, 10, '1 day') then
    perform private.refuse('too_many_threads', 429);
  end if;
  insert into public.support_threads (id, user_id, subject_event_id, subject_ticket_id)
  values (thread, author, private.checked_support_event(author, event, ticket), ticket)
  on conflict (id) do nothing;
  if not found then perform private.refuse('thread_not_found', 404); end if;
end $$;

create function public.send_support_message(
  actor uuid, thread uuid, message uuid, body text,
  image_path text default null, event uuid default null, ticket uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if private.is_support_retry(actor, thread, message) then return private.support_thread_page(thread, actor); end if;

  update public.support_threads set status = 'open', updated_at = now() where id = thread and user_id = actor;
  if not found then perform private.start_support_thread(actor, thread, event, ticket); end if;

  if not private.within_rate('support_message', actor::text, 60, '1 hour') then
    perform private.refuse('too_many_messages', 429);
  end if;
  -- A thread is read whole. Staff can still answer a full one.
  if (select count(*) from public.support_messages where thread_id = thread) >= 200 then
    perform private.refuse('thread_full', 409);
  end if;
  perform private.add_support_message(actor, thread, message, body, image_path);
  return private.support_thread_page(thread, actor);
end $$;

-- Stops at the last message that was on screen, so that a reply which arrived since stays unread.
create function public.mark_support_thread_read(actor uuid, thread uuid, message uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_member(actor);
  perform from public.support_threads where id = thread and user_id = actor for no key update;
  if not found then perform private.refuse('thread_not_found', 404); end if;

  update public.support_threads set has_unread_reply = false
  from public.support_messages seen
  where support_threads.id = thread and seen.id = message and seen.thread_id = thread
    and not exists (
      select from public.support_messages later
      where later.thread_id = thread and later.sender_id <> actor and later.created_at > seen.created_at);
end $$;

create function private.lock_thread_as_staff(actor uuid, thread uuid) returns public.support_threads
language plpgsql as $$
declare
  locked public.support_threads;
begin
  if not private.is_staff(actor) then perform private.refuse('forbidden', 403); end if;
  select * into locked from public.support_threads where id = thread for no key update;
  if not found then perform private.refuse('thread_not_found', 404); end if;
  if locked.user_id = actor then perform private.refuse('own_case', 403); end if;
  return locked;
end $$;

create function public.reply_to_support_thread(
  actor uuid, thread uuid, message uuid, body text, image_path text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  is_retry boolean := private.is_support_retry(actor, thread, message);
  locked public.support_threads := private.lock_thread_as_staff(actor, thread);
begin
  if is_retry then return private.support_thread_page(thread, actor); end if;
  if not private.within_rate('support_reply', actor::text, 600, '1 hour') then
    perform private.refuse('too_many_messages', 429);
  end if;

  perform private.add_support_message(actor, thread, message, body, image_path);
  update public.support_threads set status = 'answered', has_unread_reply = true, updated_at = now() where id = thread;
  perform private.notify(locked.user_id, 'support_reply', jsonb_build_object('threadId', thread));
  return private.support_thread_page(thread, actor);
end $$;

-- Given the last message that was on screen, it refuses to bury one that the author has sent since.
create function public.close_support_thread(actor uuid, thread uuid, message uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  locked public.support_threads := private.lock_thread_as_staff(actor, thread);
begin
  if locked.status = 'closed' then return private.support_thread_page(thread, actor); end if;
  perform from public.support_messages
  where thread_id = thread and sender_id = locked.user_id
    and created_at > (select created_at from public.support_messages where id = message);
  if found then perform private.refuse('thread_changed', 409); end if;

  update public.support_threads set status = 'closed', updated_at = now() where id = thread;
  perform private.record_decision(actor, 'thread_closed', locked.user_id);
  return private.support_thread_page(thread, actor);
end $$;

grant execute on function
  public.send_support_message, public.mark_support_thread_read,
  public.reply_to_support_thread, public.close_support_thread
  to service_role;
