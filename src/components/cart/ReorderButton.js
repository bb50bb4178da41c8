import { useNavigation } from '@react-navigation/native';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useDispatch, useSelector } from 'react-redux';
import { reorder } from '../../features/cart/reorder';
import { selectIsReordering } from '../../features/sync/syncStatusSlice';
import { navigateToTab } from '../../navigation/navigateToTab';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import { Button, useToast } from '../common';

/** Adds `order` to the cart at today's rates and opens the cart. */
const ReorderButton = ({ order, ...buttonProps }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isReordering = useSelector(selectIsReordering);

  const addOrder = async () => {
    try {
      const result = await dispatch(reorder(order.id));
      if (!result) {
        return;
      }
      navigateToTab(navigation, 'Cart', { reorder: result });
      if (result.addedPieceCount > 0) {
        showToast({
          message: `${formatCount(result.addedPieceCount, 'piece')} from ${order.orderNo} added at today's rates`,
        });
      }
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };

  return (
    <Button
      icon={Repeat2}
      label="Reorder into cart"
      isLoading={isReordering}
      onPress={addOrder}
      {...buttonProps}
    />
  );
};

export default ReorderButton;
