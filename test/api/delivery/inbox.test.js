import { notify } from '../../helpers/delivery.js';
import { createEvent } from '../../helpers/events.js';
import { createGuest } from '../../helpers/people.js';

const inboxOf = async ({ client }) => (await client.from('notifications').select().order('id')).data;

test('an inbox is its owner’s alone, and reading it leaves a later notice unread', async () => {
  const [camille, other, event] = [await createGuest(), await createGuest(), await createEvent()];
  await notify(camille, 'purchase', event);
  const [seen] = await inboxOf(camille);
  await notify(camille, 'reminder', event);

  expect(await inboxOf(other)).toEqual([]);
  await other.rpc('mark_notifications_read', { up_to_id: seen.id });
  expect((await camille.rpc('my_account')).unreadNotifications).toBe(2);

  expect(await camille.rpc('mark_notifications_read', { up_to_id: seen.id })).toBe(1);
  expect(await inboxOf(camille)).toMatchObject([{ read_at: expect.any(String) }, { read_at: null }]);
});
