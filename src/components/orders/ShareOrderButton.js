import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { shareOrderCsv } from '../../features/orders/orderThunks';
import { getErrorMessage } from '../../utils/errors';
import { IconButton, useToast } from '../common';

const ShareOrderButton = ({ order }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  const shareOrder = async () => {
    setIsSharing(true);
    try {
      await dispatch(shareOrderCsv(order));
    } catch (error) {
      showToast({
        message: getErrorMessage(error),
        actionLabel: 'Retry',
        onAction: shareOrder,
      });
    }
    setIsSharing(false);
  };

  return (
    <IconButton
      icon={Share2}
      variant="bar"
      accessibilityLabel="Share CSV for the workshop"
      disabled={isSharing}
      onPress={shareOrder}
    />
  );
};

export default ShareOrderButton;
