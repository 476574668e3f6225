import { addBreadcrumb, flush, getClient, setUser } from '@sentry/react-native';
import { reportCrash, startCrashReports } from './sentry';

const mockSent = [];

jest.mock('../settings', () => ({ settings: { sentryDsn: 'https://key@sentry.invalid/1' } }));
// The real SDK, down to the last step before the network.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: async (envelope) => mockSent.push(envelope), flush: async () => true });
  return { ...sentry, init: (options) => sentry.init({ ...options, enableNative: false, transport }) };
});

test('a Sentry event carries no e-mail, ID picture or link token', async () => {
  const secrets = {
    email: 'lea.martin+sorties@example.fr',
    token: '9f86d081884c7d659a2feaa0c55ad015',
    picture: '7a1b5c9d.jpg',
  };
  startCrashReports();
  setUser({ email: secrets.email });
  addBreadcrumb({ category: 'navigation', data: { to: `/i/${secrets.token}` } });
  addBreadcrumb({
    category: 'xhr',
    data: { url: `https://db.example/storage/v1/object/identity/${secrets.picture}?token=x` },
  });
  reportCrash(
    new Error(`Could not greet ${secrets.email} at lampion://i/${secrets.token} with data:image/jpeg;base64,SELFIE`),
  );
  await flush();
  await getClient().close();

  const sent = JSON.stringify(mockSent);
  expect(sent).toContain('Could not greet [e-mail] at lampion://i/[token] with [image]');
  for (const secret of [...Object.values(secrets), 'SELFIE']) expect(sent).not.toContain(secret);
});
