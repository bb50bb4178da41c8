import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { camera } from '../../platform/camera';
import { documentPicker } from '../../platform/documentPicker';
import { moveToGeneratedPath } from '../../platform/files';
import { imagePicker } from '../../platform/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {
    csv: ['csv', 'old-csv'],
    xlsx: 'xlsx',
    xls: 'xls',
    plainText: 'txt',
  },
}));
jest.mock('../../platform/files', () => ({ moveToGeneratedPath: jest.fn() }));
jest.mock('../../platform/camera', () => ({
  camera: { requestPermission: jest.fn() },
}));

const ASSET = { uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpeg' };

beforeEach(() => {
  jest.resetAllMocks();
  camera.requestPermission.mockResolvedValue('granted');
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20Caches/1/spreadsheet' },
  ]);
  moveToGeneratedPath.mockResolvedValue('/generated/1/spreadsheet');
});

test('takePhoto returns a resized photo as an upload file', async () => {
  launchCamera.mockResolvedValue({ assets: [ASSET] });

  const photo = await imagePicker.takePhoto({ maxDimension: 1024 });

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 1024,
    maxHeight: 1024,
    quality: 0.8,
  });
  expect(photo).toEqual({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    formDataValue: { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' },
  });
});

test('takePhoto does not open the camera without permission', async () => {
  camera.requestPermission.mockResolvedValue('denied');

  await expect(imagePicker.takePhoto({})).rejects.toMatchObject({
    code: 'permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a cancelled photo picker returns nothing', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.takePhoto({})).toBeNull();
  expect(await imagePicker.pickPhotos({})).toEqual([]);
});

test('pickPhotos returns at most `limit` photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  expect(await imagePicker.pickPhotos({ limit: 2 })).toHaveLength(2);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 2, maxWidth: 0 }),
  );
});

test.each([
  ['permission', 'permission_denied'],
  ['others', 'others'],
])('pickPhotos rejects errorCode %s with code %s', async (errorCode, code) => {
  launchImageLibrary.mockResolvedValue({ errorCode });

  await expect(imagePicker.pickPhotos({})).rejects.toMatchObject({ code });
});

test('pickSpreadsheet gives a file of unknown type a MIME type', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a.csv', type: null }]);

  const { formDataValue } = await documentPicker.pickSpreadsheet();

  expect(pick).toHaveBeenCalledWith({
    type: ['csv', 'old-csv', 'xlsx', 'xls', 'txt'],
  });
  expect(formDataValue).toEqual({
    uri: 'file:///generated/1/spreadsheet',
    name: 'a.csv',
    type: 'application/octet-stream',
  });
});

test('pickSpreadsheet returns null on cancel and rethrows other errors', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  pick.mockRejectedValueOnce(new Error('no file manager'));

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
    'no file manager',
  );
});

test("pickSpreadsheet returns a copy that outlives the picker's file", async () => {
  pick.mockResolvedValue([{ uri: 'file:///Inbox/a.csv', name: 'a.csv' }]);

  const file = await documentPicker.pickSpreadsheet();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'file:///Inbox/a.csv', fileName: 'spreadsheet' }],
    destination: 'cachesDirectory',
  });
  expect(moveToGeneratedPath).toHaveBeenCalledWith(
    '/My Caches/1/spreadsheet',
    'spreadsheet',
  );
  expect(file).toMatchObject({
    uri: 'file:///generated/1/spreadsheet',
    name: 'a.csv',
  });
});

test('pickSpreadsheet rejects when the copy fails', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a.csv' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('ENOSPC');
});
