import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { reportCrash } from '../crashReports/crashReports';
import { cardPathOf } from '../events/covers';
import { toastError } from '../feedback/toast';
import { newPicturePath, uploadPicture } from '../images/imagesRepository';
import { pickPicture, redrawPicture } from '../images/pictures';
import { deletePendingCover, getPendingCoverUri, savePendingCover } from './pendingCovers';

const FULL = { maxEdge: 1280, aspect: 4 / 3 };
const CARD = { maxEdge: 560 };

// The SDK does not count the bytes it sends, so progress moves a step at a time.
async function uploadCover(picture, onProgress) {
  onProgress({ share: 0.1 });
  const full = await redrawPicture(picture, FULL);
  const card = await redrawPicture(full, CARD);
  const path = newPicturePath();
  onProgress({ share: 0.35, uri: card.uri });
  await uploadPicture('covers', cardPathOf(path), card);
  onProgress({ share: 0.65, uri: card.uri });
  return uploadPicture('covers', path, full);
}

const isRetryableError = (error) => error.code !== 'image_unreadable';

/**
 * Uploads the selected cover photo while the form is edited. `onChange` receives the form fields to update.
 * The photo stays on disk until its `coverPath` is in the form; if `hasPendingCover` is true, its upload resumes.
 */
export function useCoverUpload({ eventId, hasPendingCover, onChange }) {
  const [progress, setProgress] = useState({ share: 0 });
  const uploadPromise = useRef(null);
  const upload = useMutation({ mutationFn: (uri) => uploadCover({ uri }, setProgress) });
  const canRetry = upload.isError && isRetryableError(upload.error);

  function clearPendingCover(fieldChanges) {
    onChange({ ...fieldChanges, hasPendingCover: false });
    deletePendingCover(eventId).catch(reportCrash);
  }

  function startUpload(uri) {
    // These callbacks run only for the latest upload, and only while the form is mounted.
    uploadPromise.current = upload.mutateAsync(uri, {
      onSuccess: (coverPath) => clearPendingCover({ coverPath }),
      onError(error) {
        if (!isRetryableError(error)) clearPendingCover();
      },
    });
    // Avoids an unhandled rejection. The UI reads `error`, and `waitForUpload` rethrows it.
    uploadPromise.current.catch(() => {});
  }

  async function selectPhoto() {
    const image = await pickPicture();
    if (!image) return;
    // The upload does not need the copy, so a full disk does not block it.
    await savePendingCover(eventId, image.uri).catch(reportCrash);
    onChange({ hasPendingCover: true });
    startUpload(image.uri);
  }

  function removePhoto() {
    upload.reset();
    clearPendingCover({ coverPath: null });
  }

  function retryUpload() {
    startUpload(upload.variables);
  }

  /** Resolves once the selected photo, if any, is uploaded. Retries a failed upload first. */
  async function waitForUpload() {
    if (canRetry) retryUpload();
    if (canRetry || upload.isPending) await uploadPromise.current;
  }

  const resumeUpload = useEffectEvent(async () => {
    const uri = await getPendingCoverUri(eventId);
    if (uri) {
      startUpload(uri);
    } else {
      clearPendingCover();
      toastError('cover_not_restored');
    }
  });

  useEffect(() => {
    if (hasPendingCover) resumeUpload().catch(reportCrash);
  }, [hasPendingCover]);

  return {
    isUploading: upload.isPending,
    progressFraction: progress.share,
    previewUri: upload.isPending || canRetry ? progress.uri : null,
    error: upload.error,
    canRetry,
    selectPhoto: () => selectPhoto().catch(toastError),
    removePhoto,
    retryUpload,
    waitForUpload,
  };
}
