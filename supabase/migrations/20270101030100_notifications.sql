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

alter table public.notifications enable row level security;
create policy "People read their own inbox" on public.notifications for select to authenticated
  using (user_id = (select private.member_id()));
grant select on public.notifications to authenticated;

create function private.notify(recipient uuid, kind text, data jsonb default '{}') returns void
language sql as $$
  insert into public.notifications (user_id, kind, data)
  select id, kind, data from public.profiles where id = recipient and deleted_at is null
$$;
