import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants';
import {
  selectDesignLines,
  selectRates,
} from '../../features/cart/cartSelectors';
import { useCartSheet } from '../../features/cart/useCartSheet';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { priceDesign } from '../../features/pricing/pricing';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { navigateToTab } from '../../navigation/navigateToTab';
import { formatSizeQuantities } from '../../utils/format';
import { Button, Text } from '../common';

/** Design detail's footer: what the cart holds, the estimate and "Add to cart". */
const DesignActionBar = ({ design }) => {
  const navigation = useNavigation();
  const openCartSheet = useCartSheet();
  const formatAmount = useAmountFormatter();
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const lines = useSelector(state => selectDesignLines(state, design.id));
  const { lineAmount } = priceDesign(design, 1, useSelector(selectRates));
  const isInCart = lines.length > 0;

  return (
    <View>
      {isInCart && (
        <View style={styles.cartRow}>
          <Text
            variant="captionMedium"
            color={colors.action}
            numberOfLines={2}
            style={styles.cartText}
          >
            {`In your cart: ${formatSizeQuantities(lines)}`}
          </Text>
          <Button
            variant="text"
            size="small"
            label="View cart"
            onPress={() => navigateToTab(navigation, 'Cart')}
          />
        </View>
      )}
      <View style={styles.row}>
        {!isShowroomMode && (
          <View accessible style={styles.estimate}>
            <Text variant="caption">Estimate per piece</Text>
            <Text variant={lineAmount === null ? 'bodyStrong' : 'amount'}>
              {formatAmount(lineAmount)}
            </Text>
          </View>
        )}
        <Button
          icon={ShoppingBag}
          label={isInCart ? 'Edit in cart' : 'Add to cart'}
          onPress={() => openCartSheet(design)}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cartRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
  },
  cartText: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  estimate: { flexGrow: 1 },
  button: { flexGrow: 2 },
});

export default DesignActionBar;
