import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Divider, LoadingState, Skeleton } from '../common';

/** The placeholder of the quotation's first page while the PDF is created. */
const PageSkeleton = () => (
  <LoadingState style={styles.page}>
    <Skeleton width="50%" height={18} />
    <Skeleton width="70%" />
    <Divider gap={spacing.sm} />
    {times(4, index => (
      <View key={index} style={styles.row}>
        <Skeleton width={28} height={28} radius={spacing.xs} />
        <Skeleton width="45%" />
        <Skeleton width="20%" style={styles.amount} />
      </View>
    ))}
  </LoadingState>
);

const styles = StyleSheet.create({
  page: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amount: { marginLeft: 'auto' },
});

export default PageSkeleton;
