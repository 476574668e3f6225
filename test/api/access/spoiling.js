import fc from 'fast-check';

const kindOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

const word = fc.stringMatching(/^[g-z]{6,12}$/);
const OF_KIND = {
  string: word,
  number: fc.double({ min: -1e9, max: -1, noInteger: true, noNaN: true }),
  boolean: fc.boolean(),
  array: fc.array(word, { minLength: 1, maxLength: 3 }),
  object: fc.dictionary(word, fc.jsonValue({ maxDepth: 1 }), { minKeys: 1, maxKeys: 2 }),
};

// One is under the limit on a function's body, and one over it.
const OVERSIZED = ['long '.repeat(2000), 'x'.repeat(100_000)];

const ODD = {
  string: ['', ' ', 'a\0b', '\ud83d', `'"\\%_:*&|!(`, '0000-01-01', '9999-12-31T23:59:59+23:59'],
  number: [0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, -1e308, 5e-324],
  array: [[], [null], [[[]]], Array(2000).fill('culture')],
  object: [{}, { ['__proto__']: 1 }, JSON.parse(`${'{"a":'.repeat(1000)}1${'}'.repeat(1000)}`)],
  boolean: ['perhaps', 2, [], {}],
};

let draws = 0;
const draw = (arbitrary) => fc.sample(arbitrary, { numRuns: 1, seed: fc.readConfigureGlobal().seed + draws++ })[0];
const otherKinds = (right) =>
  Object.entries(OF_KIND).flatMap(([kind, arbitrary]) => (kind === right ? [] : [draw(arbitrary)]));

/** What can never stand for this value. */
export const wrongFor = (value) => [...otherKinds(kindOf(value)), ...(kindOf(value) === 'string' ? OVERSIZED : [])];

/** What can never stand for an argument of this SQL type. The local API makes a text or a boolean of any value. */
export function wrongForType(type) {
  if (type === 'text') return OVERSIZED;
  if (type === 'boolean') return [];
  return [...otherKinds(type === 'jsonb' && 'object'), ...OVERSIZED];
}

/** What may be accepted in place of this value, or not. */
export const oddFor = (value) => [null, undefined, draw(fc.jsonValue()), ...ODD[kindOf(value ?? '')]];

/** Copies of `input`, each with one field, at any depth, replaced by one of `valuesFor(its value)`. */
export const spoil = (input, valuesFor) =>
  Object.entries(input).flatMap(([field, value]) =>
    [...valuesFor(value), ...(value && kindOf(value) === 'object' ? spoil(value, valuesFor) : [])].map((spoilt) => ({
      ...input,
      [field]: spoilt,
    })),
  );

export function malformedBodies(input) {
  const json = JSON.stringify(input);
  const cut = json.slice(0, draw(fc.integer({ min: 1, max: json.length - 1 })));
  const padded = JSON.stringify({ ...input, padding: OVERSIZED[1] });
  return [cut, `${json}}`, draw(word), draw(fc.uint8Array({ minLength: 16 })), padded];
}
