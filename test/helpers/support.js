import { randomUUID } from 'node:crypto';

/** Writes to support and returns the thread, which is a new one unless `fields` name a `threadId`. */
export async function writeToSupport(person, fields = {}) {
  const message = { threadId: randomUUID(), messageId: randomUUID(), body: 'Où est mon billet ?', ...fields };
  return (await person.invoke('support/send', message)).thread;
}

export async function answerThread(staff, thread, fields = {}) {
  const reply = { threadId: thread.id, messageId: randomUUID(), body: 'Dans l’onglet Billets.', ...fields };
  return (await staff.invoke('support/reply', reply)).thread;
}
