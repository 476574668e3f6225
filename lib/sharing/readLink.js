const INVITATION = /\/i\/([\w-]{32,})/i;
const EVENT = /\/e\/([0-9a-f-]{36})/i;

/** A link's last part, without the punctuation that a messenger took for a piece of it. */
export const withoutPadding = (part) => /^[\w-]*[a-z0-9]/i.exec(part)?.[0] ?? part;

/** The `[route, params]` that a pasted link leads to, even in the middle of a message. Null when it holds none. */
export function routeInText(pasted) {
  // Mail and social apps wrap a link inside one of their own.
  const text = pasted.replace(/%2F/gi, '/');
  const token = INVITATION.exec(text)?.[1];
  if (token) return ['Invitation', { token: withoutPadding(token) }];
  const eventId = EVENT.exec(text)?.[1];
  return eventId ? ['Event', { eventId }] : null;
}
