import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors } from '../../constants';
import { Text } from '../common';

/** What someone wrote with a status change; nothing when `text` is empty. */
const Remark = ({ text, tone = 'info' }) =>
  text ? (
    <View style={[styles.box, { backgroundColor: toneColors[tone].fill }]}>
      <Text variant="captionMedium" color={toneColors[tone].text}>
        {text}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  box: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
  },
});

export default Remark;
