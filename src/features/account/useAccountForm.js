import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { applyFieldErrors, getErrorMessage } from '../../utils/errors';

const MESSAGES_BY_CODE = {
  invalid_credentials: 'Account not recognised; contact your supplier',
  orders_open:
    'You have an open order. Delete your account once it is delivered or cancelled.',
};

/**
 * A form whose `onSubmit(values)` rejects with an API error. An error about a
 * field appears beside that field, and any other becomes `errorMessage`.
 */
export const useAccountForm = ({ schema, defaultValues, onSubmit }) => {
  const { control, formState, getValues, handleSubmit, setError, setFocus } =
    useForm({ resolver: yupResolver(schema), defaultValues });
  const [errorMessage, setErrorMessage] = useState(null);

  const submitValues = async values => {
    setErrorMessage(null);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!applyFieldErrors(error, setError)) {
        setErrorMessage(getErrorMessage(error, MESSAGES_BY_CODE));
      }
    }
  };
  const submit = () => !formState.isSubmitting && handleSubmit(submitValues)();

  /** Returns the props of a `FormTextField`. Without `nextName` Return submits. */
  const getFieldProps = (name, nextName) => ({
    control,
    name,
    enterKeyHint: nextName ? 'next' : 'go',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: nextName ? () => setFocus(nextName) : submit,
  });

  return {
    control,
    errorMessage,
    getFieldProps,
    getValues,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submit,
  };
};
