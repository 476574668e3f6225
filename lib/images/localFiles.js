import { File, Paths } from 'expo-file-system';

export const readBytes = (uri) => new File(uri).arrayBuffer();

/** Removes a picture from the app's own cache, and never one from anywhere else. */
export function deleteCopy({ uri }) {
  const copy = uri.startsWith(Paths.cache.uri) && new File(uri);
  if (copy.exists) copy.delete();
}
