-- What a wallet pass shows. A private event's address stays off it: a refund could not take it back from there.
create function public.prepare_wallet_pass(actor uuid, ticket_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  holder public.profiles := private.require_member(actor);
  ticket public.tickets;
  event public.events;
begin
  select * into ticket from public.tickets where id = ticket_id and holder_id = actor;
  if not found then perform private.refuse('ticket_not_found', 404); end if;

  select * into event from public.events where id = ticket.event_id;
  if private.current_status(event) <> 'published' then
    perform private.refuse('event_' || private.current_status(event), 409);
  end if;
  if ticket.status <> 'valid' then perform private.refuse('ticket_not_valid', 409); end if;
  if not private.within_rate('wallet_pass', actor::text, 60, '1 hour') then
    perform private.refuse('rate_limited', 429);
  end if;

  return jsonb_build_object(
    'ticketId', ticket.id,
    'code', ticket.code,
    'shortCode', ticket.short_code,
    'serial', ticket.serial,
    'priceCents', (select amount_cents / quantity from public.orders where id = ticket.order_id),
    'holderName', holder.display_name,
    'language', holder.language,
    'organiserName', (select display_name from public.profiles where id = event.organiser_id),
    'event', private.event_notice(event) || jsonb_build_object('endAt', event.end_at),
    'venue', (
      select jsonb_build_object('name', venue_name, 'address', address)
      from public.event_addresses where event_id = event.id and event.visibility = 'public'));
end $$;

grant execute on function public.prepare_wallet_pass to service_role;
