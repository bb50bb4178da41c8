import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colors, spacing } from '../../constants';
import { useApiForm } from '../../hooks/useApiForm';
import { temporaryPasswordSchema } from '../../features/buyers/buyerForm';
import { api, sendMutation } from '../../store/api';
import { BottomSheet, FormFooter, Text } from '../common';
import ShareSignInButton from './ShareSignInButton';
import SignInDetails from './SignInDetails';
import TemporaryPasswordField from './TemporaryPasswordField';

// Mounted only while the sheet is open, so the password is dropped when it closes.
const SheetContent = ({ buyer }) => {
  const dispatch = useDispatch();
  const [savedPassword, setSavedPassword] = useState(null);
  const form = useApiForm({
    schema: temporaryPasswordSchema,
    defaultValues: { temporaryPassword: '' },
    onSubmit: async body => {
      await dispatch(
        sendMutation(api.endpoints.updateBuyer, { buyerId: buyer.id, body }),
      );
      setSavedPassword(body.temporaryPassword);
    },
  });

  if (savedPassword) {
    return (
      <View style={styles.content}>
        <SignInDetails buyer={buyer} temporaryPassword={savedPassword} />
        <ShareSignInButton buyer={buyer} temporaryPassword={savedPassword} />
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <Text variant="small" color={colors.textSecondary}>
        {`The current password stops working, and ${buyer.businessName} is signed out on every phone.`}
      </Text>
      <TemporaryPasswordField {...form.getFieldProps('temporaryPassword')} />
      <FormFooter form={form} label="Set password" />
    </View>
  );
};

const TemporaryPasswordSheet = ({ buyer, isVisible, onClose }) => (
  <BottomSheet
    title="New temporary password"
    isVisible={isVisible}
    onClose={onClose}
  >
    <SheetContent buyer={buyer} />
  </BottomSheet>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

export default TemporaryPasswordSheet;
