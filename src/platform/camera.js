import { VisionCamera } from 'react-native-vision-camera';

const PERMISSION_BY_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

const getPermission = async () =>
  PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];

// Android stays 'not-determined' after a first refusal, so the result of the
// request decides.
const requestPermission = async () =>
  (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';

export const camera = { getPermission, requestPermission };
