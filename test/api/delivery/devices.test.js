import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { givePhone, mailsTo, newPushToken, notify, pushesTo, whileFaulty } from '../../helpers/delivery.js';
import { createEvent } from '../../helpers/events.js';
import { drainJobs, runJobs } from '../../helpers/jobs.js';
import { createGuest } from '../../helpers/people.js';

let event;
let camille;
let other;
let token;
beforeAll(async () => {
  event = await createEvent();
});
beforeEach(async () => {
  [camille, other, token] = [await createGuest(), await createGuest(), newPushToken()];
  await camille.rpc('register_push_token', { token });
});

const tokensOf = async ({ id }) =>
  (await sql`select token from private.push_devices where user_id = ${id}`).map((device) => device.token);

test('each of a person’s phones gets one push, however often it registers', async () => {
  await camille.rpc('register_push_token', { token });
  const tablet = await givePhone(camille);
  await notify(camille, 'reminder', event);
  await drainJobs();
  for (const device of [token, tablet]) expect(await pushesTo(device)).toHaveLength(1);
});

test('only its owner drops a token', async () => {
  await other.rpc('forget_push_token', { token });
  expect(await tokensOf(camille)).toEqual([token]);
  await camille.rpc('forget_push_token', { token });
  expect(await tokensOf(camille)).toEqual([]);
});

test('a phone that changes hands gets nothing that was waiting for its last user', async () => {
  await whileFaulty('push', 'fail', async () => {
    await notify(camille, 'reminder', event);
    await drainJobs();
    await other.rpc('register_push_token', { token });
  });
  await runJobs({ retry: true });
  expect(await pushesTo(token)).toEqual([]);
});

test('a deleted account gets nothing that was waiting, and keeps no phone', async () => {
  await whileFaulty('mail', 'fail', async () => {
    await notify(camille, 'refund', event);
    await drainJobs();
    await sql`update profiles set deleted_at = now() where id = ${camille.id}`;
  });
  await runJobs({ retry: true });
  expect([await mailsTo(camille), await tokensOf(camille)]).toEqual([[], []]);
});

test('a token that is no longer registered is dropped, and the rest of its batch arrives', async () => {
  await givePhone(camille, newPushToken('DeviceNotRegistered'));
  await notify(camille, 'reminder', event);
  await drainJobs();
  expect(await tokensOf(camille)).toEqual([token]);
  expect(await pushesTo(token)).toHaveLength(1);
});

test('a person keeps their ten latest phones', async () => {
  for (let phones = 0; phones < 10; phones++) await camille.rpc('register_push_token', { token: newPushToken() });
  expect(await tokensOf(camille)).toHaveLength(10);
  expect(await tokensOf(camille)).not.toContain(token);
});

test('malformed tokens and visitors are refused', async () => {
  for (const bad of [null, '', 'hello', `ExponentPushToken[${'a'.repeat(5000)}]`]) {
    expect(await refusalOf(camille.rpc('register_push_token', { token: bad }))).toBe('invalid_input');
  }
  expect(await refusalOf(visitor.rpc('register_push_token', { token }))).toMatch(/permission denied/);
});
