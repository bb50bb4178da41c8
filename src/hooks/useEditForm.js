import { useNavigation } from '@react-navigation/native';
import { useToast } from '../components/common';
import { useApiForm } from './useApiForm';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * The `useApiForm` of a screen that asks before discarding edits and closes
 * once saved. `onSave(values)` resolves to the message of the toast, or to null
 * if it saved nothing.
 */
export const useEditForm = ({ onSave, ...formOptions }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useApiForm({
    ...formOptions,
    onSubmit: async values => {
      const message = await onSave(values);
      if (message !== null) {
        releaseGuard();
        navigation.goBack();
        showToast({ message });
      }
    },
  });
  const releaseGuard = useDiscardGuard(form.isDirty);
  return form;
};
