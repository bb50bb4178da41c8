import FirstPasswordScreen from '../../screens/Auth/FirstPasswordScreen';
import ForgotPasswordScreen from '../../screens/Auth/ForgotPasswordScreen';
import SignInScreen from '../../screens/Auth/SignInScreen';

export const authRoutes = {
  signedOut: { SignIn: SignInScreen, ForgotPassword: ForgotPasswordScreen },
  passwordChange: { FirstPassword: FirstPasswordScreen },
};
