import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  advanceTime,
  dropRequests,
  dropResponses,
  getTotalAmount,
  openTab,
  placeFakeOrder,
  press,
  renderCart,
  setIsOnline,
} from '../../support';

const openReview = async () => {
  await press('Place order');
  await advanceTime();
};

test('places the order with its note and empties the cart', async () => {
  const { server } = await renderCart();
  await openReview();
  fireEvent.changeText(
    screen.getByLabelText(/Note for the supplier/),
    'Before Diwali',
  );

  await press('Confirm order');

  expect(screen.getByText('KL-00001')).toBeOnTheScreen();
  expect(server.orders).toMatchObject([
    { note: 'Before Diwali', totalAmount: 52000 },
  ]);
  await press('Continue browsing');
  expect(screen.getByRole('tab', { name: 'Cart' })).toBeOnTheScreen();
});

test('includes an edit that was still queued', async () => {
  await renderCart();
  await userEvent.press(
    screen.getByRole('button', { name: 'Increase R-101 size 14' }),
  );

  await openReview();

  expect(getTotalAmount()).toHaveTextContent('₹78,000.00');
  expect(screen.queryByText(/changed from/)).toBeNull();
});

test('cannot be confirmed in the moment that it appears', async () => {
  await renderCart();

  await userEvent.press(screen.getByRole('button', { name: 'Place order' }));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Confirm order' })).toBeDisabled();
});

test('says what another phone changed since the cart was shown', async () => {
  const { server } = await renderCart();
  server.cartLines[0].qty = 5;

  await openReview();

  expect(
    screen.getByText(/R-101 size 14 changed from 2 pieces to 5 pieces/),
  ).toBeOnTheScreen();
});

test('a rate that changes during the review needs a new confirmation', async () => {
  const { server } = await renderCart();
  await openReview();
  server.rates[0].ratePerGram = 6100;

  await press('Confirm order');

  expect(server.orders).toEqual([]);
  expect(
    screen.getByText(/22K rate changed from ₹6,000.00 to ₹6,100.00/),
  ).toBeOnTheScreen();
  expect(getTotalAmount()).toHaveTextContent('₹52,800.00');
});

test('a relaunch finds the order whose response was lost', async () => {
  const { server, restartApp } = await renderCart();
  await openReview();
  dropResponses(server, 'POST /orders');
  const endFault = dropRequests(server, 'GET /orders');
  await press('Confirm order');
  expect(screen.getByText(/do not know yet/)).toBeOnTheScreen();
  endFault();

  await restartApp();

  expect(screen.getByText('Order placed')).toBeOnTheScreen();
  expect(screen.getByText('KL-00001')).toBeOnTheScreen();
  expect(server.getRequests('POST /orders')).toHaveLength(1);
});

test('a relaunch says that an order which never arrived was not placed', async () => {
  const { server, restartApp } = await renderCart();
  await openReview();
  const endFaults = ['POST /orders', 'GET /orders'].map(route =>
    dropRequests(server, route),
  );
  await press('Confirm order');
  endFaults.forEach(endFault => endFault());

  await restartApp();

  expect(screen.getByText(/Your order was not placed/)).toBeOnTheScreen();
  expect(server.orders).toEqual([]);
});

test('an order that commits after it was reported as not placed is announced', async () => {
  const { server } = await renderCart();
  await openReview();
  dropRequests(server, 'POST /orders');
  await press('Confirm order');
  const [{ headers }] = server.getRequests('POST /orders');
  placeFakeOrder(server, server.buyer, {
    idempotencyKey: headers['Idempotency-Key'],
  });

  await press('Back');
  await advanceTime();

  expect(screen.getByText('Order placed')).toBeOnTheScreen();
});

test('confirming offline sends nothing, also after reconnecting', async () => {
  const { server } = await renderCart();
  await openReview();
  await setIsOnline(false);

  await press('Confirm order');
  await setIsOnline(true);

  expect(
    screen.getByText(/You're offline. Your order was not placed/),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /orders')).toEqual([]);
});

test('showroom mode hides the amounts until the buyer agrees to review them', async () => {
  await renderCart();
  await openTab('Profile');
  await press(/Showroom mode/, 'switch');
  await openTab('Cart');
  expect(screen.queryByText(/₹/)).toBeNull();

  await press('Place order');
  await press('Show prices');

  expect(getTotalAmount()).toHaveTextContent('₹52,000.00');
});
