import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useBuyerAccess } from '../../features/buyers/useBuyerAccess';
import { Card, Divider, IconBadge, InlineMessage, ListRow } from '../common';
import TemporaryPasswordSheet from './TemporaryPasswordSheet';

const BuyerActions = ({ buyer }) => {
  const navigation = useNavigation();
  const { isSaving, toggleAccess } = useBuyerAccess(buyer);
  const [isPasswordSheetVisible, setIsPasswordSheetVisible] = useState(false);

  const openOrders = () =>
    navigation.navigate('BuyerOrders', {
      buyerId: buyer.id,
      title: buyer.businessName,
    });

  return (
    <>
      {!buyer.active && (
        <InlineMessage
          tone="warning"
          message="This buyer cannot sign in until you enable them again."
        />
      )}
      <Card padding="horizontal">
        <ListRow icon={Package} title="See orders" onPress={openOrders} />
        <Divider />
        <ListRow
          icon={KeyRound}
          title="Set a temporary password"
          subtitle={buyer.mustChangePassword && 'The last one is still in use'}
          onPress={() => setIsPasswordSheetVisible(true)}
        />
        <Divider />
        <ListRow
          left={
            <IconBadge
              icon={buyer.active ? UserX : UserCheck}
              tone={buyer.active ? 'error' : 'success'}
            />
          }
          title={buyer.active ? 'Disable buyer' : 'Enable buyer'}
          right={null}
          disabled={isSaving}
          onPress={toggleAccess}
        />
      </Card>
      <TemporaryPasswordSheet
        buyer={buyer}
        isVisible={isPasswordSheetVisible}
        onClose={() => setIsPasswordSheetVisible(false)}
      />
    </>
  );
};

export default BuyerActions;
