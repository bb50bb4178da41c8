import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import SupplierCard from '../account/SupplierCard';
import { Card, List, Text } from '../common';
import OrderBuyerCard from './OrderBuyerCard';
import OrderLinesCard from './OrderLinesCard';
import OrderRatesCard from './OrderRatesCard';
import OrderTimeline from './OrderTimeline';

// A usual order is one card, and one of 500 lines is still virtualised.
const LINES_PER_CARD = 20;

const getCardKey = (lines, index) => String(index);

/**
 * The scrolling part of Order detail. A buyer sees the progress first; an admin
 * sees first who ordered what.
 */
const OrderContents = ({ order, isAdmin, isRefreshing, onRefresh }) => {
  const timeline = <OrderTimeline order={order} isAdmin={isAdmin} />;
  const buyerCard = <OrderBuyerCard buyer={order.buyer} canContact={isAdmin} />;

  const header = (
    <View style={[styles.stack, styles.header]}>
      {isAdmin ? buyerCard : timeline}
      {Boolean(order.note) && (
        <Card style={styles.note}>
          <Text variant="overline">
            {isAdmin ? 'Note from the buyer' : 'Your note'}
          </Text>
          <Text selectable>{order.note}</Text>
        </Card>
      )}
    </View>
  );
  const footer = (
    <View style={styles.stack}>
      {isAdmin ? timeline : buyerCard}
      <OrderRatesCard order={order} />
      {!isAdmin && <SupplierCard />}
    </View>
  );

  return (
    <List
      items={chunk(order.lines, LINES_PER_CARD)}
      keyExtractor={getCardKey}
      renderItem={({ item }) => (
        <OrderLinesCard lines={item} currency={order.currency} />
      )}
      header={header}
      footer={footer}
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { marginBottom: spacing.md },
  note: { gap: spacing.xs },
});

export default OrderContents;
