import pick from 'lodash/pick';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { FormFooter, FormTextField, TextField } from '../../components/common';
import Screen from '../../components/layout/Screen';
import { contactSchema, MAX_LENGTHS } from '../../features/account/formSchemas';
import { BUSINESS_NAME_INPUT_PROPS } from '../../features/account/inputProps';
import { selectUser } from '../../features/session/sessionSlice';
import { useEditForm } from '../../hooks/useEditForm';
import { useUpdateMeMutation } from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';

const ContactDetailsScreen = () => {
  const user = useSelector(selectUser);
  const [updateMe] = useUpdateMeMutation();
  const isBuyer = user.role === 'buyer';
  const [defaultValues] = useState(() =>
    pick(user, Object.keys(contactSchema.fields)),
  );

  const form = useEditForm({
    schema: contactSchema,
    defaultValues,
    onSave: async values => {
      await updateMe({ body: pickChanges(values, defaultValues) }).unwrap();
      return 'Contact details saved';
    },
  });

  return (
    <Screen
      scroll
      title="Contact details"
      footer={<FormFooter form={form} label="Save" />}
    >
      <FormTextField
        {...form.getFieldProps('businessName', 'contactName')}
        {...BUSINESS_NAME_INPUT_PROPS}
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
