import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { camera } from './camera';
import { createUploadFile } from './uploadFile';

const JPEG_QUALITY = 0.8;

const createError = (code, message) =>
  Object.assign(new Error(message), { code });

// The library reads a maximum of 0 as no limit.
const createOptions = (maxDimension = 0) => ({
  mediaType: 'photo',
  maxWidth: maxDimension,
  maxHeight: maxDimension,
  quality: JPEG_QUALITY,
});

const readResponse = ({ assets = [], errorCode, errorMessage }) => {
  if (errorCode) {
    throw createError(
      errorCode === 'permission' ? 'permission_denied' : errorCode,
      errorMessage ?? `The image picker failed with errorCode ${errorCode}.`,
    );
  }
  return assets.map(({ uri, fileName, type }) =>
    createUploadFile({ uri, name: fileName, type }),
  );
};

export const imagePicker = {
  takePhoto: async ({ maxDimension }) => {
    // The library does not request the permission that the scanner declares.
    if ((await camera.requestPermission()) !== 'granted') {
      throw createError(
        'permission_denied',
        'The camera permission is denied.',
      );
    }
    const response = await launchCamera(createOptions(maxDimension));
    return readResponse(response)[0] ?? null;
  },
  pickPhotos: async ({ limit = 1, maxDimension }) => {
    const response = await launchImageLibrary({
      ...createOptions(maxDimension),
      selectionLimit: limit,
    });
    // Android's fallback picker, used without Google Play services, ignores the limit.
    return readResponse(response).slice(0, limit);
  },
};
