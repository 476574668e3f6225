import * as en from './en';
import * as fr from './fr';

const entriesOf = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

// A singular may spell its count out.
const blanksIn = (text) => [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();
const shapeOf = (words) => Object.fromEntries(entriesOf(words).map(([key, text]) => [key, blanksIn(text)]));

test('French and English have the same sentences, with the same blanks', () => {
  expect(shapeOf(fr)).toEqual(shapeOf(en));
});
