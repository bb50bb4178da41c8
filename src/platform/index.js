import { Linking, Share, Vibration } from 'react-native';
import { createPushGateway } from '../services/pollingPushGateway';
import CachedImage from './CachedImage';
import { camera } from './camera';
import CodeScanner from './CodeScanner';
import { getDeviceName } from './deviceName';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imageCache } from './imageCache';
import { imagePicker } from './imagePicker';
import { createNotifier } from './notifier';
import Pager from './Pager';
import { pdf } from './pdf';
import PdfViewer from './PdfViewer';
import { tokenStorage } from './tokenStorage';
import ZoomViewer from './ZoomViewer';

const VIBRATION_DURATION_MS = 60;

/** Every native capability that the app uses; components read it with usePlatform(). */
export const createNativePlatform = () => ({
  deviceName: getDeviceName(),
  tokenStorage,
  CachedImage,
  imageCache,
  Pager,
  ZoomViewer,
  camera,
  CodeScanner,
  openSettings: () => Linking.openSettings(),
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
  imagePicker,
  documentPicker,
  pdf,
  PdfViewer,
  files,
  shareText: text => Share.share({ message: text }),
  notifier: createNotifier(),
  createPushGateway,
});
