import groupBy from 'lodash/groupBy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Icon, Text } from '../common';

/** Returns each remark of one design's lines, with its sizes unless all share it. */
export const describeRemarks = lines =>
  Object.values(groupBy(lines, 'remark'))
    .filter(([{ remark }]) => remark)
    .map(group =>
      group.length === lines.length
        ? group[0].remark
        : `Size ${group.map(line => line.size).join(', ')}: ${group[0].remark}`,
    );

const LineRemarks = ({ remarks, style }) =>
  remarks.map(remark => (
    <View key={remark} style={[styles.remark, style]}>
      <Icon
        icon={MessageSquare}
        size={14}
        color={colors.textSecondary}
        style={styles.icon}
      />
      <Text variant="caption" style={styles.text}>
        {remark}
      </Text>
    </View>
  ));

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});

export default LineRemarks;
