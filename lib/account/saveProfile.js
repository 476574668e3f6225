import { newPicturePath, uploadPicture } from '../images/imagesRepository';
import { completeProfile, updateProfile } from './accountRepository';

// A photo that has a path is already on the server.
async function pathOf(photo) {
  if (!photo) return null;
  return photo.path ?? uploadPicture('avatars', newPicturePath(), photo);
}

export const saveProfile = async ({ name, town, photo }) =>
  updateProfile({ name, townCode: town.code, photoPath: await pathOf(photo) });

/** Only members may upload, so the photo follows the profile. Trying again after a failed upload is safe. */
export async function createProfile(values) {
  await completeProfile(values);
  return saveProfile(values);
}
