import { eventDrawer } from './draw.js';

const EVENTS_PER_BATCH = 1000;
const EVENTS_PER_ORGANISER = 20;
const CONNECTIONS = 3;
const NAMES = ['Camille', 'Malik', 'Inès', 'Hugo', 'Aïcha', 'Théo', 'Margaux', 'Yann', 'Lucie', 'Samir'];

async function requireKnownTowns(sql, listings) {
  const codes = [...new Set(listings.map((listing) => listing.townCode))];
  const [unknown] = await sql`select unnest(${codes}::text[]) as code except select code from towns`;
  if (unknown) throw new Error(`No commune has the INSEE code "${unknown.code}". Nothing was loaded.`);
}

async function addOrganisers(sql, count) {
  const rows = await sql`
    with wanted as (
      select serial, extensions.uuid_generate_v5(extensions.uuid_ns_url(), 'lampion:host:' || serial) as id
      from generate_series(1, ${count}::int) serial
    ), added as (
      insert into profiles (id, email, display_name, birth_date, town_code, city, role, payout_status, payout_account_id)
      select id, 'host-' || serial || '@lampion.test', (${NAMES}::text[])[1 + serial % ${NAMES.length}],
        '1990-01-01', '75056', 'Paris', 'organiser', 'active', 'demo_account_' || id
      from wanted on conflict do nothing
    )
    select id from wanted order by serial`;
  return rows.map((row) => row.id);
}

async function addEvents(sql, events) {
  const { count } = await sql`
    with drawn as (
      select *, extensions.uuid_generate_v5(extensions.uuid_ns_url(), 'lampion:listing:' || serial || ':' || title) as id
      from jsonb_to_recordset(${sql.json(events)}) as given (
        serial int, organiser_id uuid, title text, description text, theme text, category event_category,
        starts_after interval, lasts interval, capacity int, price_cents int, age_min int, age_max int,
        verified_only boolean, featured boolean, venue text, town_code text,
        lat float8, lng float8, lat_stray float8, lng_stray float8)
    ), added as (
      insert into events (id, organiser_id, title, description, theme_id, category, start_at, end_at, town_code,
        capacity, price_cents, age_min, age_max, verified_only, featured, status, poster)
      select drawn.id, organiser_id, left(title, 80), left(description, 2000), themes.id, category, start_at,
        start_at + lasts, town_code, capacity, price_cents, age_min, age_max, verified_only, featured, 'published',
        theme || '-' || 1 + serial % 4
      from drawn join themes on slug = theme join towns on code = town_code,
        timezone(time_zone, date_trunc('day', now() at time zone time_zone) + starts_after) start_at
      on conflict do nothing
      returning id
    )
    insert into event_addresses (event_id, venue_name, address, lat, lng, point_is_approximate)
    select id, left(coalesce(venue, towns.name), 80), towns.name,
      coalesce(drawn.lat, towns.lat) + lat_stray, coalesce(drawn.lng, towns.lng) + lng_stray, true
    from added join drawn using (id) join towns on code = town_code`;
  return count;
}

/** Runs the scheduled chore to completion. It reads the statistics of `listings`, so analyze that table first. */
async function buildPostings(sql) {
  let changeCount;
  do {
    [{ changeCount }] = await sql`select refresh_frequent_terms() as "changeCount"`;
  } while (changeCount > 0);
  await sql`vacuum analyze private.frequent_terms, private.postings`;
}

/**
 * Adds listings as `events` upcoming public events, and returns how many were new.
 * Ids derive from the listings, so a load that is repeated or resumed adds nothing twice.
 */
export async function loadListings(sql, listings, { events = listings.length, onProgress }) {
  await requireKnownTowns(sql, listings);
  const drawEvent = eventDrawer(listings, await addOrganisers(sql, Math.ceil(events / EVENTS_PER_ORGANISER)));
  const tally = { drawn: 0, done: 0, added: 0 };

  async function addBatches() {
    while (tally.drawn < events) {
      const batch = Array.from({ length: Math.min(EVENTS_PER_BATCH, events - tally.drawn) }, drawEvent);
      tally.drawn += batch.length;
      const added = await addEvents(sql, batch);
      tally.added += added;
      tally.done += batch.length;
      onProgress?.(tally.done, events);
    }
  }
  await Promise.all(Array.from({ length: CONNECTIONS }, addBatches));
  // Autovacuum would get there within minutes. Until then, plans and index-only scans would suit an empty table.
  await sql`vacuum analyze`;
  await buildPostings(sql);
  return tally.added;
}
