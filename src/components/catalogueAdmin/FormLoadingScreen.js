import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants';
import { QueryState, Skeleton } from '../common';
import Screen from '../layout/Screen';

const renderFieldSkeleton = index => (
  <View key={index} style={styles.field}>
    <Skeleton width="30%" />
    <Skeleton height={sizes.field} radius={radii.field} />
  </View>
);

/** Replaces a form while `query`, which has no data yet, loads or fails. */
const FormLoadingScreen = ({ title, query, fieldCount }) => (
  <Screen scroll title={title}>
    <QueryState
      query={query}
      skeleton={times(fieldCount, renderFieldSkeleton)}
    />
  </Screen>
);

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.gutter },
});

export default FormLoadingScreen;
