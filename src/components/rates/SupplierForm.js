import pick from 'lodash/pick';
import { useState } from 'react';
import { MAX_LENGTHS } from '../../features/account/formSchemas';
import { BUSINESS_NAME_INPUT_PROPS } from '../../features/account/inputProps';
import { supplierSchema } from '../../features/rates/rateRules';
import { useEditForm } from '../../hooks/useEditForm';
import { useUpdateSupplierMutation } from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';
import { FormFooter, FormTextField, useConfirm } from '../common';
import Screen from '../layout/Screen';

const SupplierForm = ({ title, supplier }) => {
  const confirm = useConfirm();
  const [updateSupplier] = useUpdateSupplierMutation();
  const [defaultValues] = useState(() =>
    pick(supplier, Object.keys(supplierSchema.fields)),
  );

  const confirmCurrency = currency =>
    confirm({
      title: `Change the currency to ${currency}?`,
      message:
        'Rates and making charges keep their figures and are not converted. Orders already placed keep their currency.',
      confirmLabel: 'Change currency',
      cancelLabel: 'Keep editing',
    });

  const form = useEditForm({
    schema: supplierSchema,
    defaultValues,
    onSave: async values => {
      const body = pickChanges(values, defaultValues);
      if (body.currency && !(await confirmCurrency(body.currency))) {
        return null;
      }
      await updateSupplier({ body }).unwrap();
      return 'Supplier details saved';
    },
  });

  return (
    <Screen
      scroll
      title={title}
      footer={<FormFooter form={form} label="Save" />}
    >
      <FormTextField
        {...form.getFieldProps('name', 'phone')}
        {...BUSINESS_NAME_INPUT_PROPS}
        hint="The name that your buyers know you by."
      />
      <FormTextField
        {...form.getFieldProps('phone', 'currency')}
        label="Phone"
        hint="The number that buyers call."
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_LENGTHS.phone}
        hasCounter={false}
      />
      <FormTextField
        {...form.getFieldProps('currency')}
        label="Currency"
        hint="A three-letter code such as INR, AED or USD."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
        hasCounter={false}
      />
    </Screen>
  );
};

export default SupplierForm;
