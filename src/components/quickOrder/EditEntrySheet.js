import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { BottomSheet, Button, TextField } from '../common';

/** Edits the `text` of one line. `onSave('')` removes the line. */
const EditEntrySheet = ({ isVisible, text, onChangeText, onSave, onClose }) => (
  <BottomSheet
    isVisible={isVisible}
    onClose={onClose}
    title="Edit line"
    footer={
      <View style={styles.buttons}>
        <Button
          variant="outline"
          color={colors.danger}
          label="Remove"
          onPress={() => onSave('')}
          style={[styles.button, styles.remove]}
        />
        <Button
          label="Save"
          onPress={() => onSave(text.trim())}
          style={styles.button}
        />
      </View>
    }
  >
    <TextField
      label="Design number, size and quantity"
      hint="For example: R-101 size 14 x 6"
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={() => onSave(text.trim())}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  </BottomSheet>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
  remove: { borderColor: colors.danger },
});

export default EditEntrySheet;
