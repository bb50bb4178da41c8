import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AuthLayout from '../../components/account/AuthLayout';
import FormFooter from '../../components/account/FormFooter';
import {
  Button,
  FormTextField,
  InlineMessage,
  Text,
} from '../../components/common';
import { spacing } from '../../constants';
import { signInSchema } from '../../features/account/formSchemas';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
} from '../../features/account/inputProps';
import { useAccountForm } from '../../features/account/useAccountForm';
import { useOpenPrivacyPage } from '../../features/account/useOpenPrivacyPage';
import {
  selectSignOutReason,
  signOutReasonCleared,
} from '../../features/session/sessionSlice';
import { signIn } from '../../features/session/sessionThunks';

const NOTICES_BY_REASON = {
  disabled: { tone: 'error', message: 'Account disabled' },
  expired: { tone: 'info', message: 'You were signed out. Sign in again.' },
  deleted: { tone: 'success', message: 'Your account has been deleted.' },
};

const SignInScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const notice = NOTICES_BY_REASON[useSelector(selectSignOutReason)];
  const openPrivacyPage = useOpenPrivacyPage();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: credentials => {
      dispatch(signOutReasonCleared());
      return dispatch(signIn(credentials));
    },
  });

  return (
    <AuthLayout title="Sign in">
      {notice && <InlineMessage {...notice} />}
      <FormTextField
        {...form.getFieldProps('email', 'password')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        {...form.getFieldProps('password')}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        label="Password"
        labelAction={{
          label: 'Forgot password',
          onPress: () =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            }),
        }}
      />
      <FormFooter form={form} label="Sign in" style={styles.submit} />
      <View style={styles.note}>
        <Text variant="caption">Your supplier issues your account.</Text>
        <Button
          role="link"
          variant="text"
          size="small"
          label="Privacy"
          onPress={openPrivacyPage}
        />
      </View>
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});

export default SignInScreen;
