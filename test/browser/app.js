import { backend } from '../helpers/backend.js';

const isLoopback = ({ hostname }) => ['localhost', '127.0.0.1'].includes(hostname);
const isBackend = ({ origin }) => origin === backend.url;

// Chromium logs every refusal and lost request; the tests cause those on purpose.
const isNetworkNoise = (text) => /^Failed to load resource|Failed to fetch/.test(text);

function seedStorage(items) {
  if (!location.protocol.startsWith('http') || localStorage.getItem('test.seeded')) return;
  for (const [key, value] of Object.entries({ ...items, 'test.seeded': true })) {
    localStorage.setItem(key, JSON.stringify(value));
  }
}

const CACHE_SAVED_WITHIN_MS = 1500;

function expireSession() {
  const session = JSON.parse(localStorage.getItem('lampion.session'));
  if (session) localStorage.setItem('lampion.session', JSON.stringify({ ...session, expires_at: 1 }));
}

/** One person's phone. `complaints` collects its console's errors and warnings, and any request that left this machine. */
export async function driveApp(page) {
  const complaints = [];
  const context = page.context();
  page.on('pageerror', (error) => complaints.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !isNetworkNoise(message.text()))
      complaints.push(message.text());
  });
  await context.route(
    (url) => url.protocol.startsWith('http') && !isLoopback(url),
    (route) => {
      complaints.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );

  /** Cuts Supabase off but still serves the app's own files, which a phone would have installed. */
  const goOffline = () => context.route(isBackend, (route) => route.abort('internetdisconnected'));

  return {
    page,
    complaints,

    /** Opens a path past Welcome, signed in `as` someone or as a visitor. Only a phone's first opening sets that. */
    async open(path, { as } = {}) {
      const user = as ? { id: as.id, email: as.email } : null;
      const session = as && { 'lampion.session': as.session };
      await context.addInitScript(seedStorage, { 'lampion.user': { user, welcomed: true }, ...session });
      await page.goto(path);
    },

    goOffline,
    goOnline: () => context.unroute(isBackend),

    /** A cold start with no network and an expired token. */
    async restartOffline() {
      await page.waitForTimeout(CACHE_SAVED_WITHIN_MS);
      await goOffline();
      await page.evaluate(expireSession);
      await page.goto('/');
    },

    /** Has the server fail the calls whose address contains `name`. Returns the way to mend it. */
    async breakCall(name) {
      const matches = (url) => isBackend(url) && url.pathname.includes(name);
      await context.route(matches, (route) =>
        route.fulfill({ status: 500, json: {}, headers: { 'access-control-allow-origin': '*' } }),
      );
      return () => context.unroute(matches);
    },

    button: (name) => page.getByRole('button', { name, exact: true }).last(),
    field: (name) =>
      page.getByLabel(name, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true }),
    link: (name) => page.getByRole('link', { name }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    tab: (name) => page.getByRole('tab', { name }),
    /** Covered screens stay in the page, hidden, so a text is looked for among what shows. */
    text: (words) => page.getByText(words).filter({ visible: true }),
  };
}
