import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/account/AuthLayout';
import NewPasswordFields from '../../components/account/NewPasswordFields';
import { Button, FormFooter, Text } from '../../components/common';
import { colors } from '../../constants';
import { changePassword } from '../../features/account/accountThunks';
import { firstPasswordSchema } from '../../features/account/formSchemas';
import { useApiForm } from '../../hooks/useApiForm';
import { signOut } from '../../features/session/sessionThunks';

/** The only screen of an account whose password is temporary. */
const FirstPasswordScreen = () => {
  const dispatch = useDispatch();
  const form = useApiForm({
    schema: firstPasswordSchema,
    defaultValues: { newPassword: '', confirmation: '' },
    onSubmit: values => dispatch(changePassword(values)),
  });

  return (
    <AuthLayout title="Choose your password">
      <Text variant="small" color={colors.textSecondary}>
        Replace the temporary one from your supplier.
      </Text>
      <NewPasswordFields form={form} />
      <FormFooter form={form} label="Save and continue" />
      <Button
        variant="text"
        size="small"
        label="Sign out"
        onPress={() => dispatch(signOut())}
      />
    </AuthLayout>
  );
};

export default FirstPasswordScreen;
