import { createPermission } from './permissions';
import { chooseFiles } from './systemUi';

const JPEG_QUALITY = 0.8;

const requirePermission = async name => {
  if ((await createPermission(name).requestPermission()) !== 'granted') {
    throw Object.assign(new Error(`The ${name} permission is denied.`), {
      code: 'permission_denied',
    });
  }
};

const toUploadFile = file => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  formDataValue: file,
});

// As on the phone, a file that is small enough or undecodable is returned unchanged.
const resizeImage = async (file, maxDimension = Infinity) => {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const scale = bitmap && maxDimension / Math.max(bitmap.width, bitmap.height);
  if (!bitmap || scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return new File([blob], file.name, { type: blob.type });
};

const choosePhotos = async ({ limit = 1, maxDimension }) => {
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  return Promise.all(
    files
      .slice(0, limit)
      .map(async file => toUploadFile(await resizeImage(file, maxDimension))),
  );
};

export const imagePicker = {
  takePhoto: async ({ maxDimension }) => {
    await requirePermission('camera');
    const [photo = null] = await choosePhotos({ maxDimension });
    return photo;
  },
  pickPhotos: async options => {
    await requirePermission('photos');
    return choosePhotos(options);
  },
};

export const documentPicker = {
  pickSpreadsheet: async () => {
    const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx' });
    return file ? toUploadFile(file) : null;
  },
};
