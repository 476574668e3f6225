select demo.book(demo.id('Léa Martin'), demo.event(title), quantity, progress)
from (values
  ('Jazz à la bougie', 2, 0.97),
  ('Micro ouvert', 1, 0.7),
  ('Brunch sans réveil', 1, 0.6),
  ('Dîner flottant', 2, 0.3),
  ('Soul et vinyles', 2, 0.5),
  ('Mezzés à partager', 1, 0.5)
) as bookings (title, quantity, progress);

select demo.sell(event, planned.sold)
from demo.events planned join public.events event on event.id = demo.id(planned.title);

-- Whoever booked a private event came through its link.
insert into public.opened_invitations (user_id, event_id, token, opened_at)
select user_id, event_id, token, created_at - interval '5 minutes'
from public.orders join public.event_links using (event_id)
where event_id in (select demo.id(title) from demo.events);

-- Most guests of the events that have begun came through the door, and Léa never misses one.
update public.tickets ticket
set status = 'used', checked_in_at = event.start_at + interval '1 minute' * (ticket.serial * 7 % 40 - 20)
from demo.events planned join public.events event on event.id = demo.id(planned.title)
where ticket.event_id = event.id and event.start_at <= now() - interval '20 minutes'
  and (ticket.serial % 9 <> 0 or ticket.holder_id = demo.id('Léa Martin'));

select private.cancel_event(demo.id(title)) from demo.events where traits ~ 'cancelled';
select public.queue_due_payouts();

-- The money has already moved, so that the first run of the jobs has nothing to send.
update public.refunds set paid_at = created_at
where order_id in (select id from public.orders where event_id in (select demo.id(title) from demo.events));

update public.payouts set created_at = private.payout_due_at(event), paid_at = private.payout_due_at(event)
from demo.events planned join public.events event on event.id = demo.id(planned.title)
where event_id = event.id;
