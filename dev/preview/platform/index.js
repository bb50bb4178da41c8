import { createPushGateway } from '../../../src/services/pollingPushGateway';
import CachedImage from './CachedImage';
import CodeScanner from './CodeScanner';
import { recordDeviceEvent } from './deviceEvents';
import { files, pdf } from './files';
import { imageCache } from './imageCache';
import { notifier } from './notifier';
import Pager from './Pager';
import PdfViewer from './PdfViewer';
import { createPermission } from './permissions';
import { documentPicker, imagePicker } from './pickers';
import { createScriptedPushGateway } from './scriptedPushGateway';
import { showBanner, showShareSheet } from './systemUi';
import { tokenStorage } from './tokenStorage';
import ZoomViewer from './ZoomViewer';

/** The browser's twin of createNativePlatform(). */
export const createBrowserPlatform = () => ({
  deviceName: localStorage.getItem('deviceName') ?? 'Browser preview',
  tokenStorage,
  CachedImage,
  imageCache,
  Pager,
  ZoomViewer,
  camera: createPermission('camera'),
  CodeScanner,
  openSettings: async () => {
    recordDeviceEvent('openSettings');
    showBanner('Settings\nA phone opens the app’s permissions here.');
  },
  vibrate: () => recordDeviceEvent('vibrate'),
  imagePicker,
  documentPicker,
  pdf,
  PdfViewer,
  files,
  shareText: async text => {
    recordDeviceEvent('shareText', { text });
    await showShareSheet(new File([text], 'message.txt'));
  },
  notifier,
  // Open the preview with ?push=scripted to use the fake.
  createPushGateway:
    new URLSearchParams(location.search).get('push') === 'scripted'
      ? createScriptedPushGateway
      : createPushGateway,
});
