import { useSelector } from 'react-redux';
import CartSheetProvider from '../components/cart/CartSheetProvider';
import { selectUser } from '../features/session/sessionSlice';
import AdminTabs from './AdminTabs';
import BuyerTabs from './BuyerTabs';
import { AccountEffects, BuyerEffects } from './effects';
import { EFFECTS, getScreens } from './routes';
import { renderScreens, Stack, STACK_OPTIONS } from './stack';

const EmptyScreen = () => null;

const renderStack = screens => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {renderScreens(Object.keys(screens).length ? screens : { EmptyScreen })}
  </Stack.Navigator>
);

const RootNavigator = () => {
  const user = useSelector(selectUser);
  if (!user) {
    return renderStack(getScreens('signedOut'));
  }
  if (user.mustChangePassword) {
    return renderStack(getScreens('passwordChange'));
  }
  const isAdmin = user.role === 'admin';
  return (
    <CartSheetProvider>
      {renderStack(
        isAdmin
          ? { Tabs: AdminTabs, ...getScreens('admin') }
          : { Tabs: BuyerTabs, ...getScreens('buyer') },
      )}
      <AccountEffects />
      {!isAdmin && <BuyerEffects />}
      {EFFECTS.map((Effect, index) => (
        <Effect key={index} />
      ))}
    </CartSheetProvider>
  );
};

export default RootNavigator;
