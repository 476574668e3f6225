import { invoke, rpc } from '../backend/requests';
import { uploadOnce } from '../images/privatePictures';

export const fetchVerification = () => rpc('my_verification');

export async function submitIdentity({ id, selfie }) {
  const [idImagePath, selfiePath] = await Promise.all([id, selfie].map((picture) => uploadOnce('identity', picture)));
  return invoke('safety/submit-identity', { idImagePath, selfiePath });
}
