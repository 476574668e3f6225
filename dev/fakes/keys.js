export const FAKE_KEYS = { payments: 'fake-payments-key', webhook: 'fake-webhook-secret', wallet: 'fake-wallet-key' };
