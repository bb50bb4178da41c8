import { useEffect, useRef, useState } from 'react';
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

const OPTIONS = [undefined, ...ORDER_STATUSES];
// Leaves part of the previous chip in view, to show that the row scrolls.
const SELECTED_CHIP_INSET = 64;

/** `status` is undefined for All. `counts` is optional. */
const StatusFilter = ({ status, counts, onChange }) => {
  const scrollViewRef = useRef(null);
  const [offsetByIndex, setOffsetByIndex] = useState({});
  const selectedOffset = offsetByIndex[OPTIONS.indexOf(status)] ?? 0;

  // Another screen can select a chip that is out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0),
    });
  }, [selectedOffset]);

  const storeOffset = (index, { x }) =>
    setOffsetByIndex(offsets => ({ ...offsets, [index]: x }));

  return (
    <ChipRow
      role="radiogroup"
      aria-label="Order status"
      scrollViewRef={scrollViewRef}
      style={styles.row}
    >
      {OPTIONS.map((option, index) => (
        <Chip
          key={index}
          label={option ? formatLabel(option, counts) : 'All'}
          isSelected={option === status}
          onPress={() => onChange(option)}
          onLayout={event => storeOffset(index, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});

export default StatusFilter;
