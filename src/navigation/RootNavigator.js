import { useSelector } from 'react-redux';
import NotificationEffects from '../features/notifications/NotificationEffects';
import { selectUser } from '../features/session/sessionSlice';
import { useCachedQuery } from '../hooks/useCachedQuery';
import FirstPasswordScreen from '../screens/Auth/FirstPasswordScreen';
import ForgotPasswordScreen from '../screens/Auth/ForgotPasswordScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import { api } from '../store/api';
import AdminNavigator from './AdminNavigator';
import BuyerNavigator from './BuyerNavigator';
import ScreenStack from './ScreenStack';

const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
};
const FIRST_PASSWORD_SCREENS = { FirstPassword: FirstPasswordScreen };

/** Keeps the user and the supplier's currency current. */
const AccountEffects = () => {
  api.endpoints.getMe.useQuery();
  useCachedQuery(api.endpoints.getSupplier);
  return null;
};

const RootNavigator = () => {
  const user = useSelector(selectUser);
  if (!user) {
    return <ScreenStack screens={SIGNED_OUT_SCREENS} />;
  }
  if (user.mustChangePassword) {
    return <ScreenStack screens={FIRST_PASSWORD_SCREENS} />;
  }
  return (
    <>
      {user.role === 'admin' ? <AdminNavigator /> : <BuyerNavigator />}
      <AccountEffects />
      <NotificationEffects />
    </>
  );
};

export default RootNavigator;
