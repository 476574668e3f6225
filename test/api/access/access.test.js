import { randomUUID } from 'node:crypto';
import { sql } from '../../helpers/backend.js';
import { drawJpeg, uploadPicture } from '../../helpers/files.js';
import { attempt, isRefusal, rowsOf, untouchedScene, withoutVariant } from './calling.js';
import { BUCKETS, EVERYONE, RELATIONS, ROUTES, RPCS, SECRETS, SERVER_RPCS } from './classification.js';
import { fingerprint, listBuckets, listRelations, listRoutes, listRpcs, parametersOf } from './inventory.js';

const DENIED = expect.stringMatching(/^permission denied/);

let scene, before;
beforeEach(async () => ({ scene, before } = await untouchedScene()));

const asEveryone = (act) => Promise.all(EVERYONE.map((role) => act(scene[role], role)));

async function expectOnly(allowed, succeeds) {
  const outcomes = await asEveryone(succeeds);
  expect(new Set(EVERYONE.filter((_, place) => outcomes[place]))).toEqual(new Set(allowed));
}

const secretsIn = (reply) =>
  rowsOf(SECRETS).filter(({ inputOf }) => inputOf(scene).some((value) => JSON.stringify(reply).includes(value)));

function expectNoLeak(role, reply) {
  const leaks = secretsIn(reply).filter(({ allowed }) => !allowed.includes(role));
  expect(leaks.map(({ label }) => `${label}, to ${role}`)).toEqual([]);
}

describe('the classification', () => {
  test.each([
    ['table and view', listRelations, Object.keys(RELATIONS)],
    ['RPC', listRpcs, [...Object.keys(RPCS), ...SERVER_RPCS]],
    ['route', listRoutes, Object.keys(ROUTES)],
    ['bucket', listBuckets, Object.keys(BUCKETS)],
  ])('has every %s, and no other', async (_, list, labels) => {
    expect((await list()).toSorted()).toEqual([...new Set(labels.map(withoutVariant))].sort());
  });

  test('names secrets that the scene really holds', async () => {
    const stored = rowsOf(RELATIONS).flatMap(({ name, inputOf }) =>
      Object.entries(inputOf(scene)).map(
        ([column, value]) => sql`select * from ${sql(name)} where ${sql(column)} = ${value}`,
      ),
    );
    expect(secretsIn(await Promise.all(stored)).map(({ label }) => label)).toEqual(Object.keys(SECRETS));
  });
});

test.each(rowsOf(RELATIONS))('reading and writing $label', async ({ name, allowed, inputOf }) => {
  const row = inputOf(scene);
  await expectOnly(allowed, async ({ client }, role) => {
    const table = () => client.from(name);
    for (const write of [table().insert(row), table().update(row).match(row), table().delete().match(row)]) {
      expect((await write).error).toMatchObject({ message: DENIED });
    }
    const { data } = await table().select().match(row);
    expectNoLeak(role, data);
    return data?.length;
  });
});

test.each(rowsOf({ ...RPCS, ...ROUTES }))('calling $label', async ({ name, allowed, inputOf, ignores }) => {
  const inputs = await asEveryone((person) => inputOf(scene, person));
  const prepared = await fingerprint();
  async function callAs(role) {
    const outcome = await attempt(scene[role], name, inputs[EVERYONE.indexOf(role)]);
    expectNoLeak(role, outcome);
    return { role, ...outcome };
  }

  const others = await Promise.all(EVERYONE.filter((role) => !allowed.includes(role)).map(callAs));
  expect(others.filter((outcome) => !isRefusal(outcome))).toMatchObject(ignores.map((role) => ({ role, status: 200 })));
  expect(await fingerprint()).toEqual(prepared);
  expect((await Promise.all(allowed.map(callAs))).filter(({ status }) => status !== 200)).toEqual([]);
});

test('nobody can call what is meant for the functions', async () => {
  for (const rpc of SERVER_RPCS) {
    const input = Object.fromEntries((await parametersOf(rpc)).map(({ name }) => [name, null]));
    for (const { code } of await asEveryone((person) => attempt(person, rpc, input))) {
      expect({ rpc, code }).toEqual({ rpc, code: DENIED });
    }
  }
  expect(await fingerprint()).toEqual(before);
});

test.each(Object.entries(BUCKETS))('the %s bucket', async (bucket, { upload, read, list }) => {
  const folder = scene.holder.id;
  const path = await uploadPicture(scene.holder, bucket);
  const files = (person) => person.client.storage.from(bucket);
  const uploads = (...call) => uploadPicture(...call).then(Boolean, () => false);

  await expectOnly(upload, (person) => uploads(person, bucket));
  await expectOnly(['holder'], (person) => uploads(person, bucket, `${folder}/${randomUUID()}.jpg`));
  await expectOnly(list, async (person) => (await files(person).list(folder)).data?.length);
  await expectOnly(
    read,
    async (person) =>
      (await fetch(files(person).getPublicUrl(path).data.publicUrl)).ok ||
      (await files(person).download(path)).data ||
      (await files(person).createSignedUrl(path, 60)).data,
  );

  const [stored, picture] = [await fingerprint(), await drawJpeg(8, 8)];
  await asEveryone((person) => files(person).upload(path, picture, { contentType: 'image/jpeg', upsert: true }));
  await asEveryone((person) => files(person).remove([path]));
  expect(await fingerprint()).toEqual(stored);
});

describe('behind the API', () => {
  test('the private schema is not served', () =>
    expectOnly([], async ({ client }) => !(await client.schema('private').rpc('member_id')).error));

  test('people are granted nothing but reading, and only on tables that have a reader', async () => {
    const granted = await sql`
      select distinct privilege_type || ' ' || table_name as grant from information_schema.column_privileges
      where table_schema in ('public', 'private') and grantee in ('anon', 'authenticated', 'PUBLIC')`;
    const readable = rowsOf(RELATIONS).filter(({ allowed }) => allowed.length > 0);
    expect(new Set(granted.map(({ grant }) => grant))).toEqual(new Set(readable.map(({ name }) => `SELECT ${name}`)));
  });

  test('tables have row security, views run as their reader, and privileged functions fix their path', async () => {
    const unguarded = await sql`
      select relname as name from pg_class
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')
        and not relrowsecurity and concat(reloptions) !~ 'security_invoker=(true|on)'
      union all
      select proname from pg_proc
      where pronamespace::regnamespace::text in ('public', 'private') and proname !~ '^_'
        and prosecdef and concat(proconfig) !~ 'search_path='`;
    expect([...unguarded]).toEqual([]);
  });
});
