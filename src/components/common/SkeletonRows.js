import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import Card from './Card';
import Skeleton from './Skeleton';

/** Placeholders for `count` cards of a thumbnail and three lines. */
const SkeletonRows = ({ count = 6, thumbnailSize = 56 }) => (
  <View style={styles.list}>
    {times(count, index => (
      <Card key={index} style={styles.row}>
        <Skeleton width={thumbnailSize} height={thumbnailSize} />
        <View style={styles.lines}>
          <Skeleton width="25%" />
          <Skeleton width="75%" />
          <Skeleton width="45%" />
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonRows;
