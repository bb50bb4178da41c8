import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { colors, radii, sizes } from '../../constants';
import {
  selectIsWishlisted,
  setWishlisted,
} from '../../features/wishlist/wishlistSlice';
import { Icon, Touchable } from '../common';

/**
 * The heart of `design`, on a white disc of diameter `size`. It alone
 * subscribes to the wishlist, so a press re-renders nothing around it.
 */
const WishlistButton = ({ design, size = 32, onRemove }) => {
  const dispatch = useDispatch();
  const isWishlisted = useSelector(state =>
    selectIsWishlisted(state, design.id),
  );

  const toggleWishlisted = () => {
    dispatch(setWishlisted([design], !isWishlisted));
    if (isWishlisted) {
      onRemove?.(design);
    }
  };

  return (
    <Touchable
      accessibilityLabel={
        isWishlisted
          ? `Remove ${design.designNo} from wishlist`
          : `Save ${design.designNo} to wishlist`
      }
      onPress={toggleWishlisted}
      style={styles.target}
    >
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon
          icon={Heart}
          size={Math.round(size * 0.52)}
          color={isWishlisted ? colors.danger : colors.bar}
          fill={isWishlisted ? colors.danger : 'none'}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});

export default WishlistButton;
