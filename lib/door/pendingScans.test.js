import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { clearPendingScans, PENDING_SCAN_TTL_MS, sendWithScanId } from './pendingScans';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../crashReports/crashReports', () => ({ reportCrash: jest.fn() }));
jest.useFakeTimers();

const TICKET_CODE = 'K7M49QXD';

/** Resolves to the scanId that was sent. */
const sendSuccessfulScan = (code) => sendWithScanId(code, async (scanId) => scanId);

/** Resolves to the scanId that was sent. */
async function sendFailingScan(code) {
  const sendRequest = jest.fn().mockRejectedValue(new AppError('offline'));
  await expect(sendWithScanId(code, sendRequest)).rejects.toThrow('offline');
  const [scanId] = sendRequest.mock.lastCall;
  return scanId;
}

// The query cache is the module's only in-memory state.
const simulateAppRestart = () => queryClient.clear();

beforeEach(async () => {
  await AsyncStorage.clear();
  queryClient.clear();
});

test('a retry after an app restart reuses the scanId of the failed request', async () => {
  const scanId = await sendFailingScan(TICKET_CODE);
  simulateAppRestart();
  expect(await sendSuccessfulScan(TICKET_CODE)).toBe(scanId);
});

test('a retry reuses the scanId of a request that was in flight when the app was killed', async () => {
  const scanId = await new Promise((resolve) => {
    sendWithScanId(TICKET_CODE, (sentScanId) => {
      resolve(sentScanId);
      return new Promise(() => {});
    });
  });
  simulateAppRestart();
  expect(await sendSuccessfulScan(TICKET_CODE)).toBe(scanId);
});

test('a scanId that received a response is not reused after an app restart', async () => {
  const scanId = await sendSuccessfulScan(TICKET_CODE);
  simulateAppRestart();
  expect(await sendSuccessfulScan(TICKET_CODE)).not.toBe(scanId);
});

test('a pending scanId expires after PENDING_SCAN_TTL_MS', async () => {
  const scanId = await sendFailingScan(TICKET_CODE);
  jest.advanceTimersByTime(PENDING_SCAN_TTL_MS);
  expect(await sendSuccessfulScan(TICKET_CODE)).not.toBe(scanId);
});

test('clearPendingScans deletes the persisted scanIds', async () => {
  const scanId = await sendFailingScan(TICKET_CODE);
  await clearPendingScans();
  simulateAppRestart();
  expect(await sendSuccessfulScan(TICKET_CODE)).not.toBe(scanId);
});

test('a retry reuses the scanId even if it could not be written to disk', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  const scanId = await sendFailingScan(TICKET_CODE);
  expect(await sendSuccessfulScan(TICKET_CODE)).toBe(scanId);
});
