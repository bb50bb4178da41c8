import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { useDispatch } from 'react-redux';
import {
  FormFooter,
  FormTextField,
  IconBadge,
  InlineMessage,
  ListRow,
  RowGroup,
  useConfirm,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { deleteAccount } from '../../features/account/accountThunks';
import { deletionSchema } from '../../features/account/formSchemas';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../../features/account/inputProps';
import { useApiForm } from '../../hooks/useApiForm';
import { useDataSummary } from '../../features/account/useDataSummary';
import { navigateToTab } from '../../navigation/navigateToTab';
import { formatCount } from '../../utils/format';

const DELETION_DIALOG = {
  title: 'Delete your account?',
  message:
    'This cannot be undone. To order again, you will need a new account from your supplier.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

const MESSAGES_BY_CODE = {
  orders_open:
    'You have an open order. Delete your account once it is delivered or cancelled.',
};

const DeleteAccountScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const openOrderCount = useDataSummary().data?.openOrderCount;
  const isBlocked = openOrderCount > 0;
  const form = useApiForm({
    schema: deletionSchema,
    defaultValues: { password: '' },
    messagesByCode: MESSAGES_BY_CODE,
    onSubmit: async ({ password }) => {
      if (await confirm(DELETION_DIALOG)) {
        await dispatch(deleteAccount(password));
      }
    },
  });

  return (
    <Screen
      scroll
      title="Delete my account"
      footer={
        !isBlocked && (
          <FormFooter form={form} variant="danger" label="Delete account" />
        )
      }
    >
      {isBlocked && (
        <InlineMessage
          tone="warning"
          message={`You have ${formatCount(openOrderCount, 'open order')}. You can delete your account once every order is delivered or cancelled.`}
          actionLabel="See orders"
          onAction={() => navigateToTab(navigation, 'Orders')}
        />
      )}
      <RowGroup title="What happens">
        <ListRow
          left={<IconBadge icon={Trash} tone="error" />}
          title="Erased"
          subtitle="Your contact details, wishlist, cart, remarks, notes and notifications, from past orders too. All your devices are signed out."
        />
        <ListRow
          icon={Archive}
          title="Kept by your supplier"
          subtitle="The figures of your past orders, with your business name and tax ID, for their accounts."
        />
      </RowGroup>
      {!isBlocked && (
        <FormTextField
          {...form.getFieldProps('password')}
          {...CURRENT_PASSWORD_INPUT_PROPS}
          label="Your password"
          hint="To confirm that it is you"
        />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
