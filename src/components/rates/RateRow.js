import { isToday } from 'date-fns/isToday';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatMetalName, formatRelativeTime } from '../../utils/format';
import { Icon, Text, Touchable } from '../common';

/** The `rate` of `purity`, if it has one, and its age. A press edits it. */
const RateRow = ({ purity, rate, disabled, onPress }) => {
  const formatAmount = useAmountFormatter();
  const amount = rate ? formatAmount(rate.ratePerGram) : 'Set rate';
  const age = rate ? formatRelativeTime(rate.updatedAt) : 'No rate yet';
  const isCurrent = rate && isToday(new Date(rate.updatedAt));

  return (
    <Touchable
      accessibilityLabel={`${formatMetalName(purity)}, ${amount}, ${age}`}
      accessibilityHint="Edits the rate"
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.metal}>
        <Text variant="bodyStrong">{formatMetalName(purity)}</Text>
        <Text
          variant="caption"
          color={isCurrent ? colors.textSecondary : colors.warningText}
        >
          {age}
        </Text>
      </View>
      <Text
        variant={rate ? 'title' : 'bodyStrong'}
        color={rate ? colors.bar : colors.action}
      >
        {amount}
      </Text>
      <Icon icon={Pencil} size={17} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  metal: { flex: 1 },
});

export default RateRow;
