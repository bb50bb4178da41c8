import ContactDetailsScreen from '../../screens/Account/ContactDetailsScreen';
import DeleteAccountScreen from '../../screens/Account/DeleteAccountScreen';
import DevicesScreen from '../../screens/Account/DevicesScreen';
import PasswordScreen from '../../screens/Account/PasswordScreen';
import ProfileScreen from '../../screens/Account/ProfileScreen';
import YourDataScreen from '../../screens/Account/YourDataScreen';

const COMMON_SCREENS = {
  ContactDetails: ContactDetailsScreen,
  Password: PasswordScreen,
  Devices: DevicesScreen,
  YourData: YourDataScreen,
};

export const accountRoutes = {
  tabs: { Profile: ProfileScreen },
  buyer: { ...COMMON_SCREENS, DeleteAccount: DeleteAccountScreen },
  admin: COMMON_SCREENS,
};
