import { useDispatch } from 'react-redux';
import NewPasswordFields from '../../components/account/NewPasswordFields';
import {
  FormFooter,
  FormTextField,
  InlineMessage,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { changePassword } from '../../features/account/accountThunks';
import { passwordChangeSchema } from '../../features/account/formSchemas';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../../features/account/inputProps';
import { useEditForm } from '../../hooks/useEditForm';

const PasswordScreen = () => {
  const dispatch = useDispatch();
  const form = useEditForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
    onSave: async values => {
      await dispatch(changePassword(values));
      return 'Password changed';
    },
  });

  return (
    <Screen
      scroll
      title="Password"
      footer={<FormFooter form={form} label="Change password" />}
    >
      <FormTextField
        {...form.getFieldProps('currentPassword', 'newPassword')}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        label="Current password"
      />
      <NewPasswordFields form={form} />
      <InlineMessage
        tone="info"
        message="Changing your password signs out your other devices."
      />
    </Screen>
  );
};

export default PasswordScreen;
