import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Card, Skeleton } from '../common';

const CARD_COUNT = 5;

/** Placeholders in the layout of `OrderCard`. */
const OrderSkeletons = () => (
  <View style={styles.stack}>
    {times(CARD_COUNT, index => (
      <Card key={index} style={styles.stack}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="22%" />
        <View style={styles.row}>
          <Skeleton width={46} height={46} />
          <Skeleton width={46} height={46} />
          <Skeleton width="25%" style={styles.figures} />
        </View>
        <Skeleton height={4} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { marginLeft: 'auto' },
});

export default OrderSkeletons;
