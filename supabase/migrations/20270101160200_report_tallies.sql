-- An event's reports of one status, summed up by trigger, so that the queue ranks events without counting them.
create table private.report_tallies (
  event_id uuid not null references public.events,
  status public.report_status not null,
  organiser_id uuid not null,
  reports int not null,
  reporters int not null,
  main_reason public.report_reason not null,
  -- The latest report or, once they are decided, the latest decision.
  last_at timestamptz not null,
  flagged boolean not null generated always as (status = 'open' and reports >= 3) stored,
  -- More people first, and a flag breaks a tie.
  rank int not null generated always as (
    case when status = 'open' then reporters * 2 + (reports >= 3)::int else 0 end) stored,
  primary key (event_id, status)
);
create index on private.report_tallies (status, rank, last_at, event_id) include (organiser_id, reports, flagged);

create function private.tally_reports() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  event_ids uuid[] := array(select distinct event_id from changed);
begin
  -- Without the lock, two reports filed at once would each miss the other.
  perform from public.events where id = any (event_ids) order by id for no key update;

  delete from private.report_tallies where event_id = any (event_ids);
  insert into private.report_tallies
  select event.id, report.status, event.organiser_id, count(*), count(distinct report.reporter_id),
    mode() within group (order by report.reason), max(coalesce(report.decided_at, report.created_at))
  from public.reports report join public.events event on event.id = report.event_id
  where report.event_id = any (event_ids)
  group by event.id, report.status;
  return null;
end $$;

create trigger tally_added after insert on public.reports
  referencing new table as changed for each statement execute function private.tally_reports();
create trigger tally_changed after update on public.reports
  referencing new table as changed for each statement execute function private.tally_reports();
create trigger tally_removed after delete on public.reports
  referencing old table as changed for each statement execute function private.tally_reports();
