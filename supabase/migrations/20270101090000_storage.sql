-- Files are named <owner id>/<random id>.jpg. No policy lets anyone list a public bucket, so a name cannot be found.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types) values
  ('covers', 'covers', true, 2097152, '{image/jpeg}'),
  ('avatars', 'avatars', true, 524288, '{image/jpeg}'),
  ('identity', 'identity', false, 2097152, '{image/jpeg}'),
  ('support', 'support', false, 2097152, '{image/jpeg}');

create function private.may_upload(bucket text, path text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.profiles uploader
    where uploader.id = private.member_id()
      and path ~ ('^' || uploader.id || '/[0-9a-f-]{36}(-card)?\.jpg$')
      and (uploader.suspended_at is null or bucket = 'support')
      and 60 > (
        select count(*) from storage.objects
        where bucket_id = bucket and name like uploader.id || '/%' and created_at > now() - interval '1 hour'))
$$;
grant execute on function private.may_upload to authenticated;

create policy "Members add files to their own folder" on storage.objects for insert to authenticated
  with check (bucket_id in ('covers', 'avatars', 'identity', 'support') and private.may_upload(bucket_id, name));

create policy "Its owner and staff read a private file" on storage.objects for select to authenticated
  using (bucket_id in ('identity', 'support') and (
    split_part(name, '/', 1) = (select private.member_id())::text or (select private.is_staff(auth.uid()))));

-- Stops someone from attaching a file that is not theirs, and later having it deleted.
create function private.require_own_file(actor uuid, bucket text, path text) returns void
language plpgsql stable as $$
begin
  if not exists (select from storage.objects where bucket_id = bucket and name = path and name like actor || '/%') then
    perform private.refuse('image_missing');
  end if;
end $$;

-- Hosted Storage forbids deleting its rows in SQL, so the jobs function removes files.
create function private.discard_file(bucket text, path text) returns void
language sql as $$
  select private.enqueue('remove_files', jsonb_build_object('bucket', bucket, 'paths',
    case when bucket = 'covers' then array[path, replace(path, '.jpg', '-card.jpg')] else array[path] end))
  where path is not null
$$;
