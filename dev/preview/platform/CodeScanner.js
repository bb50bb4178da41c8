import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

// A camera reports a code on every frame while it is in view.
const FRAME_INTERVAL_MS = 50;
const TIME_IN_VIEW_MS = 1000;

const decodeQrCode = async file => {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data ?? null;
};

/** A chosen image file stands in for the camera's frames. */
const CodeScanner = ({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
  style,
}) => {
  const [imageInView, setImageInView] = useState(null);
  const reportCode = useEffectEvent(code => code && onCodeScanned(code));
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    if (!imageInView || !isActive) {
      setImageInView(null);
      return;
    }
    const decodedCode = decodeQrCode(imageInView).catch(reportError);
    const interval = setInterval(
      () => decodedCode.then(reportCode),
      FRAME_INTERVAL_MS,
    );
    let timeout;
    decodedCode.then(() => {
      timeout = setTimeout(setImageInView, TIME_IN_VIEW_MS, null);
    });
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [imageInView, isActive]);

  const handleFileChange = ({ target }) => {
    setImageInView(target.files[0]);
    target.value = '';
  };

  return (
    <View
      style={[styles.camera, isTorchOn && styles.litCamera, style]}
      dataSet={{ isActive, isTorchOn, hasImageInView: Boolean(imageInView) }}
      testID="camera"
    >
      {isActive &&
        createPortal(
          <label className="system-control">
            Show a QR image to the camera
            <input type="file" hidden onChange={handleFileChange} />
          </label>,
          document.body,
        )}
    </View>
  );
};

const styles = StyleSheet.create({
  camera: { backgroundColor: '#23282A' },
  litCamera: { backgroundColor: '#4A4F4D' },
});

export default CodeScanner;
