import { useNavigation } from '@react-navigation/native';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { reorder } from '../../features/cart/reorder';
import { navigateToTab } from '../../navigation/navigateToTab';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import { Button, useToast } from '../common';

/** Adds `order` to the cart at today's rates and opens the cart. */
const ReorderButton = ({ order, ...buttonProps }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isLoading, setIsLoading] = useState(false);

  const addOrder = async () => {
    setIsLoading(true);
    try {
      const result = await dispatch(reorder(order.id));
      navigateToTab(navigation, 'Cart', { reorder: result });
      if (result.addedPieceCount > 0) {
        showToast({
          message: `${formatCount(result.addedPieceCount, 'piece')} from ${order.orderNo} added at today's rates`,
        });
      }
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
    setIsLoading(false);
  };

  return (
    <Button
      icon={Repeat2}
      label="Reorder into cart"
      isLoading={isLoading}
      onPress={addOrder}
      {...buttonProps}
    />
  );
};

export default ReorderButton;
