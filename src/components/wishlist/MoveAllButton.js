import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  LINE_ERROR_MESSAGES,
  getLineName,
} from '../../features/cart/cartRules';
import {
  createCartItems,
  moveToCart,
  needsSizeChoice,
} from '../../features/wishlist/moveToCart';
import { formatCount } from '../../utils/format';
import { Button, useConfirm, useToast } from '../common';
import SizeChoiceSheet from './SizeChoiceSheet';

const describeSkippedItem = item =>
  `${getLineName(item)}: ${LINE_ERROR_MESSAGES[item.errorCode]}`;

/** "Move all to cart" for the wishlist's `designs`; it first asks for the sizes it needs. */
const MoveAllButton = ({ designs }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A new key gives the next sheet empty choices.
  const [sheetKey, setSheetKey] = useState(0);

  const moveItems = items => {
    setIsSheetVisible(false);
    const { movedDesigns, skippedItems } = dispatch(moveToCart(items));
    if (movedDesigns.length > 0) {
      showToast({
        message: `${formatCount(movedDesigns.length, 'design')} moved to cart`,
        actionLabel: 'View cart',
        targetRouteName: 'Cart',
        onAction: () => navigation.navigate('Cart'),
      });
    }
    if (skippedItems.length > 0) {
      confirm({
        title: 'These stay in your wishlist',
        message: skippedItems.map(describeSkippedItem).join('\n'),
        cancelLabel: null,
      });
    }
  };

  const startMove = () => {
    if (designs.some(needsSizeChoice)) {
      setSheetKey(sheetKey + 1);
      setIsSheetVisible(true);
    } else {
      moveItems(createCartItems(designs, {}));
    }
  };

  return (
    <>
      <Button
        icon={ShoppingBag}
        label="Move all to cart"
        disabled={!designs.some(design => design.active)}
        onPress={startMove}
      />
      <SizeChoiceSheet
        key={sheetKey}
        isVisible={isSheetVisible}
        designs={designs}
        onConfirm={moveItems}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default MoveAllButton;
