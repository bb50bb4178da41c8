import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Text from './Text';

/** The frame of a form control: its label above, its error or hint below. */
const Field = ({ label, accessory, error, hint, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.labelRow}>
          <Text variant="smallMedium" style={styles.label}>
            {label}
          </Text>
          {accessory}
        </View>
      )}
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="captionMedium"
          color={colors.danger}
        >
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

export default Field;
