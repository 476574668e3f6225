-- Each lane has its own share of workers, so a provider that hangs holds up no other.
create table private.outbox_lanes (
  lane text primary key,
  priority int not null unique,
  batch_size int not null,
  batches_at_once int not null
);

insert into private.outbox_lanes values
  ('money', 1, 16, 2),
  -- One batch at a time, which lets the push adapter pace the whole project.
  ('push', 2, 100, 1),
  ('mail', 3, 20, 2),
  ('files', 4, 10, 1);

-- Whatever must leave the database is a row here, written in the same transaction as its cause.
-- A payload holds ids only, so that nothing personal outlives a deleted account.
create table private.outbox (
  id bigint generated always as identity primary key,
  kind text not null,
  payload jsonb not null,
  lane text not null generated always as (
    case when kind in ('push', 'mail') then kind when kind = 'remove_files' then 'files' else 'money' end) stored,
  run_at timestamptz not null default now(),
  attempts int not null default 0,
  last_error text,
  lease uuid,
  leased_until timestamptz,
  created_at timestamptz not null default now()
);
create index on private.outbox (lane, run_at, id);
create index on private.outbox (lane, leased_until) where leased_until is not null;

create function private.enqueue(kind text, payload jsonb) returns void
language sql as $$
  insert into private.outbox (kind, payload) values (kind, payload)
$$;

-- Leases one batch from the most urgent lane that has due rows and room for another worker.
-- If that worker dies, its rows come due again when the lease runs out.
create function public.claim_jobs(lease uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  candidate private.outbox_lanes;
  batch jsonb;
begin
  -- Claims take turns, or two of them could both count the same free place.
  perform pg_advisory_xact_lock(hashtext('claim_jobs'));

  for candidate in select * from private.outbox_lanes order by priority loop
    continue when candidate.batches_at_once <= (
      select count(distinct job.lease) from private.outbox job where lane = candidate.lane and leased_until > now());

    with claimed as (
      update private.outbox
      set lease = claim_jobs.lease, leased_until = now() + interval '1 minute', attempts = attempts + 1
      where id = any (array(
        select id from private.outbox
        where lane = candidate.lane and run_at <= now() and (leased_until is null or leased_until <= now())
        order by run_at, id
        limit candidate.batch_size
        for update skip locked))
      returning id, kind, payload)
    select jsonb_agg(claimed order by id) into batch from claimed;
    if batch is not null then return batch; end if;
  end loop;
  return '[]';
end $$;

-- 15 seconds, doubling up to an hour.
create function private.retry_delay(attempts int) returns interval
language sql immutable as $$
  select least(interval '15 seconds' * 2 ^ least(attempts - 1, 8), interval '1 hour')
$$;

-- Takes [{ id, error }]. A worker that has lost its lease may still report a success, but no longer a failure.
create function public.settle_jobs(lease uuid, outcomes jsonb) returns void
language sql security definer set search_path = '' as $$
  with outcome as (select * from jsonb_to_recordset(outcomes) as (id bigint, error text)),
  done as (delete from private.outbox where id = any (array(select id from outcome where error is null)))
  update private.outbox job
  set lease = null, leased_until = null, last_error = outcome.error, run_at = now() + private.retry_delay(attempts)
  from outcome
  where job.id = outcome.id and outcome.error is not null and job.lease = settle_jobs.lease
$$;

grant execute on function public.claim_jobs, public.settle_jobs to service_role;
