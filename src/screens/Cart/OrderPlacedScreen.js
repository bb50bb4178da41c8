import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TotalsSummary from '../../components/cart/TotalsSummary';
import {
  Button,
  Card,
  Divider,
  Icon,
  Text,
  Thumbnail,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import StatusChip from '../../components/orders/StatusChip';
import { colors, radii, spacing } from '../../constants';
import { navigateToHome, navigateToTab } from '../../navigation/navigateToTab';

const OrderPlacedScreen = ({ navigation, route }) => {
  const { order, isRecovered } = route.params;
  const insets = useSafeAreaInsets();

  // Back from the order then leads to Orders instead of the emptied cart.
  const openOrder = () => {
    navigateToTab(navigation, 'Orders');
    navigation.navigate('OrderDetail', { orderId: order.id });
  };

  const actions = (
    <>
      <Button label="View order" onPress={openOrder} />
      <Button
        variant="outline"
        label="Continue browsing"
        onPress={() => navigateToHome(navigation)}
      />
    </>
  );

  return (
    <Screen
      scroll
      header={<View style={[styles.bar, { height: insets.top }]} />}
      footer={actions}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        <View style={styles.ring}>
          <Icon
            icon={Check}
            size={40}
            color={colors.goldOnBar}
            strokeWidth={1.4}
          />
        </View>
        <Text role="heading" variant="display" color={colors.textOnBar}>
          Order placed
        </Text>
        <Text color={colors.textOnBarSecondary} align="center">
          {isRecovered
            ? 'The connection dropped, but the order you confirmed went through. Do not place it again.'
            : 'We will tell you when it is confirmed.'}
        </Text>
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <View accessible>
            <Text variant="caption">Order number</Text>
            <Text variant="amount" color={colors.text} selectable>
              {order.orderNo}
            </Text>
          </View>
          <StatusChip status={order.status} />
        </View>
        <View style={styles.thumbnails}>
          {order.thumbnailUrls.map((url, index) => (
            <Thumbnail key={index} url={url} size={56} />
          ))}
        </View>
        <Divider />
        <TotalsSummary totals={order} />
      </Card>
      <Text variant="caption" align="center">
        The final invoice comes from your supplier.
      </Text>
    </Screen>
  );
};

const CARD_OVERLAP = 40;

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  content: { paddingTop: 0 },
  hero: {
    flexGrow: 1,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.gutter,
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.bar,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.goldOnBar,
    borderRadius: radii.round,
  },
  card: { gap: spacing.md, marginTop: -CARD_OVERLAP - spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
});

export default OrderPlacedScreen;
