import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Button, CardRow, Chip, ChipRow } from '../common';
import EntrySummary, { ENTRY_IMAGE_SIZE } from './EntrySummary';

/** One row of the virtualised card of lines, with the answers that it offers. */
const EntryRow = ({ row, isFirst, isLast, onEdit, onReplace, onSearch }) => {
  const choices = row.question?.choices ?? [];
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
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
    </CardRow>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  choices: { marginLeft: ENTRY_IMAGE_SIZE + spacing.md },
});

export default EntryRow;
