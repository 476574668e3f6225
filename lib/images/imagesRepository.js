import { randomUUID } from 'expo-crypto';
import { AppError } from '../AppError';
import { supabase } from '../backend/client';
import { sessionReady } from '../backend/requests';
import { currentUserId } from '../store/store';
import { readBytes } from './localFiles';

const A_YEAR = '31536000';
const PUBLIC_BUCKETS = ['covers', 'avatars'];
const SIGNED_SECONDS = 600;

function failure(error, codes, otherwise) {
  const code = error.status ? (codes[error.statusCode] ?? codes[error.status] ?? otherwise) : 'offline';
  return new AppError(code, { cause: error });
}

export const newPicturePath = () => `${currentUserId()}/${randomUUID()}.jpg`;

/** Uploads a picture made by `redrawPicture`, and resolves to its path. */
export async function uploadPicture(bucket, path, { uri }) {
  await sessionReady();
  const options = { contentType: 'image/jpeg', cacheControl: PUBLIC_BUCKETS.includes(bucket) ? A_YEAR : '0' };
  const { error } = await supabase.storage.from(bucket).upload(path, await readBytes(uri), options);
  if (error) throw failure(error, { 403: 'upload_limit', 413: 'image_too_large' }, 'upload_failed');
  return path;
}

export const publicPictureUrl = (bucket, path) => supabase.storage.from(bucket).getPublicUrl(path).data.publicUrl;

/** An address, good for ten minutes, of a picture in a private bucket. */
export async function signPictureUrl(bucket, path) {
  await sessionReady();
  const { data, error } = await supabase.storage.from(bucket).createSignedUrl(path, SIGNED_SECONDS);
  if (error) throw failure(error, { 404: 'image_missing' }, 'server_error');
  return data.signedUrl;
}
