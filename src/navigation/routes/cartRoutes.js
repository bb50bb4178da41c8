import CartScreen from '../../screens/Cart/CartScreen';
import OrderPlacedScreen from '../../screens/Cart/OrderPlacedScreen';
import ReviewOrderScreen from '../../screens/Cart/ReviewOrderScreen';

export const cartRoutes = {
  tabs: { Cart: CartScreen },
  buyer: { ReviewOrder: ReviewOrderScreen, OrderPlaced: OrderPlacedScreen },
};
