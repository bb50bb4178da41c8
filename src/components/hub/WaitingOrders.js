import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Card, IconBadge, ListRow, SectionHeader } from '../common';
import WaitingOrderCard from '../orders/WaitingOrderCard';

const WaitingOrders = ({ orders }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Waiting for action"
        actionLabel="See all"
        actionAccessibilityLabel="See all orders"
        onAction={() =>
          navigation.navigate('AdminOrders', { status: undefined })
        }
      />
      {orders.map(order => (
        <WaitingOrderCard key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <Card padding="horizontal">
          <ListRow
            left={<IconBadge icon={CircleCheck} tone="success" />}
            title="You are up to date"
            subtitle="New orders appear here at once."
          />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});

export default WaitingOrders;
