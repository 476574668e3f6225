import { service } from '../_shared/database.js';

export async function removeFiles({ bucket, paths }) {
  const { error } = await service.storage.from(bucket).remove(paths);
  if (error) throw error;
}
