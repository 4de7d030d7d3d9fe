import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { DomainError } from '../../functions/domain/errors.js';
import { assertCompleteImage, assertPixelLimit } from '../../functions/domain/imageFile.js';
import { IMAGE_PURPOSES } from '../../functions/domain/images.js';

/**
 * @typedef {object} PhotoPicker
 * @property {(request: { source: 'camera' | 'library', cameraType: 'front' | 'back',
 *   purpose: 'identity' | 'public' }) => Promise<string | null>} pickPhoto Resolves to a data URI of the
 *   upright photo, resized for `purpose`, or to null if the user cancels. It leaves no file behind. Rejects
 *   with `camera-denied`, `camera-unavailable` or one of the `image-` codes.
 * @property {() => Promise<void>} openSettings Opens the system page on which the camera can be allowed.
 */

const COMPRESSION_QUALITY = 0.85;
// With `quality: 1`, Android copies the file instead of decoding it at full size.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
// JPEG would turn their transparent pixels black.
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp'];

async function launchCamera(cameraType) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new DomainError('camera-denied', 'The camera permission is not granted');
  return ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType }).catch(({ code }) => {
    // Android 9 and older also ask for the storage permission at this point.
    const isDenied = code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new DomainError(
      isDenied ? 'camera-denied' : 'camera-unavailable',
      `launchCameraAsync failed with code=${code}`,
    );
  });
}

function throwUnreadableError({ code }) {
  throw new DomainError('image-unreadable', `Reading the picked file failed with code=${code}`);
}

async function saveResizedCopy({ uri, width, height }, maxSidePx, format) {
  const manipulator = ImageManipulator.manipulate(uri);
  let image;
  try {
    if (Math.max(width, height) > maxSidePx) {
      manipulator.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    }
    image = await manipulator.renderAsync();
    return await image.saveAsync({ format, compress: COMPRESSION_QUALITY, base64: true });
  } finally {
    image?.release();
    manipulator.release();
  }
}

/**
 * @param {(uri: string) => { bytes: () => Promise<Uint8Array>, delete: () => void }} openFile
 * @returns {PhotoPicker}
 */
export function createPhotoPicker(openFile) {
  async function convertToDataUri(asset, maxSidePx) {
    const pickedFile = openFile(asset.uri);
    try {
      assertPixelLimit(asset);
      assertCompleteImage(await pickedFile.bytes());
      const format = TRANSPARENT_MIME_TYPES.includes(asset.mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
      const { uri, base64 } = await saveResizedCopy(asset, maxSidePx, format).catch(throwUnreadableError);
      openFile(uri).delete();
      return `data:image/${format};base64,${base64}`;
    } finally {
      pickedFile.delete();
    }
  }

  return {
    async pickPhoto({ source, cameraType, purpose }) {
      const { canceled, assets } = await (source === 'camera'
        ? launchCamera(cameraType)
        : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).catch(throwUnreadableError));
      if (canceled) return null;
      // Only an image is copied to the cache; any other `uri` is the user's own file and must not be deleted.
      if (assets[0].type !== 'image') {
        throw new DomainError('image-unreadable', `The picked file has type=${assets[0].type}`);
      }
      return convertToDataUri(assets[0], IMAGE_PURPOSES[purpose].maxSidePx);
    },
    openSettings: () => Linking.openSettings(),
  };
}

export const photoPicker = createPhotoPicker((uri) => new File(uri));
