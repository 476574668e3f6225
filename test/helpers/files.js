import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const drawJpeg = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#c2572b' } })
    .jpeg()
    .toBuffer();

/** Uploads a small picture as the app would, and returns its path. */
export async function uploadPicture(person, bucket, path = `${person.id}/${randomUUID()}.jpg`) {
  const picture = await drawJpeg();
  const { error } = await person.client.storage.from(bucket).upload(path, picture, { contentType: 'image/jpeg' });
  if (error) throw error;
  return path;
}
