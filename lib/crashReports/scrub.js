const SECRETS = [
  [/[\w.+-]+(@|%40)[\w-]+(\.[\w-]+)+/g, '[e-mail]'],
  [/\b(data:image|blob:|content:\/\/)[^\s"\\]*/g, '[image]'],
  [/[^\s"\\]{1,500}\.(jpe?g|png|heic|webp)\b[^\s"\\]*/gi, '[image]'],
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]+/g, '[token]'],
  [/[0-9a-f]{32,}/gi, '[token]'],
];

// Sentry's own ids look just like a link's token.
const SENTRY_IDS = ['event_id', 'trace_id', 'debug_id', 'public_key'];

const scrubText = (text) => SECRETS.reduce((clean, [secret, label]) => clean.replace(secret, label), text);

/** A copy of a Sentry event or breadcrumb without the user, e-mail addresses, pictures, or tokens of any kind. */
export function scrub({ user, sdkProcessingMetadata, ...report }) {
  return JSON.parse(JSON.stringify(report), (key, value) =>
    typeof value === 'string' && !SENTRY_IDS.includes(key) ? scrubText(value) : value,
  );
}
