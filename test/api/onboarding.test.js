import { refusalOf, visitor } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { buy, placeOrder, tellProvider, ticketsOf } from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

let organiser;
beforeEach(async () => {
  organiser = await createOrganiser({ legal_name: 'Léa <b>Roy</b>', payout_status: 'none', payout_account_id: null });
});
afterEach(() => tellProvider('behave'));

const newLink = async (returnTo = 'app') => (await organiser.invoke('payments/onboard', { returnTo })).url;
const choose = (url, outcome) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' });
const storedStatus = async () => (await organiser.rpc('my_profile')).payoutStatus;

test('anyone can ask whether payments are open', async () => {
  expect(await visitor.invoke('payments/availability')).toEqual({ open: true });
});

test('the hosted page works once, leads back to the app, and its webhook makes the account active', async () => {
  expect(await organiser.invoke('payments/account')).toEqual({ payoutStatus: 'none' });
  const url = await newLink();
  expect(await organiser.invoke('payments/account')).toEqual({ payoutStatus: 'pending' });

  const page = await (await fetch(url)).text();
  expect(page).toContain('Test mode');
  expect(page).toContain('Léa &lt;b&gt;Roy');
  expect((await choose(url, 'active')).headers.get('location')).toBe('lampion://hosting/start');
  await waitUntil(async () => (await storedStatus()) === 'active');
  expect((await fetch(url)).status).toBe(410);
});

test('coming back reads the status from the provider when the webhook is lost', async () => {
  await tellProvider('webhooks', { mode: 'drop' });
  const reply = await choose(await newLink('web'), 'active');
  expect(reply.headers.get('location')).toMatch(/^http:\/\/localhost:\d+\/hosting\/start$/);
  expect(await storedStatus()).toBe('pending');

  expect(await organiser.invoke('payments/account')).toEqual({ payoutStatus: 'active' });
  expect(await storedStatus()).toBe('active');
});

test('starting several times gives fresh links to one account', async () => {
  const links = await Promise.all([newLink(), newLink()]);
  await tellProvider('lapse-keys');
  links.push(await newLink());

  expect(new Set(links).size).toBe(3);
  expect(await tellProvider('list', { type: 'account', reference: organiser.id })).toHaveLength(1);
});

test('a restricted account stops new paid orders, while tickets and free events stand', async () => {
  async function become(status) {
    await choose(await newLink(), status);
    await waitUntil(async () => (await storedStatus()) === status);
  }
  const guest = await createGuest();
  await become('active');
  const event = await createEvent({ organiser, price_cents: 1500 });
  const order = await buy(guest, event);
  await become('restricted');

  expect(await refusalOf(placeOrder(guest, event))).toBe('sales_paused');
  expect(await ticketsOf(guest, order)).toMatchObject([{ status: 'valid' }]);
  expect(await placeOrder(guest, await createEvent({ organiser }))).toMatchObject({ status: 'paid' });
});

test('it needs hosting turned on, an account in good standing, and takes no return address', async () => {
  const start = async (person) => refusalOf(person.invoke('payments/onboard', { returnTo: 'app' }));
  expect(await start(await createGuest())).toBe('hosting_required');
  expect(await start(await createOrganiser({ suspended_at: new Date() }))).toBe('account_suspended');
  expect(await refusalOf(newLink('https://elsewhere.test'))).toBe('invalid_input');
});
