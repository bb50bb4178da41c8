import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { MAX_DRAFT_LENGTH } from '../../../features/quickOrder/draft';
import { advanceTime, failRequests, press, setIsOnline } from '../../support';
import { getListField, openQuickOrder } from './openQuickOrder';

const pasteList = async text => {
  fireEvent.changeText(getListField(), text);
  await advanceTime();
  await advanceTime();
};

test('a resolved list goes to the cart with its remarks', async () => {
  const { server } = await openQuickOrder();
  await pasteList('r-101 size 14 x 6\nE-301 2 pcs remark: Matte');
  expect(screen.getByText('Size 14 · 6 pieces')).toBeOnTheScreen();
  expect(screen.getByText('₹2,08,000.00')).toBeOnTheScreen();

  await press(/^Add 8 pieces/);

  expect(screen.getByRole('button', { name: 'Place order' })).toBeEnabled();
  expect(server.cartLines).toMatchObject([
    { size: '14', qty: 6 },
    { size: null, qty: 2, remark: 'Matte' },
  ]);
});

test('a list adds to what another phone has put in the cart', async () => {
  const { server } = await openQuickOrder();
  await press('Back');
  server.cartLines.push({
    userId: server.buyer.id,
    designId: server.designs[1].id,
    size: null,
    qty: 10,
  });
  await press('Quick order');
  await pasteList('E-301 x 2');

  await press(/^Add 2 pieces/);

  expect(server.cartLines).toMatchObject([{ qty: 12 }]);
});

test('unresolved lines stay in the list', async () => {
  await openQuickOrder();
  await pasteList('E-301 x 2\nR-101 x 4\nR-190 x 2');

  await press(/^Add 2 pieces/);

  expect(getListField()).toHaveDisplayValue('R-101 x 4\nR-190 x 2');
});

test('a list adds to what the cart holds', async () => {
  const { server } = await openQuickOrder();
  await pasteList('E-301 x 2\nR-190');
  await press(/^Add 2 pieces/);
  await pasteList('E-301 x 3');
  expect(screen.getByText('Adds to the 2 in your cart')).toBeOnTheScreen();

  await press(/^Add 3 pieces/);

  expect(server.cartLines).toMatchObject([{ qty: 5 }]);
});

test('a double tap adds the list once', async () => {
  const { server } = await openQuickOrder();
  await pasteList('E-301 x 2');
  const button = screen.getByRole('button', { name: /^Add 2 pieces/ });

  await act(async () => times(2, () => fireEvent.press(button)));
  await advanceTime();

  expect(server.cartLines).toMatchObject([{ qty: 2 }]);
});

test('the list and its answers survive a restart', async () => {
  const { restartApp } = await openQuickOrder();
  await pasteList('R-101 x 4');
  await press('16');

  await restartApp();
  await press('Quick order');

  expect(getListField()).toHaveDisplayValue('R-101 size 16 x 4');
});

test('a line is corrected in its own sheet', async () => {
  await openQuickOrder();
  await pasteList('R-190 x 2\nE-301 x 1');

  await press(/^R-190 x 2/);
  fireEvent.changeText(
    screen.getByLabelText('Design number, size and quantity'),
    'R-101 14 x 2',
  );
  await press('Save');

  expect(getListField()).toHaveDisplayValue('R-101 14 x 2\nE-301 x 1');
});

test('clearing the list can be undone', async () => {
  await openQuickOrder();
  await pasteList('E-301 x 2');

  await press('Clear');
  await press('Undo');

  expect(getListField()).toHaveDisplayValue('E-301 x 2');
});

test('a list pasted offline is checked on reconnecting', async () => {
  await openQuickOrder();
  await setIsOnline(false);
  await pasteList('E-301 x 2');
  expect(screen.getByText(/Your list is saved/)).toBeOnTheScreen();

  await setIsOnline(true);

  expect(screen.getByRole('button', { name: /^Add 2 pieces/ })).toBeEnabled();
});

test('a failed lookup can be retried', async () => {
  const { server } = await openQuickOrder();
  const restoreRoute = failRequests(server, 'POST /designs/lookup');
  await pasteList('E-301 x 2');
  restoreRoute();

  await press('Retry');

  expect(screen.getByRole('button', { name: /^Add 2 pieces/ })).toBeEnabled();
});

test('a long list is looked up in batches within the limit', async () => {
  const { server } = await openQuickOrder();

  await pasteList(times(600, index => `Z-${index} x 1`).join('\n'));

  const requests = server.getRequests('POST /designs/lookup');
  expect(requests.map(({ body }) => body.codes.length)).toEqual([500, 100]);
});

test('text past the limit is refused and the list is kept', async () => {
  await openQuickOrder();
  await pasteList('E-301 x 2');

  await pasteList('a'.repeat(MAX_DRAFT_LENGTH + 1));

  expect(screen.getByText(/too long/)).toBeOnTheScreen();
  expect(getListField()).toHaveDisplayValue('E-301 x 2');
});
