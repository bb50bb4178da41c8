import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants';
import Button from './Button';
import Text from './Text';

/**
 * The title of a section, with an optional link. `variant` is heading (serif)
 * or overline (small gold capitals, above a card of rows).
 */
const SectionHeader = ({
  title,
  variant = 'heading',
  actionLabel,
  actionAccessibilityLabel,
  onAction,
  style,
}) => (
  <View style={[styles.row, variant === 'heading' && styles.heading, style]}>
    <Text role="heading" aria-level={2} variant={variant} style={styles.title}>
      {title}
    </Text>
    {onAction && (
      <Button
        variant="text"
        size="small"
        label={actionLabel}
        accessibilityLabel={actionAccessibilityLabel}
        onPress={onAction}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});

export default SectionHeader;
