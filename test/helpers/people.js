import { randomUUID } from 'node:crypto';
import { mailedCodes } from '../../dev/local/signInCodes.js';
import { backend, caller, sql } from './backend.js';
import { waitUntil } from './waitUntil.js';

export const newEmail = () => `${randomUUID()}@lampion.test`;

export const codeMailedTo = (email) =>
  waitUntil(async () => (await mailedCodes(backend, email)).findLast((mail) => mail.email === email)?.code);

/** Signs in as the app does, with the code that Supabase mailed. A new address gets a sign-in without a profile. */
export async function signIn(email = newEmail()) {
  const person = caller();
  await person.client.auth.signInWithOtp({ email });
  const token = await codeMailedTo(email);
  const { data, error } = await person.client.auth.verifyOtp({ email, token, type: 'email' });
  if (error) throw error;
  return { ...person, id: data.user.id, email, session: data.session };
}

/** Someone with a profile, not signed in. `columns` override those of `profiles`. */
export async function createPerson(columns = {}) {
  const profile = {
    id: randomUUID(),
    email: newEmail(),
    display_name: 'Camille',
    birth_date: '1995-05-20',
    town_code: '69123',
    city: 'Lyon',
    language: 'en',
    ...columns,
  };
  // Supabase Auth needs the nil instance and empty strings in the token columns.
  await sql`
    insert into auth.users (id, instance_id, aud, role, email, email_confirmed_at, created_at, updated_at,
      raw_app_meta_data, raw_user_meta_data, confirmation_token, recovery_token, email_change, email_change_token_new)
    values (${profile.id}, '00000000-0000-0000-0000-000000000000', 'authenticated', 'authenticated', ${profile.email},
      now(), now(), now(), '{"provider": "email", "providers": ["email"]}', '{}', '', '', '', '')`;
  await sql`insert into profiles ${sql(profile)}`;
  return { id: profile.id, email: profile.email };
}

export const createGuest = async (columns) => signIn((await createPerson(columns)).email);

export const organiserColumns = (columns) => ({
  display_name: 'Malik',
  role: 'organiser',
  legal_name: 'Malik Benali',
  payout_status: 'active',
  payout_account_id: `demo_account_${randomUUID()}`,
  ...columns,
});

export const createOrganiser = (columns) => createGuest(organiserColumns(columns));

export const createStaff = (columns) => createGuest({ display_name: 'Nora', role: 'staff', ...columns });
