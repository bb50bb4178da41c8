import { screen } from '@testing-library/react-native';
import {
  createDesign,
  createFakeServer,
  openTab,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const RING = createDesign();
const EARRINGS = createDesign({ designNo: 'E-301', sizes: [] });
const CHAIN = createDesign({ designNo: 'C-601', sizes: ['18 in'] });
const INACTIVE_DESIGN = createDesign({ designNo: 'N-501', active: false });

const openWishlist = async (designs, cartLines = []) => {
  const server = createFakeServer({ designs });
  const userId = server.buyer.id;
  server.wishlistItems = designs.map(({ id }) => ({ userId, designId: id }));
  server.cartLines = cartLines.map(line => ({ userId, remark: '', ...line }));
  const app = await renderApp({ server });
  await openTab('Wishlist');
  return app;
};

const getSavedIds = server => server.wishlistItems.map(item => item.designId);

test('a heart pressed offline shows at once and syncs on reconnect', async () => {
  const { server } = await renderApp();
  await setIsOnline(false);

  await press('Save R-101 to wishlist');
  await openTab('Wishlist');
  expect(screen.getByText('1 design')).toBeVisible();

  await setIsOnline(true);
  expect(getSavedIds(server)).toEqual([server.designs[0].id]);
});

test('a removal can be undone', async () => {
  const { server } = await openWishlist([RING]);

  await press('Remove R-101 from wishlist');
  expect(screen.getByText('Tap the heart on any design')).toBeVisible();
  await press('Undo');

  expect(getSavedIds(server)).toEqual([RING.id]);
});

test('designs without a choice of size move to the cart in one press', async () => {
  const { server } = await openWishlist([EARRINGS, CHAIN]);

  await press('Move all to cart');

  expect(server.cartLines).toMatchObject([
    { designId: CHAIN.id, size: '18 in', qty: 1 },
    { designId: EARRINGS.id, size: null, qty: 1 },
  ]);
  expect(getSavedIds(server)).toEqual([]);
});

test('each chosen size adds one piece', async () => {
  const { server } = await openWishlist([RING]);

  await press('Move all to cart');
  await press('R-101 size 12', 'checkbox');
  await press('R-101 size 16', 'checkbox');
  await press('Move 2 pieces to cart');

  expect(server.cartLines).toMatchObject([
    { size: '12', qty: 1 },
    { size: '16', qty: 1 },
  ]);
});

test('a design without a chosen size stays in the wishlist', async () => {
  const { server } = await openWishlist([RING, EARRINGS]);

  await press('Move all to cart');
  await press('Move 1 piece to cart');

  expect(getSavedIds(server)).toEqual([RING.id]);
});

test('an inactive design stays behind, flagged', async () => {
  const { server } = await openWishlist([EARRINGS, INACTIVE_DESIGN]);

  await press('Move all to cart');

  expect(getSavedIds(server)).toEqual([INACTIVE_DESIGN.id]);
  expect(screen.getByText('No longer available')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Move all to cart' }),
  ).toBeDisabled();
});

test('a design that the cart refuses stays, with the reason', async () => {
  const { server } = await openWishlist(
    [EARRINGS],
    [{ designId: EARRINGS.id, size: null, qty: 999 }],
  );

  await press('Move all to cart');

  expect(screen.getByText(/^E-301: More than 999 pieces/)).toBeVisible();
  expect(getSavedIds(server)).toEqual([EARRINGS.id]);
});
