import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useApiForm } from '../../hooks/useApiForm';
import { buyerSchema } from '../../features/buyers/buyerForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUpdateBuyerMutation } from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';
import { FormFooter, SectionHeader, useToast } from '../common';
import Screen from '../layout/Screen';
import BuyerActions from './BuyerActions';
import BuyerFields from './BuyerFields';

/** The screen of a stored `buyer`: their account's actions and their details. */
const EditBuyerForm = ({ buyer }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateBuyer] = useUpdateBuyerMutation();
  const [defaultValues] = useState(() =>
    pick(buyer, Object.keys(buyerSchema.fields)),
  );
  const form = useApiForm({
    schema: buyerSchema,
    defaultValues,
    onSubmit: async values => {
      // The buyer may be editing the other fields on their own phone.
      const body = pickChanges(values, defaultValues);
      await updateBuyer({ buyerId: buyer.id, body }).unwrap();
      releaseGuard();
      navigation.goBack();
      showToast({ message: 'Buyer saved' });
    },
  });
  const releaseGuard = useDiscardGuard(form.isDirty);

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
