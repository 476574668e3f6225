import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { connectSql } from '../../dev/local/clients.js';
import { backend } from '../helpers/backend.js';

const seedFiles = readdirSync('dev/seed')
  .sort()
  .map((name) => `dev/seed/${name}`);

// Other tests share the database, so the demo lives in one transaction that is never committed.
const demo = connectSql(backend.databaseUrl, { max: 1, idle_timeout: null });

beforeAll(async () => {
  await demo`begin`;
  for (const file of seedFiles.slice(0, -1)) await demo.file(file);
  await demo`
    create temporary table seeded as
    select event.*, planned.day, planned.hour, planned.sold,
      event.status = 'published' and event.visibility = 'public' as listed
    from demo.events planned join events event on event.id = demo.id(planned.title)`;
});

beforeEach(() => demo`savepoint loaded`);
afterEach(() => demo`rollback to loaded`);

afterAll(() => demo.end());

async function accountOf(email) {
  await demo`
    select set_config('request.jwt.claim.sub', id::text, true)
    from auth.users where email = ${email}`;
  const [{ account }] = await demo`select my_account() as account`;
  return account;
}

describe('the events', () => {
  test('number about 150, each with its own title and description', async () => {
    const [{ events, ...distinct }] = await demo`
      select count(*)::int as events, count(distinct private.fold(title))::int as titles,
        count(distinct description)::int as descriptions
      from seeded`;
    expect(events).toBeGreaterThanOrEqual(145);
    expect(distinct).toEqual({ titles: events, descriptions: events });
  });

  test('leave out no theme, category, region or status', async () => {
    const missing = await demo`
      select slug from themes where id not in (select theme_id from seeded where listed)
      union (select unnest(enum_range(null::event_category))::text except select category::text from seeded where listed)
      union (select region from towns except select region from seeded join towns on code = town_code where listed)
      union (select unnest(enum_range(null::event_status))::text except select status::text from seeded)`;
    expect(missing).toEqual([]);
  });

  test.each([
    ['featured', 'listed and featured and start_at > now()'],
    ['free', 'listed and price_cents = 0'],
    ['nearly full', 'listed and capacity - sold_count between 1 and 2'],
    ['sold out', 'listed and sold_count = capacity'],
    ['for verified guests', 'listed and verified_only'],
    ['limited by age', 'listed and age_min > 18 and age_max < 99'],
    ['running', 'listed and now() between start_at and end_at'],
    ['several days long', "listed and end_at - start_at > interval '1 day'"],
    ['in a village', 'listed and town_code in (select code from towns where population < 500)'],
    ['private, with a link', "visibility = 'private' and id in (select event_id from event_links)"],
  ])('include one that is %s', async (_, condition) => {
    expect(await demo.unsafe(`select from seeded where ${condition}`)).not.toHaveLength(0);
  });

  test('have posters that the app bundles', async () => {
    const posters = await demo`select distinct poster from seeded`;
    expect(posters.filter(({ poster }) => !existsSync(`assets/posters/${poster}.webp`))).toEqual([]);
  });

  test('take place in the commune that they name, and not in a namesake', async () => {
    const strays = await demo`
      select title, town.department from seeded
      join event_addresses venue on venue.event_id = id
      join towns town on town.code = town_code
      where private.distance_km(venue.lat, venue.lng, town.lat, town.lng) > case when point_is_estimated then 25 else 15 end`;
    expect(strays).toEqual([]);
  });

  test('repeat no poster around Lyon or in the featured row', async () => {
    const repeats = await demo`
      select poster from seeded join event_addresses on event_id = id
      where listed and private.distance_km(lat, lng, 45.76, 4.84) < 30 group by poster having count(*) > 1
      union all
      select poster from seeded where featured group by poster having count(*) > 1`;
    expect(repeats).toEqual([]);
  });
});

describe('loaded at any hour of a week in which the clocks change', () => {
  beforeAll(
    () => demo`
      create temporary table schedule as
      select clock, title, theme_id, poster, time_zone, demo.starts_at(day, hour, time_zone, clock) as start_at
      from seeded, generate_series(timestamptz '2027-03-24 00:10Z', '2027-03-31 00:10Z', '1 hour') as clock
      where listed`,
  );

  test('neighbours in a theme have different posters', async () => {
    const repeats = await demo`
      select distinct title from (
        select *, lag(poster) over (partition by clock, theme_id order by start_at) as previous from schedule) listing
      where poster = previous`;
    expect(repeats).toEqual([]);
  });

  test('something is still to start tonight and this weekend', async () => {
    const emptyHours = await demo`
      select clock
      from schedule, timezone(time_zone, start_at) as start, timezone(time_zone, clock) as wall,
        date_trunc('day', wall - interval '6 hours') as today, date_trunc('week', today) as monday
      where time_zone = 'Europe/Paris' and start_at > clock
      group by clock
      having not bool_or(start <@ tsrange(today + '18 hours', today + '30 hours'))
        or not bool_or(start <@ tsrange(monday + '4 days 18 hours', monday + '7 days 6 hours'))`;
    expect(emptyHours).toEqual([]);
  });
});

describe('the sales', () => {
  test('back every sold count with paid orders and tickets', async () => {
    const mismatches = await demo`
      select title, sold, sold_count from seeded event
      where sold_count <> case when status = 'cancelled' then 0 else sold end
        or sold_count <> (select count(*) from tickets where event_id = event.id and status in ('valid', 'used'))
        or sold_count <> (select coalesce(sum(quantity), 0) from orders where event_id = event.id and status = 'paid')`;
    expect(mismatches).toEqual([]);
  });

  test('were made while the event was on sale, to guests whom it admits', async () => {
    const impossible = await demo`
      select title, guest.display_name from seeded event
      join orders bought on bought.event_id = event.id
      join profiles guest on guest.id = bought.user_id
      join profiles host on host.id = event.organiser_id
      where paid_at not between greatest(published_at, guest.created_at) and least(now(), start_at)
        or private.age_on(guest.birth_date, timezone(time_zone, start_at)::date) not between age_min and age_max
        or (verified_only and guest.id_status <> 'verified')
        or (price_cents > 0 and host.payout_status <> 'active')`;
    expect(impossible).toEqual([]);
  });
});

describe('the logins', () => {
  const readme = readFileSync('dev/README.md', 'utf8');

  test.each([
    ['lea@lampion.test', { role: 'guest', idStatus: 'verified', town: { name: 'Lyon' } }],
    ['malik@lampion.test', { role: 'organiser', payoutStatus: 'active' }],
    ['ines@lampion.test', { role: 'organiser', payoutStatus: 'none' }],
    ['hugo@lampion.test', { role: 'guest', idStatus: 'none' }],
    ['nora@lampion.test', { role: 'staff' }],
  ])('include %s', async (email, profile) => {
    expect(readme).toContain(email);
    expect(await accountOf(email)).toMatchObject({ profile });
  });

  test('give Léa an unread reply and the invitation whose link is documented', async () => {
    const [, token] = readme.match(/\/i\/(\w+)/);
    const [link] = await demo`select event_id from event_links where token = ${token}`;
    expect(await accountOf('lea@lampion.test')).toMatchObject({
      invitations: [{ id: link.event_id, organiser: { name: 'Inès' } }],
      unreadReplies: 1,
    });
  });

  test('give staff an event flagged by three people', async () => {
    const flagged = await demo`select reporters from private.report_tallies join seeded on id = event_id where flagged`;
    expect(flagged).toEqual([{ reporters: 3 }]);
  });
});

test('the last file leaves no scaffolding, and nothing for the jobs to send', async () => {
  await demo.file(seedFiles.at(-1));
  await demo`select send_reminders(), queue_due_payouts()`;

  expect(await demo`select to_regnamespace('demo') as schema`).toEqual([{ schema: null }]);
  expect(await demo`select kind from private.outbox`).toEqual([]);
  expect(await demo`select kind from private.unpaid_transfers where event_id in (select id from seeded)`).toEqual([]);
});
