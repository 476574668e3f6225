import { sql } from './backend.js';
import { createPerson, organiserColumns } from './people.js';

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);

export const VENUE = { venue_name: 'L’Atelier des Soies', address: '12 rue d’Ivry', lat: 45.776543, lng: 4.834567 };

export const themeId = async (slug) => (await sql`select id from themes where slug = ${slug}`)[0].id;

/**
 * A free, public, published event in Lyon in three days, unless `columns` of `events` say otherwise.
 * Returns its row; a private one also has its link's `token`.
 */
export async function createEvent({ organiser, theme = 'music', venue, ...columns } = {}) {
  const startAt = new Date(columns.start_at ?? inHours(72));
  const row = {
    organiser_id: (organiser ?? (await createPerson(organiserColumns()))).id,
    title: 'Jazz à la bougie',
    description: 'Contrebasse, piano et cent bougies.',
    theme_id: await themeId(theme),
    category: 'culture',
    town_code: '69123',
    capacity: 40,
    status: 'published',
    end_at: new Date(startAt.getTime() + 3 * 3_600_000),
    ...columns,
    start_at: startAt,
  };
  return sql.begin(async (transaction) => {
    const [event] = await transaction`insert into events ${sql(row)} returning *`;
    await transaction`insert into event_addresses ${sql({ event_id: event.id, ...VENUE, ...venue })}`;
    if (event.visibility === 'public') return event;
    const [link] = await transaction`insert into event_links (event_id) values (${event.id}) returning token`;
    return { ...event, token: link.token };
  });
}

/** A paid order and its tickets, arranged without the provider. */
export async function giveTickets(holder, event, quantity = 1) {
  const amount = event.price_cents * quantity;
  const [order] = await sql`
    insert into orders (user_id, event_id, quantity, amount_cents, fee_cents, status, paid_at, payment_intent_id)
    values (${holder.id}, ${event.id}, ${quantity}, ${amount}, private.platform_fee(${amount}), 'paid', now(),
      ${amount ? `demo_${amount}_${crypto.randomUUID()}` : null})
    returning id`;
  await sql`select private.issue_tickets(orders) from orders where id = ${order.id}`;
  return [...(await sql`select * from tickets where order_id = ${order.id} order by serial`)];
}
