import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';

const DOWNLOAD_TIMEOUT_MS = 15000;
const FIRST_SCOPED_STORAGE_API_LEVEL = 29;

// On Android, only files in the cache directory can be shared.
const getGeneratedDirectory = () => `${BlobUtil.fs.dirs.CacheDir}/generated`;

const toSafeName = text => text.replace(/[^\w.-]+/g, '-');

/** Returns an unused path that ends in `fileName` and needs no escaping in a file URL. */
const createGeneratedPath = async fileName => {
  const directory = `${getGeneratedDirectory()}/${uuid.v4()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${toSafeName(fileName)}`;
};

/** Moves a library's output among the files that sign-out deletes, and returns its path. */
export const moveToGeneratedPath = async (sourcePath, fileName) => {
  const path = await createGeneratedPath(fileName);
  await BlobUtil.fs.mv(sourcePath, path);
  return path;
};

const writeTextFile = async ({ fileName, text }) => {
  const path = await createGeneratedPath(fileName);
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  return path;
};

const deleteGeneratedFiles = async () => {
  if (await BlobUtil.fs.exists(getGeneratedDirectory())) {
    await BlobUtil.fs.unlink(getGeneratedDirectory());
  }
};

const downloadDataUri = async url => {
  const response = await BlobUtil.config({
    timeout: DOWNLOAD_TIMEOUT_MS,
  }).fetch('GET', url);
  const { status, headers } = response.info();
  if (status !== 200) {
    throw new Error(`GET ${url} returned status ${status}.`);
  }
  const mimeType = headers['Content-Type'] ?? headers['content-type'];
  return `data:${mimeType};base64,${await response.base64()}`;
};

/** Media URLs are immutable, so each result is kept for sharing a quotation offline. */
const fetchDataUri = async url => {
  const path = `${getGeneratedDirectory()}/${toSafeName(url)}.txt`;
  if (await BlobUtil.fs.exists(path)) {
    return BlobUtil.fs.readFile(path, 'utf8');
  }
  const dataUri = await downloadDataUri(url);
  await BlobUtil.fs.writeFile(path, dataUri, 'utf8');
  return dataUri;
};

const shareFile = ({ path, mimeType, title }) =>
  Share.open({
    url: `file://${path}`,
    type: mimeType,
    title,
    subject: title,
    failOnCancel: false,
  });

const requestStorageAccess = async () =>
  Platform.Version >= FIRST_SCOPED_STORAGE_API_LEVEL ||
  (await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  )) === PermissionsAndroid.RESULTS.GRANTED;

const saveToDownloads = async ({ path, mimeType }) => {
  if (!(await requestStorageAccess())) {
    return false;
  }
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: path.split('/').pop(), parentFolder: '', mimeType },
    'Download',
    path,
  );
  return true;
};

const saveToFilesApp = async ({ path }) => {
  try {
    await Share.open({ url: `file://${path}`, saveToFiles: true });
    return true;
  } catch (error) {
    if (error.code === 'CANCELLED') {
      return false;
    }
    throw error;
  }
};

const saveFile = file =>
  Platform.OS === 'android' ? saveToDownloads(file) : saveToFilesApp(file);

export const files = {
  writeTextFile,
  fetchDataUri,
  shareFile,
  saveFile,
  deleteGeneratedFiles,
};
