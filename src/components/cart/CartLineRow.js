import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { colors, sizes, spacing } from '../../constants';
import {
  LINE_ERROR_MESSAGES,
  getLineName,
} from '../../features/cart/cartRules';
import { selectCartLinesByKey } from '../../features/cart/cartSelectors';
import { setCartLines } from '../../features/cart/cartThunks';
import { useRemoveLines } from '../../features/cart/useRemoveLines';
import { calculateLineWeight } from '../../features/pricing/pricing';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatCount, formatSize, formatWeight } from '../../utils/format';
import { Button, Icon, Text } from '../common';
import QuantityStepper from './QuantityStepper';

const SWIPE_THRESHOLD = 72;

const renderRemoveAction = () => (
  <View aria-hidden style={styles.removeAction}>
    <Icon icon={Trash2} color={colors.white} />
  </View>
);

const UnavailableLine = ({ line, name, onRemove }) => (
  <View style={styles.row}>
    <View style={styles.fill}>
      <Text variant="bodyMedium" color={colors.textSecondary}>
        {`${formatSize(line.size)} · ${formatCount(line.qty, 'piece')}`}
      </Text>
      <Text variant="captionMedium" color={colors.danger}>
        {LINE_ERROR_MESSAGES[line.errorCode]}
      </Text>
    </View>
    <Button
      variant="text"
      size="small"
      color={colors.danger}
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      onPress={onRemove}
    />
  </View>
);

const EditableLine = ({ line, name, onRemove }) => {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormatter();
  return (
    <View style={styles.row}>
      <Text variant="smallMedium" style={styles.size}>
        {formatSize(line.size)}
      </Text>
      <QuantityStepper
        label={name}
        qty={line.qty}
        onChange={qty => dispatch(setCartLines([{ ...line, qty }]))}
        onRemove={onRemove}
      />
      <View accessible style={styles.figures}>
        <Text variant="smallStrong" color={line.errorCode && colors.danger}>
          {formatAmount(line.lineAmount)}
        </Text>
        <Text variant="caption">
          {formatWeight(calculateLineWeight(line.qty, line.netWeight))}
        </Text>
      </View>
    </View>
  );
};

/** One size of a design. It reads its own line, so an edit re-renders no other. */
const CartLineRow = ({ lineKey }) => {
  const line = useSelector(state => selectCartLinesByKey(state).get(lineKey));
  const removeLines = useRemoveLines();
  if (!line) {
    return null;
  }
  const name = getLineName(line);
  const removeLine = () => removeLines([line], name);
  const isUnavailable = line.errorCode && line.errorCode !== 'rate_missing';
  const Line = isUnavailable ? UnavailableLine : EditableLine;

  return (
    <Swipeable
      renderRightActions={renderRemoveAction}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpen={removeLine}
    >
      <Line line={line} name={name} onRemove={removeLine} />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: sizes.cardPadding,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  size: { width: '22%' },
  figures: { flexGrow: 1, alignItems: 'flex-end' },
  removeAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.danger,
  },
});

export default memo(CartLineRow);
