import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { cardPathOf } from '../events/covers';
import { toastError } from '../feedback/toast';
import { newPicturePath, uploadPicture } from '../images/imagesRepository';
import { pickPicture, redrawPicture } from '../images/pictures';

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

/** Sends a chosen photo while the rest of the form is filled in. `onChange` gets its path, or null once removed. */
export function useCoverUpload(onChange) {
  const [progress, setProgress] = useState({ share: 0 });
  const inFlight = useRef(null);
  const upload = useMutation({ mutationFn: (picture) => uploadCover(picture, setProgress) });
  const canRetry = upload.isError && upload.error.code !== 'image_unreadable';

  function send(picture) {
    inFlight.current = upload.mutateAsync(picture, { onSuccess: (path) => onChange(path) });
    // The failure is shown from `error`; only `finish` needs it thrown.
    inFlight.current.catch(() => {});
  }

  return {
    sending: upload.isPending,
    share: progress.share,
    unsentUri: (upload.isPending || canRetry) && progress.uri,
    error: upload.error,
    canRetry,
    choose: () => pickPicture().then((picture) => picture && send(picture), toastError),
    retry: () => send(upload.variables),
    remove() {
      upload.reset();
      onChange(null);
    },
    /** Resolves once no chosen photo is left to send, so that an event is never saved without its own. */
    async finish() {
      if (canRetry) send(upload.variables);
      if (canRetry || upload.isPending) await inFlight.current;
    },
  };
}
