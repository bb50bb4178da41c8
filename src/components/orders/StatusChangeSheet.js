import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants';
import {
  formatBuyerName,
  STATUS_TEXTS,
} from '../../features/orders/orderSteps';
import {
  MAX_REMARK_LENGTH,
  useStatusChangeForm,
} from '../../features/orders/useStatusChangeForm';
import { selectIsAdmin } from '../../features/session/sessionSlice';
import { formatCount, formatWeight } from '../../utils/format';
import {
  BottomSheet,
  Button,
  FormFooter,
  FormTextField,
  Text,
} from '../common';

const getRemarkLabel = (isAdmin, isRemarkRequired) => {
  if (isRemarkRequired) {
    return 'Reason for the buyer';
  }
  return isAdmin ? 'Remark for the buyer (optional)' : 'Reason (optional)';
};

/** Asks before setting `order` to `status`. A typed remark outlives closing the sheet. */
const StatusChangeSheet = ({ order, status, isVisible, onClose }) => {
  const isAdmin = useSelector(selectIsAdmin);
  const form = useStatusChangeForm({ order, status, isAdmin, onDone: onClose });
  const { label } = STATUS_TEXTS[status];
  const isCancellation = status === 'Cancelled';

  const footer = (
    <>
      <FormFooter
        form={form}
        label={label}
        variant={isCancellation ? 'danger' : 'primary'}
      />
      {isCancellation && (
        <Button label="Keep order" variant="outline" onPress={onClose} />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={`${label}?`}
      footer={footer}
      contentStyle={styles.content}
    >
      <Text>
        <Text variant="bodyStrong">{order.orderNo}</Text>
        {isAdmin && ` · ${formatBuyerName(order.businessName)}`}
        {'\n'}
        <Text variant="small" color={colors.textSecondary}>
          {`${formatCount(order.totalPieces, 'piece')} · ${formatWeight(order.totalNet)} net`}
        </Text>
      </Text>
      <FormTextField
        control={form.control}
        name="remark"
        label={getRemarkLabel(isAdmin, form.isRemarkRequired)}
        hint={`${isAdmin ? 'The buyer' : 'Your supplier'} is told at once. This cannot be undone.`}
        maxLength={MAX_REMARK_LENGTH}
        multiline
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default StatusChangeSheet;
