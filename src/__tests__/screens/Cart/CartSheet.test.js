import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDesign,
  createFakeServer,
  openTab,
  press,
  renderApp,
  renderCart,
} from '../../support';

const EDIT_BUTTON = /^Edit R-101, /;

test('adds several sizes with one remark', async () => {
  const { server } = await renderApp();
  await press('Add R-101 to cart');
  await press('Increase R-101 size 12');
  fireEvent.changeText(screen.getByLabelText('Quantity of R-101 size 16'), '3');
  fireEvent.changeText(screen.getByLabelText('Remark'), 'Matte finish');

  expect(screen.getByText('≈ ₹1,04,000.00')).toBeOnTheScreen();
  await press('Add 4 pieces');

  expect(server.cartLines).toMatchObject([
    { size: '12', qty: 1, remark: 'Matte finish' },
    { size: '16', qty: 3, remark: 'Matte finish' },
  ]);
});

describe('the toast that offers View cart', () => {
  const TOAST_TEXT = 'R-101: 1 piece in your cart';

  const addPiece = async () => {
    await renderApp();
    await press('Add R-101 to cart');
    await press('Increase R-101 size 12');
    await press('Add 1 piece');
    expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
  };

  test('is dismissed when the Cart tab opens', async () => {
    await addPiece();

    await openTab('Cart');

    expect(screen.queryByText(TOAST_TEXT)).toBeNull();
  });

  test('is dismissed when a sheet opens', async () => {
    await addPiece();

    await press(EDIT_BUTTON);

    expect(screen.queryByText(TOAST_TEXT)).toBeNull();
  });
});

test('a design with sizes needs one to be chosen', async () => {
  await renderApp();

  await press('Add R-101 to cart');

  expect(
    screen.getByRole('button', { name: 'Choose a quantity' }),
  ).toBeDisabled();
});

test('a design without sizes starts at one piece', async () => {
  const server = createFakeServer({ designs: [createDesign({ sizes: [] })] });
  await renderApp({ server });
  await press('Add R-101 to cart');

  await press(/Add 1 piece/);

  expect(server.cartLines).toMatchObject([{ size: null, qty: 1 }]);
});

test('opens with what the cart holds, and sets rather than adds', async () => {
  const { server } = await renderCart();
  await press('Home', 'tab');
  await press(EDIT_BUTTON);
  await press('Increase R-101 size 14');

  await press(/Update to 3 pieces/);

  expect(server.cartLines).toMatchObject([{ qty: 3 }]);
});

test('keeps different remarks of the sizes when the remark is not edited', async () => {
  const { server } = await renderCart([
    { size: '12', remark: 'Matte' },
    { remark: 'Polished' },
  ]);
  await press('Home', 'tab');
  await press(EDIT_BUTTON);
  await press('Increase R-101 size 14');

  await press(/Update to 5 pieces/);

  expect(server.cartLines.map(line => line.remark)).toEqual([
    'Matte',
    'Polished',
  ]);
});

test('asks before discarding quantities', async () => {
  await renderApp();
  await press('Add R-101 to cart');
  await press('Increase R-101 size 12');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
