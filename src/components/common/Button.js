import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: colors.white,
  danger: colors.white,
  outline: colors.action,
  text: colors.action,
};

/**
 * A labelled button.
 * - `variant`: primary, outline, text or danger (filled red).
 * - `size`: large (52 points) or small (44).
 * - `color` replaces the label's colour, for a text button that is destructive
 *   or sits on a bar.
 * - `trailingLabel` is aligned to the right edge, for an amount.
 * - `isLoading` shows a spinner and ignores presses.
 */
const Button = ({
  label,
  variant = 'primary',
  size = 'large',
  color = LABEL_COLORS[variant],
  icon,
  trailingLabel,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const textVariant = size === 'small' ? 'smallStrong' : 'bodyStrong';
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        Boolean(trailingLabel) && styles.withTrailingLabel,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
        <Text variant={textVariant} color={color} style={styles.label}>
          {label}
        </Text>
      </View>
      {Boolean(trailingLabel) && (
        <Text variant={textVariant} color={color}>
          {trailingLabel}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.action,
  },
  text: { paddingHorizontal: 0 },
  withTrailingLabel: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  loading: { opacity: 0.85 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
