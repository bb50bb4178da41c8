import { useIsFocused } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../constants';
import { createScanFilter } from '../../features/scanner/scanFilter';
import { selectIsForeground } from '../../features/sync/syncStatusSlice';
import { Button } from '../common';
import Screen from '../layout/Screen';
import CameraView from './CameraView';
import LookupMessage from './LookupMessage';
import ManualEntrySheet from './ManualEntrySheet';

/**
 * A scanning screen. It calls `onScan({code, isTyped})` once for each tag that
 * comes into view, unless `isPaused`, and for each typed number. `summary` and
 * `action` join its footer.
 */
const ScannerLayout = ({
  title,
  hint,
  lookup,
  isPaused = false,
  onScan,
  summary,
  action,
  children,
}) => {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [isTyping, setIsTyping] = useState(false);
  const filterRef = useRef(null);

  useEffect(() => {
    filterRef.current = createScanFilter();
  }, [isFocused]);

  const handleCodeScanned = value => {
    const code = value.trim().toUpperCase();
    // Reads are recorded during a pause, so a tag held through it counts once.
    const isNew = filterRef.current.recordRead(code, Date.now());
    if (code && isNew && !isPaused && !isTyping) {
      onScan({ code, isTyped: false });
    }
  };

  return (
    <Screen
      title={title}
      footer={
        <View style={styles.footer}>
          <LookupMessage lookup={lookup} onRetry={onScan} />
          {summary}
          <View style={styles.buttons}>
            <Button
              variant="outline"
              icon={Keyboard}
              label="Type number"
              onPress={() => setIsTyping(true)}
              style={styles.button}
            />
            {action && <Button {...action} style={styles.button} />}
          </View>
        </View>
      }
    >
      <CameraView
        isActive={isFocused && isForeground}
        hint={lookup?.status === 'pending' ? 'Finding the design…' : hint}
        onCodeScanned={handleCodeScanned}
      />
      <ManualEntrySheet
        isVisible={isTyping}
        onSubmit={code => onScan({ code, isTyped: true })}
        onClose={() => setIsTyping(false)}
      />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});

export default ScannerLayout;
