import { View } from 'react-native';

const createFakeComponent = testID => props => (
  <View testID={testID} {...props} />
);

const resolveTo = value => jest.fn(async () => value);

/** The platform object with an in-memory keychain and a `jest.fn` for every call. */
export const createFakePlatform = () => {
  let storedTokens = null;
  return {
    deviceName: 'Test phone',
    tokenStorage: {
      loadTokens: jest.fn(async () => storedTokens),
      saveTokens: jest.fn(async tokens => {
        storedTokens = tokens;
      }),
      clearTokens: jest.fn(async () => {
        storedTokens = null;
      }),
    },
    CachedImage: createFakeComponent('cached-image'),
    Pager: createFakeComponent('pager'),
    ZoomViewer: createFakeComponent('zoom-viewer'),
    CodeScanner: createFakeComponent('code-scanner'),
    PdfViewer: createFakeComponent('pdf-viewer'),
    imageCache: { preloadImages: jest.fn(), clearImages: resolveTo() },
    camera: {
      getPermission: resolveTo('granted'),
      requestPermission: resolveTo('granted'),
    },
    openSettings: jest.fn(),
    vibrate: jest.fn(),
    shareText: resolveTo(),
    imagePicker: { takePhoto: resolveTo(null), pickPhotos: resolveTo([]) },
    documentPicker: { pickSpreadsheet: resolveTo(null) },
    pdf: {
      createPdf: jest.fn(async ({ fileName }) => `/files/${fileName}.pdf`),
    },
    files: {
      writeTextFile: jest.fn(async ({ fileName }) => `/files/${fileName}`),
      fetchDataUri: resolveTo('data:image/jpeg;base64,'),
      shareFile: resolveTo(),
      saveFile: resolveTo(true),
      deleteGeneratedFiles: resolveTo(),
    },
    notifier: {
      getPermission: resolveTo('granted'),
      requestPermission: resolveTo('granted'),
      displayNotification: resolveTo(),
      onNotificationPress: jest.fn(() => () => {}),
      cancelNotifications: resolveTo(),
    },
    createPushGateway: jest.fn(() => ({
      register: resolveTo('push-token'),
      requestPermission: resolveTo('granted'),
      onMessage: jest.fn(() => () => {}),
    })),
  };
};
