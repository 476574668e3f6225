-- Runs once a statement, so that telling 5,000 holders takes two inserts in all.
create function private.queue_deliveries() returns trigger
language plpgsql as $$
begin
  with wanted as (
    select notice.id, notice.user_id, rule.by_mail
    from added notice
    join private.notification_kinds rule using (kind)
    join public.profiles recipient on recipient.id = notice.user_id
    where recipient.deleted_at is null and (rule.topic is null or rule.topic <> all (recipient.muted_topics)))
  insert into private.outbox (kind, payload)
  select 'push', jsonb_build_object('notificationId', wanted.id, 'deviceId', device.id)
  from wanted join private.push_devices device using (user_id)
  union all
  select 'mail', jsonb_build_object('notificationId', id) from wanted where by_mail;
  return null;
end $$;

create trigger queue_deliveries after insert on public.notifications referencing new table as added
  for each statement execute function private.queue_deliveries();

-- What each push or mail payload stands for, in the same order. An entry is null when nothing is left to send:
-- the account was deleted, the phone changed hands, or the news is older than `fresh_for`.
create function public.load_deliveries(payloads jsonb, fresh_for interval) returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_agg((
    select jsonb_build_object(
      'id', notice.id,
      'kind', notice.kind,
      'data', notice.data,
      'createdAt', notice.created_at,
      'language', recipient.language,
      'homeZone', town.time_zone,
      'to', coalesce(device.token, recipient.email))
    from public.notifications notice
    join public.profiles recipient on recipient.id = notice.user_id and recipient.deleted_at is null
    join public.towns town on town.code = recipient.town_code
    left join private.push_devices device
      on device.id = (payload ->> 'deviceId')::bigint and device.user_id = recipient.id
    where notice.id = (payload ->> 'notificationId')::bigint
      and notice.created_at > now() - fresh_for
      and (device.id is not null or not payload ? 'deviceId')
  ) order by place)
  from jsonb_array_elements(payloads) with ordinality as queued (payload, place)
$$;

create function public.drop_push_tokens(tokens text[]) returns void
language sql security definer set search_path = '' as $$
  delete from private.push_devices where token = any (tokens)
$$;

grant execute on function public.load_deliveries, public.drop_push_tokens to service_role;

create function private.forget_recipient() returns trigger
language plpgsql as $$
begin
  delete from private.push_devices where user_id = new.id;
  delete from public.notifications where user_id = new.id;
  return null;
end $$;

create trigger forget_recipient after update of deleted_at on public.profiles
  for each row when (new.deleted_at is not null) execute function private.forget_recipient();
