import { randomUUID } from 'node:crypto';
import { service, sql } from '../../helpers/backend.js';
import { giveCrowd, giveCrowdPhones } from '../../helpers/crowd.js';
import {
  givePhone,
  hangingCalls,
  mailsTo,
  newPushToken,
  notify,
  pushesTo,
  recordsOf,
  whileFaulty,
} from '../../helpers/delivery.js';
import { createEvent } from '../../helpers/events.js';
import { waitUntil } from '../../helpers/waitUntil.js';
import { drainJobs, runJobs } from '../../helpers/jobs.js';
import { createPerson } from '../../helpers/people.js';

let event;
let reader;
let phone;
beforeEach(async () => {
  await drainJobs();
  [event, reader] = [await createEvent(), await createPerson()];
  phone = await givePhone(reader);
});

const received = async () => ({ push: (await pushesTo(phone)).length, mail: (await mailsTo(reader)).length });

const waitingFor = ({ id }) => sql`
  select job.kind, last_error from private.outbox job
  join notifications notice on notice.id = (payload ->> 'notificationId')::bigint where user_id = ${id}`;

describe.each([
  ['push', 'mail'],
  ['mail', 'push'],
])('when the %s provider', (broken, healthy) => {
  test('fails, its message waits and then arrives once', async () => {
    await whileFaulty(broken, 'fail', async () => {
      await notify(reader, 'refund', event);
      await drainJobs();
      expect(await received()).toEqual({ [broken]: 0, [healthy]: 1 });
      expect(await waitingFor(reader)).toEqual([{ kind: broken, last_error: expect.stringMatching(/ (503|451)$/) }]);
    });
    await runJobs({ retry: true });
    expect(await received()).toEqual({ push: 1, mail: 1 });
    expect(await waitingFor(reader)).toEqual([]);
  });

  test(`hangs, the ${healthy} still goes, and the worker gives up by itself`, async () => {
    await whileFaulty(broken, 'hang', async () => {
      await notify(reader, 'refund', event);
      const stuck = service.invoke('jobs/drain');
      await waitUntil(() => hangingCalls(broken));
      await service.invoke('jobs/drain');
      await waitUntil(async () => (await received())[healthy]);
      expect(await waitingFor(reader)).toContainEqual({ kind: broken, last_error: null });

      await stuck;
      await drainJobs();
      expect(await waitingFor(reader)).toEqual([{ kind: broken, last_error: expect.any(String) }]);
    });
    await runJobs({ retry: true });
    expect(await received()).toEqual({ push: 1, mail: 1 });
  });
});

test('a mail sent again after a lost reply keeps its Message-ID, so a mailbox can drop the copy', async () => {
  await whileFaulty('mail', 'lose_reply', async () => {
    await notify(reader, 'refund', event);
    await drainJobs();
  });
  await runJobs({ retry: true });
  const [first, copy] = await mailsTo(reader);
  expect(copy.messageId).toBe(first.messageId);
});

test('a push refused inside a 200 is retried alone, until its news is a day old', async () => {
  await givePhone(reader, newPushToken('MessageRateExceeded'));
  await notify(reader, 'reminder', event);
  await drainJobs();
  await runJobs({ retry: true });
  expect(await pushesTo(phone)).toHaveLength(1);
  expect(await waitingFor(reader)).toEqual([
    { kind: 'push', last_error: 'The push service refused a message: MessageRateExceeded' },
  ]);

  await sql`update notifications set created_at = now() - interval '25 hours' where user_id = ${reader.id}`;
  await runJobs({ retry: true });
  expect(await waitingFor(reader)).toEqual([]);
});

test('a mailbox that does not exist is not tried again, and holds up no other', async () => {
  const gone = await createPerson({ email: `nobody-${randomUUID()}@lampion.test` });
  for (const person of [gone, reader]) await notify(person, 'refund', event);
  await drainJobs();
  expect(await mailsTo(gone)).toEqual([]);
  expect(await waitingFor(gone)).toEqual([]);
  expect(await mailsTo(reader)).toHaveLength(1);
});

test('250 holders are pushed in batches of 100, and mailed once each', async () => {
  const gala = await createEvent({ capacity: 250, title: randomUUID() });
  await giveCrowd(gala, 250);
  await giveCrowdPhones(gala);
  await sql`
    select private.notify(holder_id, 'event_suspended', private.event_notice(events))
    from tickets join events on events.id = event_id where event_id = ${gala.id}`;
  await drainJobs();

  const title = `Événement suspendu\u00a0: ${gala.title}`;
  const sizes = {};
  for (const { requestId } of await recordsOf('push', { title })) sizes[requestId] = (sizes[requestId] ?? 0) + 1;
  expect(Object.values(sizes)).toEqual([100, 100, 50]);

  const recipients = (await recordsOf('mail', { subject: title })).map(({ to }) => to);
  expect([recipients.length, new Set(recipients).size]).toEqual([250, 250]);
});
