import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors } from '../../constants';
import Text from './Text';

/**
 * A small pill that states a status. `palette` is `{fill, text}`, and defaults
 * to the `toneColors` of `tone`.
 */
const Tag = ({ label, tone = 'info', palette = toneColors[tone], style }) => (
  <View style={[styles.tag, { backgroundColor: palette.fill }, style]}>
    <Text variant="badge" color={palette.text}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
});

export default Tag;
