create type public.thread_status as enum ('open', 'answered', 'closed');

create table public.support_threads (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles,
  subject_event_id uuid references public.events on delete set null,
  subject_ticket_id uuid references public.tickets,
  status public.thread_status not null default 'open',
  has_unread_reply boolean not null default false,
  updated_at timestamptz not null default now()
);
create index on public.support_threads (user_id, updated_at desc);
create index on public.support_threads (status, updated_at, id);
create index on public.support_threads (subject_event_id) where subject_event_id is not null;

create table public.support_messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references public.support_threads on delete cascade,
  sender_id uuid not null references public.profiles,
  body text not null check (char_length(body) <= 2000),
  -- A path in the support bucket.
  image_url text,
  created_at timestamptz not null default now(),
  check (body <> '' or image_url is not null)
);
create index on public.support_messages (thread_id, created_at);
create index on public.support_messages (sender_id);
create index on public.support_messages (image_url) where image_url is not null;

alter table public.support_threads enable row level security;
create policy "Its author and staff read a thread" on public.support_threads for select to authenticated
  using (user_id = (select private.member_id()) or (select private.is_staff(auth.uid())));

alter table public.support_messages enable row level security;
create policy "Messages follow their thread" on public.support_messages for select to authenticated
  using (exists (select from public.support_threads where id = thread_id));

grant select on public.support_threads, public.support_messages to authenticated;
