import { useMutation, useQuery } from '@tanstack/react-query';
import { toastError } from '../feedback/toast';
import { newPicturePath, signPictureUrl, uploadPicture } from './imagesRepository';
import { deleteCopy } from './localFiles';
import { pickPicture, redrawPicture } from './pictures';

// Enough to read the small print of an ID card or a screenshot.
const MAX_EDGE = 1600;
const RESIGN_AFTER_MS = 5 * 60_000;

const uploadedPaths = new WeakMap();

/** Resolves to the picture's path. A retry sends only what has not arrived yet. */
export async function uploadOnce(bucket, picture) {
  if (!uploadedPaths.has(picture)) uploadedPaths.set(picture, await uploadPicture(bucket, newPicturePath(), picture));
  return uploadedPaths.get(picture);
}

/** A mutation that takes what `pickPicture` does. */
export const usePicturePicking = (onPick) =>
  useMutation({
    async mutationFn(source) {
      const picked = await pickPicture(source);
      if (!picked) return;
      onPick(await redrawPicture(picked, { maxEdge: MAX_EDGE }));
      deleteCopy(picked);
    },
    onError: toastError,
  });

export const useSignedUrl = (bucket, path) =>
  useQuery({
    queryKey: ['signedUrl', bucket, path],
    queryFn: () => signPictureUrl(bucket, path),
    staleTime: RESIGN_AFTER_MS,
    gcTime: 0,
  });
