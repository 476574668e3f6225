-- Marks the next day's events as reminded, or the first run of the jobs would write to all their guests.
select public.send_reminders();

-- Loading has dated every notice today. Léa's and Malik's are written afresh, in the order that they would have come.
delete from public.notifications where user_id in (select demo.id(name) from demo.people);

insert into public.notifications (user_id, kind, data, created_at, read_at)
with booking as (
  select bought.user_id, bought.paid_at, event.organiser_id, event.status, event.start_at,
    private.order_notice(bought, event) as data
  from public.orders bought join public.events event on event.id = bought.event_id
  where bought.user_id = demo.id('Léa Martin') or event.organiser_id = demo.id('Malik Benali')
),
notice (recipient, kind, data, sent_at) as (
  select user_id, 'purchase', data, paid_at from booking
  union all
  select organiser_id, 'sale', data, paid_at from booking where paid_at > now() - interval '2 days'
  union all
  select user_id, 'reminder', data, start_at - interval '24 hours' from booking where status = 'published'
  union all
  select user_id, 'event_cancelled', data, now() from booking where status = 'cancelled'
  union all
  select organiser_id, 'payout', private.event_notice(event) || jsonb_build_object('amountCents', amount_cents), paid_at
  from public.payouts join public.events event on event.id = event_id
  union all
  select organiser_id, 'own_event_featured', private.event_notice(event), now() - interval '3 days'
  from public.events event where featured
  union all
  select user_id, 'id_verified', '{}', decided_at from public.verifications
  union all
  select user_id, 'support_reply', jsonb_build_object('threadId', id), updated_at
  from public.support_threads where has_unread_reply
)
select recipient, kind, data, sent_at, case when sent_at < now() - interval '8 hours' then sent_at + interval '1 hour' end
from notice
where recipient in (demo.id('Léa Martin'), demo.id('Malik Benali')) and sent_at <= now()
order by sent_at;
