create type public.ticket_status as enum ('valid', 'used', 'refunded', 'void');

create table public.tickets (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references public.orders,
  event_id uuid not null references public.events,
  holder_id uuid not null references public.profiles,
  serial int not null,
  code text not null,
  short_code text not null,
  status public.ticket_status not null default 'valid',
  checked_in_at timestamptz,
  unique (event_id, serial),
  unique (event_id, short_code)
);
create index on public.tickets (holder_id, event_id);
create index on public.tickets (order_id);

alter table public.tickets enable row level security;
create policy "Only its holder reads a ticket" on public.tickets for select to authenticated
  using (holder_id = (select private.member_id()));
grant select on public.tickets to authenticated;

-- Drawn here so that every install has its own key, and no file holds it.
create table private.ticket_key (secret bytea not null);
insert into private.ticket_key values (extensions.gen_random_bytes(32));

-- Capitals, digits and dots keep the QR code in its compact alphanumeric mode.
create function private.sign_ticket(ticket uuid, event uuid) returns text
language sql stable as $$
  select claim || '.' || upper(left(encode(extensions.hmac(convert_to(claim, 'utf8'), secret, 'sha256'), 'hex'), 32))
  from private.ticket_key, upper(replace(concat_ws('.', 'L1', ticket, event), '-', '')) as claim
$$;

-- The alphabet has none of 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
create function private.draw_short_code() returns text
language sql as $$
  select string_agg(substr('34679ACDEFGHJKMNPQRTWXY', get_byte(bytes, place) % 23 + 1, 1), '')
  from extensions.gen_random_bytes(8) as bytes, generate_series(0, 7) as place
$$;

create function private.issue_tickets(paid public.orders) returns void
language plpgsql as $$
declare
  last_serial int;
  ticket_id uuid;
begin
  update public.events
  set sold_count = sold_count + paid.quantity, issued_count = issued_count + paid.quantity
  where id = paid.event_id
  returning issued_count into last_serial;

  for ticket_serial in last_serial - paid.quantity + 1 .. last_serial loop
    ticket_id := gen_random_uuid();
    loop
      insert into public.tickets (id, order_id, event_id, holder_id, serial, code, short_code)
      values (ticket_id, paid.id, paid.event_id, paid.user_id, ticket_serial,
        private.sign_ticket(ticket_id, paid.event_id), private.draw_short_code())
      on conflict (event_id, short_code) do nothing;
      exit when found;
    end loop;
  end loop;
end $$;
