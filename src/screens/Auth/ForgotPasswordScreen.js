import MailCheck from 'lucide-react-native/icons/mail-check';
import {
  Button,
  EmptyState,
  FormFooter,
  FormTextField,
  Text,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { colors } from '../../constants';
import { forgotPasswordSchema } from '../../features/account/formSchemas';
import { EMAIL_INPUT_PROPS } from '../../features/account/inputProps';
import { useApiForm } from '../../hooks/useApiForm';
import { useRequestPasswordResetMutation } from '../../store/api';

const TITLE = 'Forgot password';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const [requestReset, request] = useRequestPasswordResetMutation();
  const form = useApiForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params.email },
    onSubmit: body => requestReset({ body }).unwrap(),
  });

  if (request.isSuccess) {
    return (
      <Screen scroll title={TITLE}>
        <EmptyState
          icon={MailCheck}
          title="Check your e-mail"
          message={`If ${request.originalArgs.body.email} has an account, a link is on its way. It works for 30\u00a0minutes.`}
          actionLabel="Back to sign in"
          onAction={() => navigation.goBack()}
        >
          <Button
            variant="text"
            label="No e-mail? Try again"
            onPress={() => request.reset()}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      title={TITLE}
      footer={<FormFooter form={form} label="Send reset link" />}
    >
      <Text role="heading" aria-level={2} variant="heading">
        Reset your password
      </Text>
      <Text color={colors.textSecondary}>
        We will e-mail you a link to choose a new one.
      </Text>
      <FormTextField
        {...form.getFieldProps('email')}
        {...EMAIL_INPUT_PROPS}
        hint="No access to this e-mail? Ask your supplier for a temporary password."
      />
    </Screen>
  );
};

export default ForgotPasswordScreen;
