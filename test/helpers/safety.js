import { sql } from './backend.js';
import { uploadPicture } from './files.js';

export const uploadIdentity = async (person) => ({
  idImagePath: await uploadPicture(person, 'identity'),
  selfiePath: await uploadPicture(person, 'identity'),
});

/** Sends an ID photo and a selfie as the app does, and returns their paths with the verification's id. */
export async function submitIdentity(person) {
  const paths = await uploadIdentity(person);
  await person.invoke('safety/submit-identity', paths);
  const [{ id }] = await sql`select id from verifications where user_id = ${person.id} and status = 'pending'`;
  return { id, ...paths };
}

export const report = (person, event, fields) =>
  person.invoke('safety/report', { eventId: event.id, reason: 'scam', ...fields });

/** Open reports, arranged without the function: one from each of these people. */
export const arrangeReports = (event, reporters) =>
  sql`insert into reports ${sql(reporters.map(({ id }) => ({ reporter_id: id, event_id: event.id, reason: 'scam' })))}`;
