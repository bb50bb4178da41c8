import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { formatBoundedCount } from '../../features/hub/describeOverview';
import { Text, Touchable } from '../common';

const ORDER_COUNT_LIMIT = 1000;
const TILES = [
  { status: 'Placed', label: 'To confirm' },
  { status: 'Confirmed', label: 'To start' },
  { status: 'InProduction', label: 'To dispatch' },
];

/** The open orders by their next step, for the app bar. `orderCounts` is undefined while it loads. */
const OrderCountTiles = ({ orderCounts }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {TILES.map(({ status, label }) => {
        const count = orderCounts?.find(item => item.status === status).count;
        const countText = orderCounts
          ? formatBoundedCount(count, ORDER_COUNT_LIMIT)
          : '–';
        const isUrgent = status === 'Placed' && count > 0;
        return (
          <Touchable
            key={status}
            onPress={() => navigation.navigate('AdminOrders', { status })}
            style={styles.tile}
          >
            <Text
              variant="amount"
              color={isUrgent ? colors.goldOnRaised : colors.textOnBar}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {countText}
            </Text>
            <Text variant="caption" color={colors.textOnBar}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.barRaised,
  },
});

export default OrderCountTiles;
