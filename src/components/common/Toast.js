import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import Button from './Button';
import Text from './Text';

/** The bar of `useToast`. `style` positions it. */
const Toast = ({ message, actionLabel, onAction, onDismiss, style }) => (
  <View role="status" style={[styles.toast, style]}>
    <Text variant="smallMedium" color={colors.textOnBar} style={styles.message}>
      {message}
    </Text>
    {onAction && (
      <Button
        variant="text"
        size="small"
        color={colors.goldOnBar}
        label={actionLabel}
        onPress={() => {
          onDismiss();
          onAction();
        }}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.barDark,
    boxShadow: `0 4px 14px -4px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});

export default Toast;
