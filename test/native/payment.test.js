import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { switchUser } from '../../lib/account/session';
import { supabase } from '../../lib/backend/client';
import { queryClient } from '../../lib/cache/queryClient';
import { ConfirmPayment } from '../../lib/payments/ConfirmPayment';
import { confirmInBrowser } from '../../lib/payments/confirmInBrowser';
import { buyTickets } from '../../lib/tickets/buyTickets';
import { useCheckout } from '../../lib/tickets/useCheckout';
import { sql } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { createGuest } from '../helpers/people.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.setTimeout(60_000);

const PRICE_CENTS = 1500;
const WAIT_OPTIONS = { timeout: 25_000 };

let eventId;

const buyOneTicket = () => buyTickets({ id: eventId, priceCents: PRICE_CENTS }, 1, confirmInBrowser);

const CheckoutWrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <ConfirmPayment value={confirmInBrowser}>{children}</ConfirmPayment>
  </QueryClientProvider>
);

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
  await switchUser({ id: guest.id, email: guest.email });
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

  test('a later redirect from the payment page completes the checkout', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    const onPaid = jest.fn();
    const event = { id: eventId, priceCents: PRICE_CENTS };
    const { result } = renderHook(() => useCheckout(event, onPaid), { wrapper: CheckoutWrapper });
    act(() => result.current.startCheckout(1));
    await waitFor(() => expect(result.current.error?.code).toBe('payment_unconfirmed'), WAIT_OPTIONS);

    const [pageUrl] = openAuthSessionAsync.mock.lastCall;
    const { url } = await submitPaymentPage(pageUrl, 'success');
    const [, handleUrlEvent] = addEventListener.mock.lastCall;
    act(() => handleUrlEvent({ url }));

    await waitFor(() => expect(result.current).toMatchObject({ activeQuantity: null, error: null }), WAIT_OPTIONS);
    expect(onPaid).toHaveBeenCalledTimes(1);
  });

  test('paying again resumes the same order', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    const pendingOrder = await buyOneTicket();

    openAuthSessionAsync.mockImplementation((pageUrl) => submitPaymentPage(pageUrl, 'success'));
    expect(await buyOneTicket()).toMatchObject({ id: pendingOrder.id, status: 'paid' });
  });
});
