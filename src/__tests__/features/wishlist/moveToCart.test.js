import { selectCartLines } from '../../../features/cart/cartSelectors';
import { moveToCart } from '../../../features/wishlist/moveToCart';
import { setWishlisted } from '../../../features/wishlist/wishlistSlice';
import { createTestPhone } from '../../support';

test('a double tap moves a design once', async () => {
  const { server, store } = await createTestPhone();
  const items = [{ design: server.designs[0], size: '14', qty: 1 }];
  store.dispatch(setWishlisted(server.designs, true));

  store.dispatch(moveToCart(items));
  store.dispatch(moveToCart(items));

  expect(selectCartLines(store.getState())).toMatchObject([{ qty: 1 }]);
});
