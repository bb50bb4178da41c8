import pick from 'lodash/pick';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  FormFooter,
  FormTextField,
  TextField,
  useToast,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { contactSchema, MAX_LENGTHS } from '../../features/account/formSchemas';
import { useApiForm } from '../../hooks/useApiForm';
import { selectUser } from '../../features/session/sessionSlice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUpdateMeMutation } from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';

const ContactDetailsScreen = ({ navigation }) => {
  const user = useSelector(selectUser);
  const [updateMe] = useUpdateMeMutation();
  const showToast = useToast();
  const isBuyer = user.role === 'buyer';
  const [defaultValues] = useState(() =>
    pick(user, Object.keys(contactSchema.fields)),
  );

  const form = useApiForm({
    schema: contactSchema,
    defaultValues,
    onSubmit: async values => {
      await updateMe({ body: pickChanges(values, defaultValues) }).unwrap();
      releaseGuard();
      navigation.goBack();
      showToast({ message: 'Contact details saved' });
    },
  });
  const releaseGuard = useDiscardGuard(form.isDirty);

  return (
    <Screen
      scroll
      title="Contact details"
      footer={<FormFooter form={form} label="Save" />}
    >
      <FormTextField
        {...form.getFieldProps('businessName', 'contactName')}
        label="Business name"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        maxLength={MAX_LENGTHS.name}
        hasCounter={false}
      />
      <FormTextField
        {...form.getFieldProps('contactName', 'phone')}
        label="Contact person"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        maxLength={MAX_LENGTHS.name}
        hasCounter={false}
      />
      <FormTextField
        {...form.getFieldProps('phone', isBuyer && 'deliveryAddress')}
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_LENGTHS.phone}
        hasCounter={false}
      />
      {isBuyer && (
        <>
          <FormTextField
            control={form.control}
            name="deliveryAddress"
            label="Delivery address"
            hint="Changes apply to new orders only."
            autoComplete="street-address"
            maxLength={MAX_LENGTHS.deliveryAddress}
            multiline
          />
          <FormTextField
            {...form.getFieldProps('taxId')}
            label="Tax ID (GSTIN)"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_LENGTHS.taxId}
            hasCounter={false}
          />
        </>
      )}
      <TextField
        label="Account ID (e-mail)"
        value={user.email}
        hint={isBuyer && 'Only your supplier can change this.'}
        editable={false}
      />
    </Screen>
  );
};

export default ContactDetailsScreen;
