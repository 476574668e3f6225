import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { scanTicket } from './doorRepository';
import { useScanner } from './useScanner';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../crashReports/crashReports', () => ({}));
jest.mock('./doorRepository', () => ({ scanTicket: jest.fn() }));
jest.useFakeTimers();

const FRAME_MS = 100;
const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const sent = (field) => scanTicket.mock.calls.map(([scan]) => scan[field]);

let scanner;

async function hold(codes, seconds) {
  for (let elapsed = 0; elapsed < seconds * 1000; elapsed += FRAME_MS) {
    await act(async () => {
      codes.forEach((code) => scanner.current.sees(code));
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  }
  return scanner.current.verdict?.result;
}

beforeEach(() => {
  scanTicket.mockReset().mockImplementation(async ({ code }) => ({ result: code === 'forged' ? 'invalid' : 'valid' }));
  scanner = renderHook(() => useScanner('jazz'), { wrapper }).result;
});

test('a code held by a shaky hand is sent once and stays green, then the camera comes back', async () => {
  await hold(['léa'], 3);
  await hold([], 2);
  expect(await hold(['léa'], 3)).toBe('valid');
  expect(sent('code')).toEqual(['léa']);
  expect(await hold([], 3)).toBeUndefined();
});

test('a code that comes back later is a new scan', async () => {
  await hold(['léa'], 1);
  await hold([], 3);
  await hold(['léa'], 1);
  expect(new Set(sent('scanId')).size).toBe(2);
});

test('red stays until the next ticket', async () => {
  await hold(['forged'], 1);
  expect(await hold([], 10)).toBe('invalid');
  expect(await hold(['léa'], 0.2)).toBe('valid');
});

test('two codes in view get a verdict each, with time to read the first', async () => {
  expect(await hold(['forged', 'léa'], 0.9)).toBe('invalid');
  expect(await hold(['forged', 'léa'], 6)).toBe('valid');
  expect(sent('code')).toEqual(['forged', 'léa']);
});

test('an unanswered code keeps its scan id, retried by the button or shown again after someone else', async () => {
  scanTicket.mockRejectedValueOnce(new AppError('offline')).mockRejectedValueOnce(new AppError('server_error'));
  expect(await hold(['léa'], 1)).toBe('not_checked');
  act(() => scanner.current.retry());
  expect(await hold([], 1)).toBe('not_checked');
  await hold(['hugo'], 3);
  expect(await hold(['léa'], 1)).toBe('valid');

  const [first, retried, hugos, shownAgain] = sent('scanId');
  expect([retried, shownAgain]).toEqual([first, first]);
  expect(hugos).not.toBe(first);
});
