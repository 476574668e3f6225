import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Provider } from 'react-redux';
import { queryClient } from '../../lib/cache/queryClient';
import { fetchOnboardingUrl, fetchPayoutStatus } from '../../lib/hosting/hostingRepository';
import { fetchIsOpen } from '../../lib/payments/providersRepository';
import { store } from '../../lib/store/store';
import { BankCard } from './BankCard';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../../lib/backend/requests', () => ({}));
jest.mock('../../lib/account/session', () => ({}));
jest.mock('../../lib/crashReports/crashReports', () => ({}));
jest.mock('../../lib/hosting/hostingRepository');
jest.mock('../../lib/payments/providersRepository');

function showBankCard({ paymentsOpen }) {
  fetchIsOpen.mockResolvedValue(paymentsOpen);
  fetchPayoutStatus.mockResolvedValue('none');
  queryClient.setQueryData(['account', undefined], { profile: { payoutStatus: 'none' } });
  render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <BankCard holder="Camille Martin" />
      </QueryClientProvider>
    </Provider>,
  );
}

// With no end to their life, cached entries start no timer that would outlast the test.
beforeAll(() => queryClient.setDefaultOptions({ queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } }));
beforeEach(() => queryClient.clear());

test('the provider opens in a browser sheet, and is asked for the status even if the sheet is merely closed', async () => {
  fetchOnboardingUrl.mockImplementation(async (returnTo) => `https://provider.example/onboard?back=${returnTo}`);
  openAuthSessionAsync.mockImplementation(async () => {
    fetchPayoutStatus.mockResolvedValue('active');
    return { type: 'cancel' };
  });
  showBankCard({ paymentsOpen: true });
  fireEvent.press(screen.getByText('Add my bank account'));

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://provider.example/onboard?back=app',
    'lampion://hosting/start',
    expect.anything(),
  );
}, 60_000);

test('with no provider, nothing offers to add a bank account', async () => {
  showBankCard({ paymentsOpen: false });
  expect(await screen.findByText(/^Payments are not open/)).toBeOnTheScreen();
  expect(screen.queryByText('Add my bank account')).toBeNull();
});
