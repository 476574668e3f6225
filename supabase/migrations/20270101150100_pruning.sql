create function public.prune_old_rows() returns int
language sql security definer set search_path = '' as $$
  with counters as (
    delete from private.rate_counters
    where (action, subject) in (
      select action, subject from private.rate_counters where resets_at <= now() limit 10000 for update skip locked)
    returning 1),
  notices as (
    delete from public.notifications
    where id = any (array(
      select id from public.notifications where created_at < now() - interval '180 days'
      limit 10000 for update skip locked))
    returning 1),
  scans as (
    delete from private.scans
    where (ticket_id, id) in (
      select ticket_id, id from private.scans where created_at < now() - interval '7 days'
      limit 10000 for update skip locked)
    returning 1),
  reminders as (delete from private.reminded_starts where start_at < now() returning 1)
  select count(*)::int
  from (table counters union all table notices union all table scans union all table reminders) pruned
$$;

-- A new column that holds a file's path must be added here, or its files will be taken for abandoned.
create view private.files_in_use (bucket, path) as
  select 'covers', cover_url from public.events where cover_url is not null
  union all select 'covers', replace(cover_url, '.jpg', '-card.jpg') from public.events where cover_url is not null
  union all select 'avatars', photo_url from public.profiles where photo_url is not null
  union all select 'identity', id_image_url from public.verifications where id_image_url is not null
  union all select 'identity', selfie_url from public.verifications where selfie_url is not null
  union all select 'support', image_url from public.support_messages where image_url is not null;

-- A file is uploaded before its form is saved, so an abandoned form leaves one behind.
create function public.prune_abandoned_files() returns void
language plpgsql security definer set search_path = '' as $$
begin
  -- This reads every file's row, which is too much for each tick.
  if not private.within_rate('prune_abandoned_files', 'schedule', 1, '1 hour') then return; end if;

  insert into private.outbox (kind, payload)
  select 'remove_files', jsonb_build_object('bucket', bucket_id, 'paths', array_agg(name))
  from (
    select bucket_id, name, row_number() over () / 100 as lot
    from storage.objects
    where bucket_id in ('covers', 'avatars', 'identity', 'support')
      and created_at < now() - case bucket_id when 'identity' then interval '1 day' else interval '30 days' end
      and not exists (select from private.files_in_use where bucket = bucket_id and path = name)
    limit 20000) abandoned
  group by bucket_id, lot;
end $$;

grant execute on function public.prune_old_rows, public.prune_abandoned_files to service_role;
