-- What the phone stores to show tickets offline. A refunded or void ticket comes without its codes.
create function public.my_tickets() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.require_member(auth.uid());
begin
  return to_jsonb(array(
    select private.order_summary(booking) || jsonb_build_object(
      'holderName', me.display_name,
      'event', private.event_page(event, me.id) - 'description',
      'tickets', array(
        select jsonb_build_object(
          'id', ticket.id,
          'serial', ticket.serial,
          'status', ticket.status,
          'code', case when is_live then ticket.code end,
          'shortCode', case when is_live then ticket.short_code end,
          'checkedInAt', ticket.checked_in_at,
          'returnable', private.is_returnable(ticket))
        from public.tickets ticket, lateral (select ticket.status in ('valid', 'used')) as state (is_live)
        where ticket.order_id = booking.id
        order by ticket.serial))
    from public.orders booking
    join public.events event on event.id = booking.event_id
    where booking.user_id = me.id and booking.status <> 'failed' and not private.has_lapsed(booking)
    order by event.end_at desc
    -- Android cannot read back a stored value of more than 2 MB.
    limit 300));
end $$;

grant execute on function public.my_tickets to authenticated;
