import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { DeviceError } from './DeviceError';
import {
  deleteAllImages,
  deleteImage,
  getImageUri,
  storeImage,
} from './imageStorage';

const MAX_SIDE_PIXELS = 2048;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.8,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};
const ERROR_CODES = {
  permission: 'PERMISSION_DENIED',
  camera_unavailable: 'UNAVAILABLE',
};

export function createImagePicker({ camera }) {
  async function launchPicker(source) {
    if (source === 'gallery') {
      return launchImageLibrary(PICKER_OPTIONS);
    }

    // The library requests no permission: Android fails and iOS shows a black preview.
    if ((await camera.requestPermission()) !== 'granted') {
      throw new DeviceError('PERMISSION_DENIED', 'Camera permission is denied');
    }

    return launchCamera(PICKER_OPTIONS);
  }

  return {
    /** `source` is `camera` or `gallery`. Resolves to null when the user cancels. */
    async pickImage(source) {
      const { didCancel, errorCode, errorMessage, assets } =
        await launchPicker(source);
      if (didCancel) {
        return null;
      }
      if (errorCode) {
        throw new DeviceError(
          ERROR_CODES[errorCode] ?? 'FAILED',
          errorMessage ?? errorCode,
        );
      }

      const [{ uri, width, height, type }] = assets;

      return {
        ...(await storeImage(uri)),
        width,
        height,
        // iOS reports the unregistered type image/jpg.
        type: type === 'image/jpg' ? 'image/jpeg' : type,
      };
    },

    createUploadPart: image => ({
      uri: getImageUri(image),
      name: image.name,
      type: image.type,
    }),
    getImageUri,
    deleteImage,
    deleteAllImages,
  };
}
