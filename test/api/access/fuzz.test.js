import { postWebhook } from '../../../dev/fakes/payments/webhooks.js';
import { backend } from '../../helpers/backend.js';
import { attempt, isRefusal, rowsOf, untouchedScene } from './calling.js';
import { ROUTES, RPCS } from './classification.js';
import { fingerprint, parametersOf } from './inventory.js';
import { malformedBodies, oddFor, spoil, wrongFor, wrongForType } from './spoiling.js';

// What hosted Supabase allows a query.
const PATIENCE_MS = 8000;

const isRoute = (name) => name.includes('/');
const isAnswer = (outcome) => outcome.status === 200 || isRefusal(outcome);

async function outcomeOf(response) {
  const reply = await response.json().catch(() => null);
  return { status: response.status, code: reply?.error?.code ?? reply?.code };
}

/** The SDK cannot send what is not JSON. */
const postAs = ({ session }, name, body) =>
  fetch(`${backend.url}/${isRoute(name) ? 'functions/v1' : 'rest/v1/rpc'}/${name}`, {
    method: 'POST',
    headers: {
      apikey: backend.anonKey,
      authorization: `Bearer ${session.access_token}`,
      'content-type': 'application/json',
    },
    body,
  }).then(outcomeOf);

async function expectEach(inputs, send, isRight) {
  const faults = [];
  for (const input of inputs) {
    const deadline = Date.now() + PATIENCE_MS;
    const { status, code } = await send(input);
    const isLate = Date.now() > deadline;
    const shown = JSON.stringify(input, (_, value) => value?.slice?.(0, 40) ?? value).slice(0, 600);
    if (isLate || !isRight({ status, code })) faults.push(`${isLate ? 'Late ' : ''}${status} ${code} for ${shown}`);
  }
  expect(faults).toEqual([]);
}

async function spoiltInputs(name, input) {
  if (isRoute(name)) return { wrong: [[input], ...spoil(input, wrongFor)], odd: spoil(input, oddFor) };
  const parameters = await parametersOf(name);
  const each = (valuesFor) =>
    parameters.flatMap((parameter) => valuesFor(parameter).map((value) => ({ ...input, [parameter.name]: value })));
  return {
    wrong: each(({ name, type }) => [
      ...wrongForType(type),
      ...(type === 'jsonb' ? spoil(input[name] ?? {}, wrongFor) : []),
    ]),
    odd: [
      ...spoil(input, oddFor),
      ...each(({ name, type }) => (name in input ? [] : oddFor(type === 'jsonb' ? {} : ''))),
    ],
  };
}

const calls = rowsOf({ ...RPCS, ...ROUTES }).filter(({ allowed }) => allowed.length > 0);

test.each(calls)('$label refuses bad input, changes nothing, and survives odd input', async (call) => {
  const { name, allowed, inputOf } = call;
  const { scene } = await untouchedScene();
  const person = scene[['holder', 'organiser', ...allowed].find((role) => allowed.includes(role))];
  const input = await inputOf(scene, person);
  const { wrong, odd } = await spoiltInputs(name, input);
  const send = (spoilt) => attempt(person, name, spoilt);

  const before = await fingerprint();
  await expectEach(malformedBodies(input), (body) => postAs(person, name, body), isRefusal);
  await expectEach(wrong, send, isRefusal);
  expect(await fingerprint()).toEqual(before);
  await expectEach(odd, send, isAnswer);
});

test('a signed webhook refuses bad input and survives odd input, changing nothing', async () => {
  const { before } = await untouchedScene();
  const send = (body) => postWebhook(backend, body).then(outcomeOf);
  for (const type of ['intent', 'account']) {
    await expectEach(spoil({ type, id: 'unknown' }, wrongFor), send, isRefusal);
    await expectEach(spoil({ type, id: 'unknown' }, oddFor), send, isAnswer);
  }
  expect(await fingerprint()).toEqual(before);
});
