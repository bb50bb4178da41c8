import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { api, sendMutation } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';
import { FormTextField, useToast } from '../common';

/** Shows the password as it is typed, because the admin has to pass it on. */
const TemporaryPasswordField = ({ control, name, ...fieldProps }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { field } = useController({ control, name });

  const generatePassword = async () => {
    try {
      const { temporaryPassword } = await dispatch(
        sendMutation(api.endpoints.generateTemporaryPassword),
      );
      field.onChange(temporaryPassword);
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };

  return (
    <FormTextField
      control={control}
      name={name}
      label="Temporary password"
      hint="The buyer replaces it when they first sign in."
      labelAction={{ label: 'Generate', onPress: generatePassword }}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default TemporaryPasswordField;
