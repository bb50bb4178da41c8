import { StyleSheet } from 'react-native';
import { ORDER_STATUS_LABELS, ORDER_STATUSES, spacing } from '../../constants';
import { Chip, ChipRow } from '../common';

// The server stops counting at 1000.
const MAX_SHOWN_COUNT = 999;

const formatLabel = (status, counts) => {
  const label = ORDER_STATUS_LABELS[status];
  const count = counts?.find(item => item.status === status).count;
  if (!count) {
    return label;
  }
  return `${label} · ${count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}`;
};

/** `status` is undefined for All. `counts` is optional. */
const StatusFilter = ({ status, counts, onChange }) => (
  <ChipRow role="radiogroup" aria-label="Order status" style={styles.row}>
    <Chip
      label="All"
      isSelected={status === undefined}
      onPress={() => onChange(undefined)}
    />
    {ORDER_STATUSES.map(option => (
      <Chip
        key={option}
        label={formatLabel(option, counts)}
        isSelected={option === status}
        onPress={() => onChange(option)}
      />
    ))}
  </ChipRow>
);

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});

export default StatusFilter;
