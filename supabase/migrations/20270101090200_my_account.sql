-- Everything personal that the app's frame shows, in one reply, so that Home needs two requests in all.
create function public.my_account() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me uuid := private.member_id();
begin
  if me is null and not exists (select from auth.users where id = auth.uid()) then
    perform private.refuse('account_gone', 401);
  end if;

  return jsonb_build_object(
    'profile', public.my_profile(),
    'favouriteIds', array(select event_id from public.favourites where user_id = me order by created_at desc),
    'invitations', array(
      select private.event_card(event) || jsonb_build_object('organiser', private.public_face(host))
      from public.opened_invitations opened
      join public.events event on event.id = opened.event_id
      join public.profiles host on host.id = event.organiser_id
      where opened.user_id = me
        and private.current_status(event) = 'published'
        and private.holds_invitation(event.id, me)
        and not exists (select from public.blocked_organisers where user_id = me and organiser_id = host.id)
      order by event.start_at),
    'unreadNotifications', (select count(*) from public.notifications where user_id = me and read_at is null),
    'unreadReplies', (select count(*) from public.support_threads where user_id = me and has_unread_reply),
    -- Changes whenever the tickets stored on the phone are out of date.
    'ticketsStamp', (
      select md5(string_agg(
        concat(bought.id, bought.status, ticket.status, event.status, event.title, event.rescheduled_at),
        '' order by bought.id, ticket.serial))
      from public.orders bought
      join public.events event on event.id = bought.event_id
      left join public.tickets ticket on ticket.order_id = bought.id
      where bought.user_id = me and bought.status <> 'failed'));
end $$;

grant execute on function public.my_account to authenticated;
