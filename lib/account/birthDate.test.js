import fc from 'fast-check';
import { addSlashes, parseBirthDate } from './birthDate';

const days = fc
  .date({ min: new Date('1920-01-01'), max: new Date('2020-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('a birth date reads the same however it is typed', () => {
  fc.assert(
    fc.property(days, fc.constantFrom('/', '.', '-', ' ', ' / ', ''), (day, separator) => {
      const typed = day.split('-').reverse().join(separator);
      expect(parseBirthDate(` ${typed} `)).toBe(day);
      expect(parseBirthDate([...typed].reduce((field, key) => addSlashes(field + key), ''))).toBe(day);
    }),
  );
});

test.each(['29/02/2001', '31/04/1990', '14/13/1990', '14/03/98', ''])('“%s” is no birth date', (typed) => {
  expect(parseBirthDate(typed)).toBeNull();
});
