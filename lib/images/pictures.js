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

// A photo takes tens of megabytes once decoded, which a phone cannot leave waiting for the garbage collector.
async function withRendered(context, read) {
  const image = await context.renderAsync().catch(unreadable);
  try {
    return await read(image);
  } finally {
    context.release();
    image.release();
  }
}

/** Draws a picture again as an upright JPEG, which leaves its metadata behind: a GPS tag would give away a home. */
export async function redrawPicture({ uri }, { maxEdge, aspect }) {
  const upright = await withRendered(ImageManipulator.manipulate(uri), ({ width, height }) => ({ width, height }));
  const crop = centredCrop(upright, aspect ?? upright.width / upright.height);
  const scale = Math.min(1, maxEdge / Math.max(crop.width, crop.height));
  const fitted = ImageManipulator.manipulate(uri)
    .crop(crop)
    .resize({ width: Math.ceil(crop.width * scale), height: Math.ceil(crop.height * scale) });
  return withRendered(fitted, (image) => image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }));
}
