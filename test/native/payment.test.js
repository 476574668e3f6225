import { openAuthSessionAsync } from 'expo-web-browser';
import { supabase } from '../../lib/backend/client';
import { confirmInBrowser } from '../../lib/payments/confirmInBrowser';
import { buyTickets } from '../../lib/tickets/buyTickets';
import { sql } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { createGuest } from '../helpers/people.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.setTimeout(60_000);

const PRICE_CENTS = 1500;

let eventId;

const buyOneTicket = () => buyTickets({ id: eventId, priceCents: PRICE_CENTS }, 1, confirmInBrowser);

/** Submits the fake provider's payment form, and resolves to the browser's result for the redirect that follows. */
async function submitPaymentPage(pageUrl, outcome) {
  const response = await fetch(pageUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `outcome=${outcome}`,
    redirect: 'manual',
  });
  return { type: 'success', url: response.headers.get('location') };
}

beforeAll(async () => {
  const guest = await createGuest();
  await supabase.auth.setSession(guest.session);
});

beforeEach(async () => {
  const event = await createEvent({ price_cents: PRICE_CENTS });
  eventId = event.id;
});

afterAll(async () => {
  await supabase.auth.stopAutoRefresh();
  await sql.end();
});

test('a successful payment marks the order as paid', async () => {
  openAuthSessionAsync.mockImplementation((pageUrl) => submitPaymentPage(pageUrl, 'success'));
  expect(await buyOneTicket()).toMatchObject({ status: 'paid' });
});

test('a declined payment fails the order', async () => {
  openAuthSessionAsync.mockImplementation((pageUrl) => submitPaymentPage(pageUrl, 'decline'));
  expect(await buyOneTicket()).toMatchObject({ status: 'failed', failure: 'declined' });
});

test('cancelling the iOS browser sheet abandons the order', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await buyOneTicket()).toMatchObject({ status: 'failed', failure: 'abandoned' });
});

describe('when Android returns to the app without a redirect', () => {
  test('an unpaid order stays pending', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    expect(await buyOneTicket()).toMatchObject({ status: 'pending' });
  });

  test('a payment that was already made marks the order as paid', async () => {
    openAuthSessionAsync.mockImplementation(async (pageUrl) => {
      await submitPaymentPage(pageUrl, 'success');
      return { type: 'dismiss' };
    });
    expect(await buyOneTicket()).toMatchObject({ status: 'paid' });
  });

  test('paying again resumes the same order', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    const pendingOrder = await buyOneTicket();

    openAuthSessionAsync.mockImplementation((pageUrl) => submitPaymentPage(pageUrl, 'success'));
    expect(await buyOneTicket()).toMatchObject({ id: pendingOrder.id, status: 'paid' });
  });
});
