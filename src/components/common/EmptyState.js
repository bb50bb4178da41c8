import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import Button from './Button';
import IconBadge from './IconBadge';
import Text from './Text';

/**
 * Fills its parent with the reason why there is no content and the next
 * action. `children` follow the button.
 */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) => (
  <View style={[styles.container, style]}>
    <IconBadge icon={icon} tone={tone} size={88} style={styles.badge} />
    <Text role="heading" aria-level={2} variant="heading" align="center">
      {title}
    </Text>
    {Boolean(message) && (
      <Text color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </Text>
    )}
    {onAction && (
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
  badge: { marginBottom: spacing.md },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});

export default EmptyState;
