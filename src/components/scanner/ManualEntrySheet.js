import { useState } from 'react';
import { MAX_CODE_LENGTH } from '../../features/scanner/lookupLimits';
import { BottomSheet, Button, TextField } from '../common';

const ManualEntrySheet = ({ isVisible, onSubmit, onClose }) => {
  const [text, setText] = useState('');
  const code = text.trim();

  const submitCode = () => {
    if (code) {
      onClose();
      onSubmit(code);
      setText('');
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Type the number"
      footer={
        <Button label="Find design" disabled={!code} onPress={submitCode} />
      }
    >
      <TextField
        label="Design number"
        hint="It is printed under the code on the tag."
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        maxLength={MAX_CODE_LENGTH}
        hasCounter={false}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
      />
    </BottomSheet>
  );
};

export default ManualEntrySheet;
