import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { switchUser } from '../account/session';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { toastError } from '../feedback/toast';
import { uploadPicture } from '../images/imagesRepository';
import { pickPicture, redrawPicture } from '../images/pictures';
import { deleteAllPendingCovers, getPendingCoverUri } from './pendingCovers';
import { dropForm } from './unsavedForms';
import { useCoverUpload } from './useCoverUpload';

jest.mock('../account/authRepository', () => ({}));
jest.mock('../crashReports/crashReports', () => ({ reportCrash: jest.fn() }));
jest.mock('../feedback/toast', () => ({ toastError: jest.fn() }));
jest.mock('../images/imagesRepository', () => ({ newPicturePath: () => 'user/cover.jpg', uploadPicture: jest.fn() }));
jest.mock('../images/pictures', () => ({ pickPicture: jest.fn(), redrawPicture: jest.fn() }));
jest.mock('../notifications/registration', () => ({}));
jest.useFakeTimers();

const EVENT_ID = 'event-1';
const COVER_PATH = 'user/cover.jpg';

const QueryWrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

/** Maps each uploaded storage path to the file's contents. */
let uploadedFiles;

function acceptUploads() {
  uploadPicture.mockImplementation(async (_bucket, path, image) => {
    uploadedFiles[path] = await new File(image.uri).text();
    return path;
  });
}

async function renderCoverUpload({ hasPendingCover = false } = {}) {
  const formValues = { hasPendingCover };
  const onChange = (changes) => Object.assign(formValues, changes);
  const hook = renderHook(() => useCoverUpload({ eventId: EVENT_ID, shouldResumeUpload: hasPendingCover, onChange }), {
    wrapper: QueryWrapper,
  });
  await flushUpdates();
  return { ...hook, formValues };
}

/** Selects a photo with `contents`, and returns the image picker's temporary file. */
async function selectPhoto(hook, contents) {
  const pickerFile = new File(Paths.cache, 'picked.jpg');
  pickerFile.write(contents);
  pickPicture.mockResolvedValue({ uri: pickerFile.uri });
  await act(() => hook.result.current.selectPhoto());
  await flushUpdates();
  return pickerFile;
}

beforeEach(async () => {
  uploadedFiles = {};
  toastError.mockClear();
  redrawPicture.mockImplementation(async (image) => image);
  uploadPicture.mockRejectedValue(new AppError('offline'));
  await deleteAllPendingCovers();
});

test('a failed upload resumes when the form is restored, even if the OS purged the cache directory', async () => {
  const hook = await renderCoverUpload();
  const pickerFile = await selectPhoto(hook, 'photo bytes');
  hook.unmount();
  pickerFile.delete();

  acceptUploads();
  const restoredHook = await renderCoverUpload(hook.formValues);
  expect(uploadedFiles[COVER_PATH]).toBe('photo bytes');
  expect(restoredHook.formValues).toEqual({ coverPath: COVER_PATH, hasPendingCover: false });
});

test('a retry succeeds after the OS purged the cache directory', async () => {
  const hook = await renderCoverUpload();
  const pickerFile = await selectPhoto(hook, 'photo bytes');
  pickerFile.delete();

  acceptUploads();
  act(() => hook.result.current.retryUpload());
  await flushUpdates();
  expect(uploadedFiles[COVER_PATH]).toBe('photo bytes');
});

test('selecting a second photo replaces the pending file', async () => {
  const hook = await renderCoverUpload();
  await selectPhoto(hook, 'first photo');
  await selectPhoto(hook, 'second photo');
  expect(await new File(await getPendingCoverUri(EVENT_ID)).text()).toBe('second photo');
});

test('restoring a form whose pending file is missing shows an error', async () => {
  await renderCoverUpload({ hasPendingCover: true });
  expect(toastError).toHaveBeenCalledWith('cover_not_restored');
});

test('an unreadable image is not kept for a retry', async () => {
  redrawPicture.mockRejectedValue(new AppError('image_unreadable'));
  const hook = await renderCoverUpload();
  await selectPhoto(hook, 'not an image');
  expect(hook.formValues.hasPendingCover).toBe(false);
  expect(await getPendingCoverUri(EVENT_ID)).toBeNull();
});

describe('the pending file is deleted', () => {
  let hook;

  beforeEach(async () => {
    await switchUser({ id: 'organiser' });
    hook = await renderCoverUpload();
    await selectPhoto(hook, 'photo bytes');
    expect(await getPendingCoverUri(EVENT_ID)).not.toBeNull();
  });

  test('when the upload succeeds', async () => {
    acceptUploads();
    await act(() => hook.result.current.waitForUpload());
    expect(await getPendingCoverUri(EVENT_ID)).toBeNull();
  });

  test('when the photo is removed', async () => {
    act(() => hook.result.current.removePhoto());
    expect(await getPendingCoverUri(EVENT_ID)).toBeNull();
  });

  test('when the form is discarded', async () => {
    await dropForm(EVENT_ID);
    expect(await getPendingCoverUri(EVENT_ID)).toBeNull();
  });

  test('when the user signs out', async () => {
    await switchUser(null);
    expect(await getPendingCoverUri(EVENT_ID)).toBeNull();
  });
});
