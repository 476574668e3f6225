import { sql } from './backend.js';

/** How many tickets the fault tests cancel. `npm run test:faults` raises it to a full house. */
export const CROWD = Number(process.env.LAMPION_CROWD ?? 80);
export const CROWD_PATIENCE_MS = 60_000 + CROWD * 100;

const FIRST_NAMES = ['Léa', 'Émile', 'Inès', 'Hugo', 'Chloé', 'Yanis', 'Zoé', 'Noé', 'Maëlle', 'Samir', 'Anaïs'];
const LAST_NAMES = ['Martin', 'Benali', 'Lefèvre', 'N’Diaye', 'Roux', 'Nguyen', 'Da Silva', 'Girard', 'Petit'];

/** Sells one ticket each to `size` new people, in a few statements. Names repeat, as they do in a real crowd. */
export async function giveCrowd(event, size) {
  await sql`
    with guests as (
      insert into profiles (id, email, display_name, birth_date, town_code, city)
      select gen_random_uuid(), gen_random_uuid() || '@lampion.test',
        (${FIRST_NAMES}::text[])[n % ${FIRST_NAMES.length} + 1] || ' '
          || (${LAST_NAMES}::text[])[n % ${LAST_NAMES.length} + 1],
        '1995-05-20', '69123', 'Lyon'
      from generate_series(1, ${size}) as n
      returning id)
    insert into orders (user_id, event_id, quantity, amount_cents, fee_cents, status, paid_at, payment_intent_id)
    select guests.id, events.id, 1, price_cents, private.platform_fee(price_cents), 'paid', now(),
      case when price_cents > 0 then concat_ws('_', 'demo', price_cents, guests.id) end
    from guests, events where events.id = ${event.id}`;
  await sql`
    select private.issue_tickets(orders) from orders
    where event_id = ${event.id} and status = 'paid' and id not in (select order_id from tickets where event_id = ${event.id})`;
  return [...(await sql`select * from tickets where event_id = ${event.id} order by serial`)];
}

export const giveCrowdPhones = (event) => sql`
  insert into private.push_devices (token, user_id)
  select 'ExponentPushToken[' || id || ']', holder_id from tickets where event_id = ${event.id}`;
