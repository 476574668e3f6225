import { sql } from '../../helpers/backend.js';
import { inHours } from '../../helpers/events.js';
import { addDays, createProgramme, currentNight } from '../../helpers/search.js';

// Neither changes its clocks.
const GUADELOUPE = { code: '97120', zone: 'America/Guadeloupe', offset: '-04:00' };
const REUNION = { code: '97411', zone: 'Indian/Reunion', offset: '+04:00' };

const held = (town, start, end) => ({
  town_code: town.code,
  start_at: new Date(start + town.offset),
  end_at: new Date(end + town.offset),
});
const on = (day) => ({ from: day, to: day });

const friday = addDays(currentNight(GUADELOUPE.zone).friday, 14);
const [thursday, saturday, sunday, monday] = [-1, 1, 2, 3].map((days) => addDays(friday, days));

let add, titles;
beforeEach(async () => {
  ({ add, titles } = await createProgramme());
});

test('a festival is listed once on each of its days', async () => {
  await add('Festival', held(GUADELOUPE, `${friday}T18:00`, `${sunday}T22:00`));
  for (const days of [on(friday), on(saturday), on(sunday), { from: thursday, to: monday }, { from: sunday }]) {
    expect(await titles(days)).toEqual(['Festival']);
  }
  expect(await titles({ to: thursday })).toEqual([]);
  expect(await titles({ from: monday })).toEqual([]);
});

test.each([GUADELOUPE, REUNION])('in $zone, a night belongs to its evening unless it runs past 06:00', async (town) => {
  await add('Until five', held(town, `${friday}T23:00`, `${saturday}T05:00`));
  await add('Until six', held(town, `${friday}T23:10`, `${saturday}T06:00`));
  await add('Past six', held(town, `${friday}T23:20`, `${saturday}T06:01`));
  await add('After midnight', held(town, `${saturday}T00:30`, `${saturday}T03:00`));
  expect(await titles(on(friday))).toEqual(['Until five', 'Until six', 'Past six']);
  expect(await titles(on(saturday))).toEqual(['Past six', 'After midnight']);
});

describe('presets', () => {
  // A town where the night is not ending as the test runs.
  const town = [GUADELOUPE, REUNION].find(({ zone }) => !/^0[456]/.test(currentNight(zone).time));
  const now = currentNight(town.zone);

  test('Tonight holds a party from 23:00 to 05:00, and nothing from 06:00 on', async () => {
    const morning = addDays(now.evening, 1);
    await add('Party', held(town, `${now.evening}T23:00`, `${morning}T05:00`));
    await add('Sunrise run', held(town, `${morning}T06:00`, `${morning}T07:00`));
    expect(await titles({ when: 'tonight' })).toEqual(['Party']);
  });

  test('This weekend ends on Monday at 06:00', async () => {
    const end = addDays(now.friday, 3);
    await add('Last dance', held(town, `${end}T05:30`, `${end}T07:00`));
    await add('Breakfast', held(town, `${end}T06:00`, `${end}T07:00`));
    expect(await titles({ when: 'weekend' })).toEqual(['Last dance']);
  });

  test('Next 7 days runs through the same weekday next week', async () => {
    const [last, after] = [7, 8].map((days) => addDays(now.today, days));
    await add('Late that day', held(town, `${last}T23:59`, `${after}T02:00`));
    await add('The day after', held(town, `${after}T00:00`, `${after}T02:00`));
    expect(await titles({ when: 'week' })).toEqual(['Late that day']);
  });

  // The database's clock cannot be set, so the other hours of the week are put to its functions directly.
  test.each([
    ['tonight', '2027-01-08 10:00', '2027-01-08 18:00', '2027-01-09 06:00'],
    ['tonight', '2027-01-09 01:00', '2027-01-08 18:00', '2027-01-09 06:00'],
    ['tonight', '2027-01-09 06:00', '2027-01-09 18:00', '2027-01-10 06:00'],
    ['weekend', '2027-01-05 12:00', '2027-01-08 18:00', '2027-01-11 06:00'],
    ['weekend', '2027-01-11 05:59', '2027-01-08 18:00', '2027-01-11 06:00'],
    ['weekend', '2027-01-11 06:00', '2027-01-15 18:00', '2027-01-18 06:00'],
  ])('%s at %s is from %s to %s', async (period, clock, start, end) => {
    const [bounds] = await sql`
      select private.period_start(${period}, ${clock}::text::timestamp)::text as start,
        private.period_end(${period}, ${clock}::text::timestamp)::text as end`;
    expect(bounds).toEqual({ start: `${start}:00`, end: `${end}:00` });
  });
});

test('an event that has started comes first, and leaves when the clock passes its end', async () => {
  await add('Tomorrow', { start_at: inHours(24) });
  await add('Under way', { start_at: inHours(-1) });
  await add('Over', { start_at: inHours(-4) });
  expect(await titles()).toEqual(['Under way', 'Tomorrow']);
  expect(await titles({ notStarted: true })).toEqual(['Tomorrow']);
});

test('every commune’s clock lies between Guadeloupe’s and Réunion’s, as the bounds on dates assume', async () => {
  const beyond = await sql`
    select distinct time_zone from towns where timezone(time_zone, now())
      not between timezone(${GUADELOUPE.zone}, now()) and timezone(${REUNION.zone}, now())`;
  expect([...beyond]).toEqual([]);
});
