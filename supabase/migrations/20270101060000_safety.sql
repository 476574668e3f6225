create type public.verification_status as enum ('pending', 'verified', 'rejected');
create type public.report_reason as enum ('scam', 'unsafe', 'inappropriate', 'other');
create type public.report_status as enum ('open', 'actioned', 'dismissed');

create table public.verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles,
  -- Paths in the identity bucket, cleared with the files once decided.
  id_image_url text,
  selfie_url text,
  status public.verification_status not null default 'pending',
  reviewed_by uuid references public.profiles,
  reason text,
  created_at timestamptz not null default now(),
  decided_at timestamptz
);
create index on public.verifications (user_id, created_at desc);
create unique index one_pending_verification on public.verifications (user_id) where status = 'pending';

alter table public.verifications enable row level security;
create policy "Its subject and staff read a verification" on public.verifications for select to authenticated
  using (user_id = (select private.member_id()) or (select private.is_staff(auth.uid())));

create table public.reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references public.profiles,
  event_id uuid not null references public.events,
  reason public.report_reason not null,
  note text not null default '' check (char_length(note) <= 1000),
  status public.report_status not null default 'open',
  created_at timestamptz not null default now(),
  decided_at timestamptz
);
create index on public.reports (event_id, status, created_at, id);
create index on public.reports (reporter_id, event_id);

alter table public.reports enable row level security;
create policy "Its author and staff read a report" on public.reports for select to authenticated
  using (reporter_id = (select private.member_id()) or (
    (select private.is_staff(auth.uid()))
    -- Staff may host too, and organisers never learn who reported them.
    and not exists (select from public.events where id = event_id and organiser_id = (select auth.uid()))));

create table public.blocked_organisers (
  user_id uuid not null references public.profiles,
  organiser_id uuid not null references public.profiles,
  created_at timestamptz not null default now(),
  primary key (user_id, organiser_id),
  check (user_id <> organiser_id)
);
create index on public.blocked_organisers (organiser_id);

alter table public.blocked_organisers enable row level security;
create policy "People read their own blocks" on public.blocked_organisers for select to authenticated
  using (user_id = (select private.member_id()));

grant select on public.verifications, public.reports, public.blocked_organisers to authenticated;
