import Share2 from 'lucide-react-native/icons/share-2';
import { buildSignInMessage } from '../../features/buyers/signInDetails';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePlatform } from '../../hooks/usePlatform';
import { api } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';
import { Button, useToast } from '../common';

const ShareSignInButton = ({ buyer, temporaryPassword }) => {
  const { shareText } = usePlatform();
  const showToast = useToast();
  const { data: supplier } = useCachedQuery(api.endpoints.getSupplier);

  const shareDetails = async () => {
    const supplierName = supplier?.name;
    try {
      await shareText(
        buildSignInMessage({ buyer, temporaryPassword, supplierName }),
      );
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };

  return (
    <Button
      icon={Share2}
      label="Share sign-in details"
      onPress={shareDetails}
    />
  );
};

export default ShareSignInButton;
