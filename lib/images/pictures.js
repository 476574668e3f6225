import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppError } from '../AppError';
import { centredCrop } from './centredCrop';

function unreadable(cause) {
  throw new AppError('image_unreadable', { cause });
}

/** Opens the photo library, or the `'front'` or `'back'` camera. Resolves to null if the person backs out. */
export async function pickPicture({ camera } = {}) {
  if (camera && !(await requestCameraPermissionsAsync()).granted) throw new AppError('camera_refused');
  const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images', cameraType: camera }).catch(unreadable);
  return assets?.[0] ?? null;
}

/** Draws a picture again as an upright JPEG, which leaves its metadata behind: a GPS tag would give away a home. */
export async function redrawPicture({ uri }, { maxEdge, aspect }) {
  const upright = await ImageManipulator.manipulate(uri).renderAsync().catch(unreadable);
  const crop = centredCrop(upright, aspect ?? upright.width / upright.height);
  const scale = Math.min(1, maxEdge / Math.max(crop.width, crop.height));
  const drawn = await ImageManipulator.manipulate(uri)
    .crop(crop)
    .resize({ width: Math.ceil(crop.width * scale), height: Math.ceil(crop.height * scale) })
    .renderAsync();
  return drawn.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
}
