import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, toneColors } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const TONE_ICONS = {
  error: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  success: CircleCheck,
};

/** A tinted message with an optional action. `tone` is error, warning, info or success. */
const InlineMessage = ({
  tone = 'error',
  icon = TONE_ICONS[tone],
  message,
  actionLabel,
  onAction,
  style,
}) => {
  const { fill, text } = toneColors[tone];
  useAnnouncement(tone === 'error' && message);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.box, { backgroundColor: fill }, style]}
    >
      <View style={styles.content}>
        <Icon icon={icon} size={18} color={text} />
        <Text variant="smallMedium" color={text} style={styles.message}>
          {message}
        </Text>
      </View>
      {onAction && (
        <Button
          variant="text"
          size="small"
          color={text}
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.field,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  action: { maxWidth: '40%' },
});

export default InlineMessage;
