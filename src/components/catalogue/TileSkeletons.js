import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card, Skeleton } from '../common';

/** Placeholders for `rowCount` rows of two tiles, with images of `aspectRatio`. */
const TileSkeletons = ({ rowCount = 3, aspectRatio = 1 }) => (
  <View style={styles.grid}>
    {times(rowCount, rowIndex => (
      <View key={rowIndex} style={styles.row}>
        {times(2, columnIndex => (
          <Card key={columnIndex} padding="none" style={styles.tile}>
            <View style={[styles.image, { aspectRatio }]} />
            <View style={styles.lines}>
              <Skeleton width="30%" />
              <Skeleton width="85%" />
              <Skeleton width="55%" />
            </View>
          </Card>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
  image: { width: '100%', backgroundColor: colors.skeleton },
  lines: { gap: spacing.sm, padding: spacing.md },
});

export default TileSkeletons;
