import { useState } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would reconfigure the camera on every render.
const BARCODE_FORMATS = ['qr-code', 'code-128'];

const CodeScanner = ({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
  style,
}) => {
  const [isRunning, setIsRunning] = useState(false);
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes
        .filter(barcode => barcode.rawValue)
        .forEach(barcode => onCodeScanned(barcode.rawValue)),
    onError,
  });

  // Android reports an error for any torch mode while the camera is stopped or has no torch.
  const canSetTorch = isActive && isRunning && hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      outputs={[scannerOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
};

export default CodeScanner;
