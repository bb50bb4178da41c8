import { useDispatch } from 'react-redux';
import { object, string } from 'yup';
import { useConfirm, useToast } from '../../components/common';
import { useApiForm } from '../../hooks/useApiForm';
import { describeStatus, formatBuyerName, STATUS_TEXTS } from './orderSteps';
import { changeOrderStatus } from './orderThunks';

export const MAX_REMARK_LENGTH = 200;

const remarkRule = string().trim().max(MAX_REMARK_LENGTH);
const optionalRemarkSchema = object({ remark: remarkRule });
const requiredRemarkSchema = object({
  remark: remarkRule.required('Tell the buyer why the order is cancelled'),
});

const describeConflict = (order, requestedStatus, isAdmin) => {
  const title = describeStatus(order);
  // The same change came from another phone, or from an attempt whose response was lost.
  if (order.status === requestedStatus) {
    return { title, message: 'This was already done, so nothing has changed.' };
  }
  if (!isAdmin) {
    return {
      title,
      message:
        'Your supplier accepted it just before you cancelled. To cancel it now, please contact them.',
    };
  }
  const author = formatBuyerName(order.statusHistory.at(-1).by);
  return {
    title,
    message: `${author} made that change just before you, so “${STATUS_TEXTS[requestedStatus].label}” was not applied.`,
  };
};

/** The form that sets `order` to `status`. It calls `onDone` once the server has decided. */
export const useStatusChangeForm = ({ order, status, isAdmin, onDone }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const isRemarkRequired = isAdmin && status === 'Cancelled';

  const reportOutcome = outcome =>
    outcome.isApplied
      ? showToast({ message: describeStatus(outcome.order) })
      : confirm({
          ...describeConflict(outcome.order, status, isAdmin),
          confirmLabel: 'OK',
          cancelLabel: null,
        });

  const form = useApiForm({
    schema: isRemarkRequired ? requiredRemarkSchema : optionalRemarkSchema,
    defaultValues: { remark: '' },
    onSubmit: async ({ remark }) => {
      const outcome = await dispatch(
        changeOrderStatus(order.id, { status, remark }),
      );
      onDone();
      reportOutcome(outcome);
    },
  });
  return { ...form, isRemarkRequired };
};
