import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { createGuest, createOrganiser, createStaff } from '../helpers/people.js';
import { submitIdentity, uploadIdentity } from '../helpers/safety.js';

const submit = (person, paths) => person.invoke('safety/submit-identity', paths);

test('sending an ID photo and a selfie makes the identity pending, once however often it is retried', async () => {
  const guest = await createGuest();
  expect(await guest.rpc('my_verification')).toEqual({ status: 'none', submittedAt: null, reason: null });

  const paths = await uploadIdentity(guest);
  const replies = await Promise.all([1, 2, 3].map(() => submit(guest, paths)));
  expect(replies.map((reply) => reply.status)).toEqual(['pending', 'pending', 'pending']);
  expect(await guest.rpc('my_profile')).toMatchObject({ idStatus: 'pending', verified: false });
  expect(await sql`select from verifications where user_id = ${guest.id}`).toHaveLength(1);
});

test.each([
  [{ id_status: 'pending' }, 'identity_pending'],
  [{ id_status: 'verified' }, 'identity_verified'],
  [{ suspended_at: new Date() }, 'account_suspended'],
])('someone with %j is refused as %s', async (columns, code) => {
  const guest = await createGuest();
  const paths = await uploadIdentity(guest);
  await sql`update profiles set ${sql(columns)} where id = ${guest.id}`;
  expect(await refusalOf(submit(guest, paths))).toBe(code);
});

test('it takes two pictures, both one’s own', async () => {
  const [guest, other] = await Promise.all([createGuest(), createGuest()]);
  const [own, theirs] = await Promise.all([uploadIdentity(guest), uploadIdentity(other)]);
  expect(await refusalOf(submit(guest, { ...own, idImagePath: theirs.idImagePath }))).toBe('image_missing');
  expect(await refusalOf(submit(guest, { ...own, selfiePath: theirs.selfiePath }))).toBe('image_missing');
  expect(await refusalOf(submit(guest, { ...own, selfiePath: own.idImagePath }))).toBe('invalid_input');
  expect(await guest.rpc('my_verification')).toMatchObject({ status: 'none' });
});

test('only its owner and staff in good standing reach an ID image', async () => {
  const [owner, staff, ...others] = await Promise.all([
    createGuest(),
    createStaff(),
    createGuest(),
    createOrganiser(),
    createStaff({ suspended_at: new Date() }),
  ]);
  const { id, idImagePath } = await submitIdentity(owner);
  async function reach({ client }) {
    const bucket = client.storage.from('identity');
    return [
      (await bucket.download(idImagePath)).data,
      (await bucket.createSignedUrl(idImagePath, 60)).data,
      (await bucket.list(owner.id)).data?.length,
      (await client.from('verifications').select().eq('id', id)).data?.length,
    ].map(Boolean);
  }

  for (const person of [owner, staff]) expect(await reach(person)).not.toContain(false);
  for (const person of [visitor, ...others]) expect(await reach(person)).not.toContain(true);
  const { publicUrl } = visitor.client.storage.from('identity').getPublicUrl(idImagePath).data;
  expect((await fetch(publicUrl)).ok).toBe(false);
});
