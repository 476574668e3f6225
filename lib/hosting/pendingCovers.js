import { Directory, File, Paths } from 'expo-file-system';

// Cover photos that are selected but not yet uploaded, one file per eventId.
// They use Paths.document because the OS can purge Paths.cache, where the image picker writes.
const getCoverDirectory = () => new Directory(Paths.document, 'pending-covers');

const getCoverFile = (eventId) => new File(getCoverDirectory(), eventId);

export async function savePendingCover(eventId, sourceUri) {
  getCoverDirectory().create({ idempotent: true });
  await new File(sourceUri).copy(getCoverFile(eventId), { overwrite: true });
}

/** Resolves to null if `eventId` has no pending cover. */
export async function getPendingCoverUri(eventId) {
  const file = getCoverFile(eventId);
  return file.exists ? file.uri : null;
}

export async function deletePendingCover(eventId) {
  const file = getCoverFile(eventId);
  if (file.exists) file.delete();
}

export async function deleteAllPendingCovers() {
  const directory = getCoverDirectory();
  if (directory.exists) directory.delete();
}
