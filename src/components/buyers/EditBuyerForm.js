import pick from 'lodash/pick';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { buyerSchema } from '../../features/buyers/buyerForm';
import { useEditForm } from '../../hooks/useEditForm';
import { useUpdateBuyerMutation } from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';
import { FormFooter, SectionHeader } from '../common';
import Screen from '../layout/Screen';
import BuyerActions from './BuyerActions';
import BuyerFields from './BuyerFields';

/** The screen of a stored `buyer`: their account's actions and their details. */
const EditBuyerForm = ({ buyer }) => {
  const [updateBuyer] = useUpdateBuyerMutation();
  const [defaultValues] = useState(() =>
    pick(buyer, Object.keys(buyerSchema.fields)),
  );
  const form = useEditForm({
    schema: buyerSchema,
    defaultValues,
    onSave: async values => {
      // The buyer may be editing the other fields on their own phone.
      const body = pickChanges(values, defaultValues);
      await updateBuyer({ buyerId: buyer.id, body }).unwrap();
      return 'Buyer saved';
    },
  });

  return (
    <Screen
      scroll
      title={buyer.businessName}
      footer={<FormFooter form={form} label="Save" />}
    >
      <BuyerActions buyer={buyer} />
      <SectionHeader
        variant="overline"
        title="Details"
        style={styles.heading}
      />
      <BuyerFields form={form} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});

export default EditBuyerForm;
