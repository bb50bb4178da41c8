import { StyleSheet, View } from 'react-native';
import { PURITIES, spacing } from '../../constants';
import { RowGroup, Skeleton } from '../common';

const RateListSkeleton = () => (
  <RowGroup title="Metal rates per gram">
    {PURITIES.map(purity => (
      <View key={purity} style={styles.row}>
        <View style={styles.metal}>
          <Skeleton width="40%" />
          <Skeleton width="30%" />
        </View>
        <Skeleton width={104} height={16} />
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: 61 },
  metal: { flex: 1, gap: spacing.sm },
});

export default RateListSkeleton;
