import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { consumeLaunchUrl, subscribeToUrls } from './incomingUrls';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const INBOX_URL = 'lampion://inbox';

/** Records `url` and emits it, as the native module does while the app runs. */
function receiveUrl(url) {
  getLinkingURL.mockReturnValue(url);
  const [, handleEvent] = addEventListener.mock.lastCall;
  handleEvent({ url });
}

beforeEach(() => {
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
});

test('the launch URL is returned only once', () => {
  getLinkingURL.mockReturnValue(INBOX_URL);
  expect(consumeLaunchUrl()).toBe(INBOX_URL);
  expect(consumeLaunchUrl()).toBeNull();
});

test('a URL received while the app runs is passed to the listener', () => {
  const listener = jest.fn();
  subscribeToUrls(listener);
  receiveUrl(INBOX_URL);
  expect(listener).toHaveBeenCalledWith(INBOX_URL);
});

test('a URL received while the app runs is not replayed at the next launch', () => {
  subscribeToUrls(jest.fn());
  receiveUrl(INBOX_URL);
  expect(consumeLaunchUrl()).toBeNull();
});
