import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, radii, sizes, spacing } from '../../constants';
import { selectDesignPieceCount } from '../../features/cart/cartSelectors';
import { useCartSheet } from '../../features/cart/useCartSheet';
import { formatCount } from '../../utils/format';
import { Icon, Text, Touchable } from '../common';

/** The "+" of a tile or row. It shows the pieces that the cart holds. */
const AddToCartButton = ({ design, onPress }) => {
  const openCartSheet = useCartSheet();
  const pieceCount = useSelector(state =>
    selectDesignPieceCount(state, design.id),
  );
  const isInCart = pieceCount > 0;
  return (
    <Touchable
      accessibilityLabel={
        isInCart
          ? `Edit ${design.designNo}, ${formatCount(pieceCount, 'piece')} in cart`
          : `Add ${design.designNo} to cart`
      }
      onPress={() => {
        onPress?.();
        openCartSheet(design);
      }}
      style={styles.target}
    >
      <View style={[styles.disc, isInCart && styles.pill]}>
        <Icon
          icon={isInCart ? ShoppingBag : Plus}
          size={isInCart ? 14 : 17}
          color={isInCart ? colors.goldOnBar : colors.white}
        />
        {isInCart && (
          <Text variant="smallStrong" color={colors.white}>
            {pieceCount}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const DISC_SIZE = 32;

const styles = StyleSheet.create({
  target: { padding: (sizes.touchTarget - DISC_SIZE) / 2 },
  disc: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  pill: { paddingHorizontal: 10, backgroundColor: colors.bar },
});

export default AddToCartButton;
