import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import Button from './Button';
import OverlayLayer from './OverlayLayer';
import Text from './Text';

/** The dialog of `useConfirm`. It calls `onClose(isConfirmed)`. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}) => {
  const cancelDialog = () => onClose(false);
  return (
    <OverlayLayer accessibilityLabel={title} onRequestClose={cancelDialog}>
      <View style={styles.scrim}>
        <View testID="confirm-dialog" style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && (
            <ScrollView alwaysBounceVertical={false} style={styles.message}>
              <Text color={colors.textSecondary}>{message}</Text>
            </ScrollView>
          )}
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
            {cancelLabel !== null && (
              <Button
                variant="text"
                label={cancelLabel}
                onPress={cancelDialog}
              />
            )}
          </View>
        </View>
      </View>
    </OverlayLayer>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 0, marginTop: spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.gutter },
});

export default ConfirmDialog;
