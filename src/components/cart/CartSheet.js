import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants';
import {
  LINE_ERROR_MESSAGES,
  MAX_REMARK_LENGTH,
  getLineName,
} from '../../features/cart/cartRules';
import { useCartDraft } from '../../features/cart/useCartDraft';
import { useRemoveLines } from '../../features/cart/useRemoveLines';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { calculateLineWeight } from '../../features/pricing/pricing';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { DISCARD_DIALOG } from '../../hooks/useDiscardGuard';
import { navigateToTab } from '../../navigation/navigateToTab';
import { formatCount, formatSize, formatWeight } from '../../utils/format';
import DesignSummary from '../catalogue/DesignSummary';
import {
  BottomSheet,
  Button,
  Divider,
  InlineMessage,
  Text,
  TextField,
  useConfirm,
  useToast,
} from '../common';
import QuantityStepper from './QuantityStepper';
import WeightStats from './WeightStats';

const SizeRow = ({ line, onChange }) => (
  <View style={styles.sizeRow}>
    <Text variant="bodyMedium" style={styles.size}>
      {formatSize(line.size)}
    </Text>
    <Text
      variant="caption"
      color={line.errorCode && colors.danger}
      style={styles.weight}
    >
      {LINE_ERROR_MESSAGES[line.errorCode] ??
        (line.qty > 0 &&
          formatWeight(calculateLineWeight(line.qty, line.netWeight)))}
    </Text>
    <QuantityStepper
      label={getLineName(line)}
      qty={line.qty}
      disabled={Boolean(line.errorCode)}
      onChange={onChange}
    />
  </View>
);

/** The size matrix of one design: adds it to the cart or changes its lines. */
const CartSheet = ({ design, isVisible, onClose }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatAmount = useAmountFormatter();
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const removeLines = useRemoveLines();
  const draft = useCartDraft(design);
  const { totalPieces, totalAmount } = draft.totals;
  const pieces = formatCount(totalPieces, 'piece');

  const save = () => {
    draft.save();
    onClose();
    const isCartOpen = navigation.getCurrentRoute().name === 'Cart';
    showToast({
      message: `${design.designNo}: ${pieces} in your cart`,
      ...(!isCartOpen && {
        actionLabel: 'View cart',
        targetRouteName: 'Cart',
        onAction: () => navigateToTab(navigation, 'Cart'),
      }),
    });
  };

  const remove = () => {
    onClose();
    removeLines(draft.cartLines, design.designNo);
  };

  const close = async () => {
    const shouldClose =
      !draft.isDirty ||
      (await confirm({
        ...DISCARD_DIALOG,
        message: `Your changes to ${design.designNo} are not in the cart yet.`,
      }));
    if (shouldClose) {
      onClose();
    }
  };

  const renderSubmitButton = () => {
    if (totalPieces === 0) {
      return draft.isInCart ? (
        <Button variant="danger" label="Remove from cart" onPress={remove} />
      ) : (
        <Button label="Choose a quantity" disabled />
      );
    }
    return (
      <Button
        label={draft.isInCart ? `Update to ${pieces}` : `Add ${pieces}`}
        trailingLabel={
          !isShowroomMode &&
          `${totalAmount === null ? '' : '≈ '}${formatAmount(totalAmount)}`
        }
        disabled={draft.isCartFull}
        onPress={save}
      />
    );
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={close}
      title={`Add ${design.designNo} to cart`}
      header={<DesignSummary design={design} />}
      contentStyle={styles.content}
      footer={
        <>
          {draft.isCartFull && (
            <InlineMessage message={`${LINE_ERROR_MESSAGES.cart_full}.`} />
          )}
          <WeightStats totals={draft.totals} />
          {renderSubmitButton()}
        </>
      }
    >
      <Divider gap={2} />
      {draft.lines.map(line => (
        <SizeRow
          key={line.size}
          line={line}
          onChange={qty => draft.changeQty(line.size, qty)}
        />
      ))}
      <TextField
        label="Remark"
        placeholder="Finish, colour or stamping (optional)"
        hint={
          draft.hasMixedRemarks
            ? 'The sizes have different remarks. Editing this one sets it for all.'
            : undefined
        }
        value={draft.remark}
        onChangeText={draft.changeRemark}
        maxLength={MAX_REMARK_LENGTH}
        returnKeyType="done"
      />
      {draft.isInCart && totalPieces > 0 && (
        <Button
          variant="text"
          size="small"
          color={colors.danger}
          label="Remove from cart"
          onPress={remove}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: 10 },
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  size: { minWidth: 76, maxWidth: '35%' },
  weight: { flex: 1 },
});

export default CartSheet;
