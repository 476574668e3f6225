-- A kind without a topic cannot be muted.
create table private.notification_kinds (
  kind text primary key,
  topic text,
  by_mail boolean not null
);

insert into private.notification_kinds values
  ('purchase', 'bookings', true),
  ('event_changed', null, true),
  ('reminder', 'reminders', false),
  ('event_cancelled', null, true),
  ('refund', null, true),
  ('late_payment_refund', null, true),
  ('event_suspended', null, true),
  ('event_restored', 'bookings', false),
  ('sale', 'hosting', false),
  ('payout', 'hosting', true),
  ('own_event_featured', 'hosting', false),
  ('own_event_suspended', null, true),
  ('own_event_restored', null, false),
  ('own_event_cancelled', null, true),
  ('account_suspended', null, true),
  ('account_restored', null, true),
  ('id_verified', 'support', false),
  ('id_rejected', 'support', true),
  ('report_decided', 'support', false),
  ('support_reply', 'support', true);

create table public.notifications (
  id bigint generated always as identity primary key,
  user_id uuid not null references public.profiles,
  kind text not null references private.notification_kinds,
  data jsonb not null,
  created_at timestamptz not null default now(),
  read_at timestamptz
);
create index on public.notifications (user_id, id desc);
create index on public.notifications (user_id) where read_at is null;
create index on public.notifications (created_at);

alter table public.notifications enable row level security;
create policy "People read their own inbox" on public.notifications for select to authenticated
  using (user_id = (select private.member_id()));
grant select on public.notifications to authenticated;

create function private.notify(recipient uuid, kind text, data jsonb default '{}') returns void
language sql as $$
  insert into public.notifications (user_id, kind, data)
  select id, kind, data from public.profiles where id = recipient and deleted_at is null
$$;

-- Stops at an id, so that a notice that arrives while the inbox is open stays unread. Returns how many still are.
create function public.mark_notifications_read(up_to_id bigint) returns int
language plpgsql security definer set search_path = '' as $$
declare
  me uuid := (private.require_member(auth.uid())).id;
begin
  if up_to_id is null then perform private.refuse('invalid_input'); end if;
  update public.notifications set read_at = now() where user_id = me and read_at is null and id <= up_to_id;
  return (select count(*) from public.notifications where user_id = me and read_at is null);
end $$;

grant execute on function public.mark_notifications_read to authenticated;
