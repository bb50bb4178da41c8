import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { spacing } from '../../constants';
import { useApiForm } from '../../hooks/useApiForm';
import {
  NEW_BUYER_VALUES,
  newBuyerSchema,
} from '../../features/buyers/buyerForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { api, sendMutation } from '../../store/api';
import { Button, FormFooter, IconBadge, Text } from '../common';
import Screen from '../layout/Screen';
import BuyerFields from './BuyerFields';
import ShareSignInButton from './ShareSignInButton';
import SignInDetails from './SignInDetails';

/** The screen that creates a buyer and then hands over their sign-in details. */
const NewBuyerForm = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [signInDetails, setSignInDetails] = useState(null);
  const form = useApiForm({
    schema: newBuyerSchema,
    defaultValues: NEW_BUYER_VALUES,
    onSubmit: async body => {
      const buyer = await dispatch(
        sendMutation(api.endpoints.createBuyer, { body }),
      );
      Keyboard.dismiss();
      setSignInDetails({ buyer, temporaryPassword: body.temporaryPassword });
    },
  });
  useDiscardGuard(form.isDirty && !signInDetails);

  if (signInDetails) {
    return (
      <Screen
        // A new key resets the scroll position of the form.
        key="created"
        scroll
        title="Buyer added"
        footer={
          <>
            <ShareSignInButton {...signInDetails} />
            <Button
              variant="text"
              size="small"
              label="Done"
              onPress={() => navigation.goBack()}
            />
          </>
        }
      >
        <IconBadge icon={Check} tone="success" size={64} style={styles.badge} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {signInDetails.buyer.businessName}
        </Text>
        <SignInDetails {...signInDetails} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      title="New buyer"
      footer={<FormFooter form={form} label="Add buyer" />}
    >
      <BuyerFields form={form} isNew />
    </Screen>
  );
};

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginTop: spacing.sm },
});

export default NewBuyerForm;
