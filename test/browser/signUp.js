import { codeMailedTo, newEmail } from '../helpers/people.js';
import { expect } from './fixtures.js';

/** From Welcome, in English. */
export async function enterByEmail(app, email = newEmail()) {
  await app.field('E-mail address').fill(email);
  await app.button('Send my code').click();
  await expect(app.field('Code')).toBeVisible();
  await app.field('Code').fill(await codeMailedTo(email));
  return email;
}

export async function pickTown(app, typed, name) {
  await app.field('Town or postcode').fill(typed);
  await app.page.getByRole('dialog').last().getByRole('button', { name }).first().click();
  await expect(app.field('Town or postcode')).toBeHidden();
}

export async function fillProfile(app, { name = 'Camille', birthDate = '20/05/1995' } = {}) {
  await app.field('Display name').fill(name);
  await app.field('Birth date').fill(birthDate);
  await app.button(/^City/).click();
  await pickTown(app, 'lyon', /^Lyon Rhône/);
  await app.button('Continue').click();
}

/** A new person's whole way in, from Welcome. Returns their e-mail. */
export async function signUp(app, profile) {
  const email = await enterByEmail(app);
  await fillProfile(app, profile);
  return email;
}
