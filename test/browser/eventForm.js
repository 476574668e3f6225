import { sql } from '../helpers/backend.js';
import { expect } from './fixtures.js';

// Steps through the event form. Those that take no label are in English.

const nextMonth = new Date(new Date().getFullYear(), new Date().getMonth() + 1);

export const eventsOf = (organiser) => sql`
  select events.*, venue_name, address, lat, lng, point_is_approximate,
    private.wall_time(start_at, time_zone) as local_start, private.wall_time(end_at, time_zone) as local_end
  from events left join event_addresses on event_id = id where organiser_id = ${organiser.id} order by created_at`;

export const sheetClosed = ({ page }) => expect(page.getByRole('dialog')).toBeHidden();

export async function choosePhoto(app, label, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button(label).click();
  await (await chooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
}

export async function pickDayOfNextMonth(app, day) {
  await app.page.getByTestId('react-native-paper-dates-next-month').click();
  await app.page
    .getByTestId(`react-native-paper-dates-day-${nextMonth.getFullYear()}-${nextMonth.getMonth()}-${day}`)
    .click();
  await sheetClosed(app);
}

export async function pickHour(app, field, hour) {
  await app.button(field).click();
  await app.page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click();
  await app.button(/^Done/).click();
  await sheetClosed(app);
}

export async function becomeOrganiser(app) {
  await app.field('Legal name').fill('Camille Martin');
  await app.button('Turn hosting on').click();
}

/** Everything that publishing needs, for the 15th of next month. */
export async function fillEvent(
  app,
  { title, theme = 'Live music', address = '12 rue d’Ivry, 69004 Lyon', price = '' },
) {
  await app.field('Title').fill(title);
  await app.button(/^Theme,/).click();
  await app.page.getByRole('radio', { name: theme }).click();
  await sheetClosed(app);
  await app.button(/^Start date/).click();
  await pickDayOfNextMonth(app, 15);
  await app.button(/^Town/).click();
  await app.field('Town, postcode or venue').fill(address);
  await app.page
    .getByRole('button', { name: new RegExp(`^${address.split(',')[0]}`) })
    .first()
    .click();
  await sheetClosed(app);
  await app.field('Venue name').fill('Chez Camille');
  await app.field('Number of seats').fill('30');
  await app.field('Price per ticket').fill(price);
}
