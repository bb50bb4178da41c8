import { MIN_PASSWORD_LENGTH } from '../../features/account/formSchemas';
import { FormTextField } from '../common';

const NewPasswordFields = ({ form }) => (
  <>
    <FormTextField
      {...form.getFieldProps('newPassword', 'confirmation')}
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      secure
    />
    <FormTextField
      {...form.getFieldProps('confirmation')}
      label="Repeat new password"
      autoComplete="new-password"
      secure
    />
  </>
);

export default NewPasswordFields;
