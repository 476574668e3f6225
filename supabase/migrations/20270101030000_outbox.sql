-- Whatever must leave the database is a row here, written in the same transaction as its cause.
create table private.outbox (
  id bigint generated always as identity primary key,
  kind text not null,
  payload jsonb not null,
  run_at timestamptz not null default now(),
  attempts int not null default 0,
  last_error text,
  created_at timestamptz not null default now()
);
create index on private.outbox (run_at);

create function private.enqueue(kind text, payload jsonb) returns void
language sql as $$
  insert into private.outbox (kind, payload) values (kind, payload)
$$;
