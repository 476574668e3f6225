import { refusalOf, sql } from '../../helpers/backend.js';
import { createEvent } from '../../helpers/events.js';
import { drainJobs } from '../../helpers/jobs.js';
import { buy, toldOf } from '../../helpers/payments.js';
import { createGuest, createStaff } from '../../helpers/people.js';
import { submitIdentity } from '../../helpers/safety.js';
import { outcomesOf } from '../../helpers/staff.js';

let nora, colleague;
beforeAll(async () => {
  [nora, colleague] = await Promise.all([createStaff(), createStaff()]);
});

const decide = (staff, { id }, outcome, reason) =>
  staff.invoke('staff/decide-verification', { verificationId: id, outcome, reason });

test('approval opens verified-only events', async () => {
  const [guest, event] = await Promise.all([createGuest(), createEvent({ verified_only: true })]);
  const sent = await submitIdentity(guest);
  expect(await refusalOf(buy(guest, event))).toBe('verification_required');
  expect(await nora.rpc('staff_verification', { verification_id: sent.id })).toMatchObject({
    ...sent,
    person: { birthDate: '1995-05-20' },
  });

  await decide(nora, sent, 'verified');
  expect(await buy(guest, event)).toMatchObject({ status: 'paid' });
  expect(await toldOf(guest, 'id_verified')).toEqual([{}]);
});

test.each(['verified', 'rejected'])('once %s, both pictures are deleted', async (outcome) => {
  const sent = await submitIdentity(await createGuest());
  const stored = () => sql`select from storage.objects where name in (${sent.idImagePath}, ${sent.selfiePath})`;
  expect(await stored()).toHaveLength(2);

  await decide(nora, sent, outcome, 'Blurred');
  await drainJobs();
  expect(await stored()).toHaveLength(0);
  expect(await sql`select * from verifications where id = ${sent.id}`).toMatchObject([
    { status: outcome, reviewed_by: nora.id, id_image_url: null, selfie_url: null },
  ]);
});

test('a rejection sends its reason and allows another try, five times a day', async () => {
  const guest = await createGuest();
  for (let tries = 0; tries < 5; tries++) {
    const sent = await submitIdentity(guest);
    expect(await guest.rpc('my_verification')).toMatchObject({ status: 'pending', reason: null });
    await decide(nora, sent, 'rejected', ' Blurred ');
  }
  expect(await guest.rpc('my_verification')).toMatchObject({ status: 'rejected', reason: 'Blurred' });
  expect(await toldOf(guest, 'id_rejected')).toEqual(Array(5).fill({ reason: 'Blurred' }));
  await expect(submitIdentity(guest)).rejects.toMatchObject({ code: 'identity_limit', status: 429 });
});

test('a rejection needs a reason', async () => {
  const sent = await submitIdentity(await createGuest());
  await expect(decide(nora, sent, 'rejected', ' ')).rejects.toMatchObject({ fields: { reason: 'reason_required' } });
});

test('an approval and a rejection at once give one outcome', async () => {
  for (let round = 0; round < 5; round++) {
    const guest = await createGuest();
    const sent = await submitIdentity(guest);
    const outcomes = await outcomesOf([decide(nora, sent, 'verified'), decide(colleague, sent, 'rejected', 'Expired')]);
    expect(outcomes).toEqual(['already_decided', 'done']);

    const { idStatus, decisions } = await nora.rpc('staff_person', { user_id: guest.id });
    expect(decisions).toMatchObject([{ action: `identity_${idStatus}` }]);
  }
});

test('staff correct a birth date, but not to a minor’s or an impossible one', async () => {
  const guest = await createGuest();
  const correct = (birthDate) => nora.invoke('staff/correct-birth-date', { userId: guest.id, birthDate });
  await correct('1992-02-29');
  expect(await refusalOf(correct(`${new Date().getFullYear() - 16}-01-01`))).toBe('under_age');
  expect(await refusalOf(correct('1993-02-29'))).toBe('invalid_input');
  expect(await refusalOf(correct('1850-01-01'))).toBe('birth_date_invalid');
  expect(await guest.rpc('my_profile')).toMatchObject({ birthDate: '1992-02-29' });
});
