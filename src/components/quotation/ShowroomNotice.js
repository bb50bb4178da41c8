import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { navigateToTab } from '../../navigation/navigateToTab';
import { EmptyState } from '../common';

/** Replaces a quotation at cost in showroom mode, without saying why to a customer. */
const ShowroomNotice = () => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={EyeOff}
      title="Hidden in showroom mode"
      message="Turn off showroom mode in Profile to see this quotation."
      actionLabel="Open Profile"
      onAction={() => navigateToTab(navigation, 'Profile')}
    />
  );
};

export default ShowroomNotice;
