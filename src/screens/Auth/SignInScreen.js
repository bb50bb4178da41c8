import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AuthLayout from '../../components/account/AuthLayout';
import {
  Button,
  FormFooter,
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
import { useApiForm } from '../../hooks/useApiForm';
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

const MESSAGES_BY_CODE = {
  invalid_credentials: 'Account not recognised; contact your supplier',
};

const SignInScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const notice = NOTICES_BY_REASON[useSelector(selectSignOutReason)];
  const openPrivacyPage = useOpenPrivacyPage();
  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    messagesByCode: MESSAGES_BY_CODE,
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
