import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { applyFieldErrors, getErrorMessage } from '../utils/errors';

/**
 * A form whose `onSubmit(values)` rejects with an API error. An error about a
 * field appears beside that field, and any other becomes `errorMessage`,
 * for which `messagesByCode` overrides the default texts.
 */
export const useApiForm = ({
  schema,
  defaultValues,
  messagesByCode,
  onSubmit,
}) => {
  const { control, formState, getValues, handleSubmit, setError, setFocus } =
    useForm({ resolver: yupResolver(schema), defaultValues });
  const [errorMessage, setErrorMessage] = useState(null);

  const submitValues = async values => {
    setErrorMessage(null);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!applyFieldErrors(error, setError)) {
        setErrorMessage(getErrorMessage(error, messagesByCode));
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
