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

// The Storage SDK emits no progress events, so `onProgress` is called once per step.
async function uploadCover(picture, onProgress) {
  onProgress({ fraction: 0.1 });
  const full = await redrawPicture(picture, FULL);
  const card = await redrawPicture(full, CARD);
  const path = newPicturePath();
  onProgress({ fraction: 0.35, uri: card.uri });
  await uploadPicture('covers', cardPathOf(path), card);
  onProgress({ fraction: 0.65, uri: card.uri });
  return uploadPicture('covers', path, full);
}

const isRetryableError = (error) => error.code !== 'image_unreadable';

/** Resolves to the URI to upload: that of the saved copy, or `sourceUri` if the disk is full. */
async function persistPhoto(eventId, sourceUri) {
  try {
    await savePendingCover(eventId, sourceUri);
    return await getPendingCoverUri(eventId);
  } catch (error) {
    reportCrash(error);
    return sourceUri;
  }
}

/**
 * Uploads the selected cover photo while the form is edited. `onChange` receives the form fields to update.
 * The photo stays on disk until its `coverPath` is in the form. `shouldResumeUpload` uploads that file on mount.
 */
export function useCoverUpload({ eventId, shouldResumeUpload, onChange }) {
  const [progress, setProgress] = useState({ fraction: 0 });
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
    try {
      const image = await pickPicture();
      if (!image) return;
      // Detaches any previous upload, whose onSuccess would delete the new file.
      upload.reset();
      const uri = await persistPhoto(eventId, image.uri);
      onChange({ hasPendingCover: true });
      startUpload(uri);
    } catch (error) {
      toastError(error);
    }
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
    if (shouldResumeUpload) resumeUpload().catch(reportCrash);
  }, [shouldResumeUpload]);

  return {
    isUploading: upload.isPending,
    progressFraction: progress.fraction,
    previewUri: upload.isPending || canRetry ? progress.uri : null,
    error: upload.error,
    canRetry,
    selectPhoto,
    removePhoto,
    retryUpload,
    waitForUpload,
  };
}
