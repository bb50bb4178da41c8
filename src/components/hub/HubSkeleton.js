import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants';
import { Card, Skeleton } from '../common';

const HubSkeleton = () => (
  <View style={styles.stack}>
    <Skeleton width="55%" height={24} style={styles.heading} />
    {times(2, index => (
      <Card key={index} style={styles.stack}>
        <Skeleton width="45%" height={12} />
        <Skeleton width="35%" />
        <Skeleton width={96} height={sizes.touchTarget} style={styles.button} />
      </Card>
    ))}
    <View style={styles.grid}>
      {times(4, index => (
        <Skeleton key={index} width="48%" height={68} radius={radii.card} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  heading: { marginVertical: spacing.sm },
  button: { alignSelf: 'flex-end' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});

export default HubSkeleton;
