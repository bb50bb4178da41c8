import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { Button, Chip, ChipRow, Divider } from '../common';
import EntrySummary, { ENTRY_IMAGE_SIZE } from './EntrySummary';

/** One row of the virtualised card of lines, with the answers that it offers. */
const EntryRow = ({ row, isFirst, isLast, onEdit, onReplace, onSearch }) => {
  const choices = row.question?.choices ?? [];
  return (
    <View
      testID="quick-order-row"
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <View style={styles.content}>
        <View style={styles.heading}>
          <EntrySummary row={row} onPress={onEdit} />
          {row.status === 'notFound' && (
            <Button
              variant="text"
              size="small"
              label="Search"
              accessibilityLabel={`Search for ${row.code}`}
              onPress={() => onSearch(row.code)}
            />
          )}
        </View>
        {choices.length > 0 && (
          <ChipRow isWrapped style={styles.choices}>
            {choices.map(({ label, text }) => (
              <Chip key={label} label={label} onPress={() => onReplace(text)} />
            ))}
          </ChipRow>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: sizes.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  choices: { marginLeft: ENTRY_IMAGE_SIZE + spacing.md },
});

export default EntryRow;
