import { withEndClock, withEndDay, withStartClock, withStartDay } from './schedule';

const BLANK = { start: null, end: null };
const EVENING = { start: '2027-04-03T20:00', end: '2027-04-03T22:30' };
const WEEKEND = { start: '2027-04-02T18:00', end: '2027-04-04T22:00' };

test.each([
  ['2027-04-01T10:00', '2027-04-03T19:00', '2027-04-03T22:00'],
  ['2027-04-03T21:10', '2027-04-03T22:00', '2027-04-04T01:00'],
  ['2027-04-03T23:20', '2027-04-03T23:55', '2027-04-04T02:55'],
])('at %s, a first pick of the day suggests %s to %s', (now, start, end) => {
  expect(withStartDay(BLANK, '2027-04-03', now)).toEqual({ start, end });
});

test('moving the start keeps the length', () => {
  expect(withStartDay(WEEKEND, '2027-04-30')).toEqual({ start: '2027-04-30T18:00', end: '2027-05-02T22:00' });
  expect(withStartClock(EVENING, '23:00')).toEqual({ start: '2027-04-03T23:00', end: '2027-04-04T01:30' });
});

test('an end time before the start is the next morning, and a later one comes back to the same day', () => {
  const night = withEndClock(EVENING, '02:00');
  expect(night.end).toBe('2027-04-04T02:00');
  expect(withEndClock(night, '23:30').end).toBe('2027-04-03T23:30');
});

test('an event of several days keeps its last day', () => {
  expect(withEndClock(WEEKEND, '16:00').end).toBe('2027-04-04T16:00');
  expect(withEndDay(EVENING, '2027-04-05').end).toBe('2027-04-05T22:30');
});
