import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  outcomeCleared,
  selectSubmissionOutcome,
} from '../../features/checkout/checkoutSlice';
import { checkSubmission } from '../../features/checkout/checkoutThunks';
import { getErrorMessage } from '../../utils/errors';
import { InlineMessage, useToast } from '../common';

/** Says what is known about an order that was sent without an answer. */
const SubmissionNotice = ({ style }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const outcome = useSelector(selectSubmissionOutcome);
  const [isChecking, setIsChecking] = useState(false);

  const check = async () => {
    setIsChecking(true);
    await dispatch(checkSubmission()).catch(error =>
      showToast({ message: getErrorMessage(error) }),
    );
    setIsChecking(false);
  };

  if (outcome === 'unknown') {
    return (
      <InlineMessage
        tone="warning"
        message="We do not know yet whether your order went through. It will not be sent twice."
        actionLabel={isChecking ? 'Checking…' : 'Check now'}
        onAction={check}
        style={style}
      />
    );
  }
  return (
    outcome === 'notPlaced' && (
      <InlineMessage
        tone="warning"
        message="Your order was not placed. Your cart is as you left it, so you can confirm it again."
        actionLabel="OK"
        onAction={() => dispatch(outcomeCleared())}
        style={style}
      />
    )
  );
};

export default SubmissionNotice;
