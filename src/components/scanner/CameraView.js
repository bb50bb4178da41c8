import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useCameraPermission } from '../../features/scanner/useCameraPermission';
import { usePlatform } from '../../hooks/usePlatform';
import { EmptyState, IconButton, PermissionNotice } from '../common';
import Viewfinder from './Viewfinder';

/** The camera with its viewfinder and torch, or the reason why it is off. */
const CameraView = ({ isActive, hint, onCodeScanned }) => {
  const { CodeScanner } = usePlatform();
  const permission = useCameraPermission(isActive);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === null) {
    return <View style={styles.camera} />;
  }
  if (permission !== 'granted') {
    return (
      <PermissionNotice
        title="Camera access is off"
        message="Karatline needs the camera to read the code on a tag. Allow it in Settings, or type the number."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera did not start"
        message="Another app may be using it. Try again, or type the number."
        actionLabel="Retry"
        onAction={() => setHasFailed(false)}
      />
    );
  }
  return (
    <View style={styles.camera}>
      <CodeScanner
        isActive={isActive}
        isTorchOn={isActive && isTorchOn}
        onCodeScanned={onCodeScanned}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <Viewfinder hint={hint} />
      <IconButton
        variant="floating"
        icon={isTorchOn ? FlashlightOff : Flashlight}
        accessibilityLabel={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1, padding: spacing.gutter, backgroundColor: colors.barDark },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
});

export default CameraView;
