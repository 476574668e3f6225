import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Dimensions } from 'react-native';
import App from '../../App';
import { SESSION_KEY, supabase } from '../../lib/backend/client';
import { queryClient } from '../../lib/cache/queryClient';
import { appNavigator } from '../../navigation/appNavigator';
import { ALL_ROUTES } from '../../navigation/routes';

const demo = JSON.parse(process.env.LAMPION_DEMO);

const firstId = async (query) => (await query.limit(1).throwOnError()).data[0].id;
const ownId = (table) => firstId(supabase.from(table).select('id'));
const jazz = () => firstId(supabase.from('events').select('id').like('title', 'Jazz à la bougie%'));
const withId = (path, findId) => async () => path.replace(':id', await findId());

// For each route: who opens it, at which address, and words that show only once its content has loaded.
const VISITS = {
  Home: ['lea', '', 'Your invitations'],
  Theme: [null, 'themes/music', /^Jazz à la bougie/],
  Search: [null, 'search?q=canut', /^Jazz à la bougie/],
  Tickets: ['lea', 'tickets', 'Upcoming'],
  Favourites: ['lea', 'favourites', 'Over or withdrawn'],
  Profile: ['malik', 'profile', 'Organiser dashboard'],
  Welcome: [null, 'welcome', 'Send my code'],
  EditProfile: ['lea', 'profile/edit', 'Display name'],
  Event: ['hugo', withId('e/:id', jazz), 'More like this'],
  Invitation: [null, 'i/30a030a030a030a030a030a030a030a0.', 'Inès invites you'],
  Organiser: [null, `organisers/${demo.malik.id}`, 'Upcoming events'],
  Checkout: ['lea', withId('e/:id/checkout', jazz), 'Pay €15'],
  Ticket: ['lea', withId('tickets/:id', () => ownId('orders')), 'Holder'],
  BecomeOrganiser: ['hugo', 'hosting/start', 'Legal name'],
  Dashboard: ['malik', 'hosting', /^Jazz à la bougie/],
  EventForm: ['malik', withId('hosting/edit/:id', jazz), 'Title'],
  Published: ['malik', withId('hosting/published/:id', jazz), /^Jazz à la bougie/],
  ManageEvent: ['malik', withId('hosting/events/:id', jazz), 'Attendees'],
  Scanner: ['malik', withId('door/:id', jazz), /^Jazz à la bougie/],
  Attendees: ['malik', withId('door/:id/attendees', jazz), /No\. \d/],
  Support: ['lea', 'support', 'New conversation'],
  NewSupportThread: ['lea', withId('support/new?eventId=:id', jazz), /^Jazz à la bougie/],
  SupportThread: ['lea', withId('support/:id', () => ownId('support_threads')), /Lampion team/],
  VerifyIdentity: ['hugo', 'identity', /selfie/i],
  Staff: ['nora', 'staff', 'Verifications'],
  Inbox: ['lea', 'inbox', /Jazz à la bougie/],
  Settings: ['lea', 'settings', 'Delete account'],
  BlockedOrganisers: ['lea', 'settings/blocked', /block/i],
  About: [null, 'settings/about', /GeoNames/],
  DeleteAccount: ['malik', 'settings/delete-account', /refunded/],
  NotFound: [null, 'nowhere', 'Nothing is lit here'],
};

async function launch(login, path) {
  const { id, email, session } = demo[login] ?? {};
  await AsyncStorage.setItem('lampion.user', JSON.stringify({ user: login && { id, email }, welcomed: true }));
  if (session) await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  getLinkingURL.mockReturnValue(`lampion://${typeof path === 'string' ? path : await path()}`);
  render(<App />);
}

jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

beforeEach(() => {
  // Replies come from a real server at their own pace, so no act() could be wrapped around them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  queryClient.clear();
  return AsyncStorage.clear();
});

afterAll(() => {
  queryClient.clear();
  return supabase.auth.stopAutoRefresh();
});

test('every route is visited', () => {
  expect(Object.keys(VISITS).sort()).toEqual(ALL_ROUTES.map(({ name }) => name).sort());
});

test.each(Object.entries(VISITS))('%s opens from a link, at a cold start', async (route, [login, path, words]) => {
  await launch(login, path);
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
  expect(appNavigator.getCurrentRoute().name).toBe(route);
});

test('the payment return URL opens My tickets at a cold start', async () => {
  await launch('lea', 'back-from-payment');
  await screen.findAllByText('Upcoming');
  expect(appNavigator.getCurrentRoute().name).toBe('Tickets');
});

test('Search switches to the map', async () => {
  await launch(null, 'search');
  await userEvent.press(await screen.findByRole('radio', { name: 'Map' }));
  expect(await screen.findByRole('button', { name: 'My location' })).toBeOnTheScreen();
});
