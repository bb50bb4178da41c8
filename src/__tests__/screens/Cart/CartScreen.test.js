import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import times from 'lodash/times';
import { Swipeable } from 'react-native-gesture-handler';
import * as format from '../../../utils/format';
import {
  advanceTime,
  createDesign,
  createFakeServer,
  dropRequests,
  getTotalAmount,
  openTab,
  press,
  renderCart,
  setIsOnline,
} from '../../support';

const getButton = name => screen.getByRole('button', { name });
const getQuantityField = () =>
  screen.getByLabelText('Quantity of R-101 size 14');

test('a step updates the totals before any request', async () => {
  const { server } = await renderCart();

  await userEvent.press(getButton('Increase R-101 size 14'));

  expect(getTotalAmount()).toHaveTextContent('₹78,000.00');
  expect(screen.getByTestId('total-net')).toHaveTextContent('12.000 g');
  expect(server.getRequests('PATCH /cart')).toEqual([]);
});

test('a typed quantity reaches the server', async () => {
  const { server } = await renderCart();

  fireEvent.changeText(getQuantityField(), '999');
  await advanceTime();

  expect(server.cartLines).toMatchObject([{ qty: 999 }]);
  expect(getTotalAmount()).toHaveTextContent('₹2,59,74,000.00');
});

test.each(['', '0', '1.5', '1000', '-3'])(
  'typing "%s" leaves the quantity as it was',
  async text => {
    const { server } = await renderCart();

    fireEvent.changeText(getQuantityField(), text);
    fireEvent(getQuantityField(), 'blur');
    await advanceTime();

    expect(getQuantityField()).toHaveDisplayValue('2');
    expect(server.cartLines).toMatchObject([{ qty: 2 }]);
  },
);

test('Undo restores a swiped line with its remark', async () => {
  const { server } = await renderCart([{ remark: 'Matte finish' }]);
  fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpen');
  await advanceTime();
  expect(server.cartLines).toEqual([]);

  await press('Undo');

  expect(server.cartLines).toMatchObject([{ qty: 2, remark: 'Matte finish' }]);
});

test('the last piece of a line has a remove button', async () => {
  await renderCart([{ qty: 1 }]);

  await press('Remove R-101 size 14');

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

test('an empty cart disables both buttons', async () => {
  await renderCart([]);

  expect(getButton('Place order')).toBeDisabled();
  expect(getButton('Download quotation')).toBeDisabled();
});

test('the tab badge counts the lines', async () => {
  await renderCart([{ size: '12' }, { size: '14' }]);

  expect(screen.getByRole('tab', { name: 'Cart, 2' })).toBeOnTheScreen();
});

test('unavailable lines block the order until one tap removes them', async () => {
  const designs = [
    createDesign(),
    createDesign({ designNo: 'R-102', active: false }),
  ];
  await renderCart(
    [{}, { size: '20' }, { designId: designs[1].id }],
    createFakeServer({ designs }),
  );
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(getButton('Place order')).toBeDisabled();

  await press('Remove them');

  expect(getButton('Place order')).toBeEnabled();
  expect(getTotalAmount()).toHaveTextContent('₹52,000.00');
});

test('a line without a rate shows "Price on request" and blocks the order', async () => {
  await renderCart([{}], createFakeServer({ rates: [] }));

  expect(getTotalAmount()).toHaveTextContent('Price on request');
  expect(getButton('Place order')).toBeDisabled();
});

test('offline edits are counted, survive a restart and replay on reconnect', async () => {
  const { server, restartApp } = await renderCart();
  await setIsOnline(false);
  await press('Increase R-101 size 14');
  await restartApp();
  await openTab('Cart');
  expect(screen.getByText('1 change will sync')).toBeOnTheScreen();
  expect(getTotalAmount()).toHaveTextContent('₹78,000.00');

  await setIsOnline(true);

  expect(server.cartLines).toMatchObject([{ qty: 3 }]);
});

test('an edit is retried after the server was unreachable', async () => {
  const { server } = await renderCart();
  const endFault = dropRequests(server, 'PATCH /cart');
  await press('Increase R-101 size 14');
  expect(screen.getByText('Server not reachable')).toBeOnTheScreen();

  endFault();
  await advanceTime(6000);

  expect(server.cartLines).toMatchObject([{ qty: 3 }]);
});

test('with 500 lines, one step re-renders only its line', async () => {
  const designs = times(250, index =>
    createDesign({ designNo: `R-${101 + index}` }),
  );
  const lines = designs.flatMap(({ id }) =>
    ['12', '14'].map(size => ({ designId: id, size })),
  );
  await renderCart(lines, createFakeServer({ designs }));
  // Every render of a line formats its size, and every render of a card its weight.
  const formatSize = jest.spyOn(format, 'formatSize');
  const formatWeight = jest.spyOn(format, 'formatWeight');

  await press('Increase R-101 size 14');

  expect(formatSize.mock.calls).toEqual([['14']]);
  expect(formatWeight.mock.calls.flat().sort()).toEqual([12, 4004, 4004]);
});
