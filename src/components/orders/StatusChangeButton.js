import { useState } from 'react';
import { STATUS_TEXTS } from '../../features/orders/orderSteps';
import { Button } from '../common';
import StatusChangeSheet from './StatusChangeSheet';

/**
 * Opens the sheet that sets `order` to `status`. The sheet keeps the status
 * that it was opened for, so a live update never turns it into the next step.
 */
const StatusChangeButton = ({ order, status, ...buttonProps }) => {
  const [requestedStatus, setRequestedStatus] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openSheet = () => {
    setRequestedStatus(status);
    setIsSheetVisible(true);
  };

  return (
    <>
      <Button
        label={STATUS_TEXTS[status].label}
        onPress={openSheet}
        {...buttonProps}
      />
      {requestedStatus && (
        <StatusChangeSheet
          key={requestedStatus}
          order={order}
          status={requestedStatus}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
};

export default StatusChangeButton;
