import { screen, userEvent } from '@testing-library/react-native';
import {
  changeFakeOrderStatus,
  press,
  renderApp,
  setIsOnline,
} from '../../support';
import {
  createServerWithOrder,
  openOrder,
  submitSheet,
} from '../../support/orderFixtures';

const renderOrder = async (fixture = createServerWithOrder()) => {
  await renderApp(fixture);
  await openOrder(fixture.order);
  return fixture;
};

const queryCancelButton = () =>
  screen.queryByRole('button', { name: 'Cancel order' });

test('it shows the lines, remarks, note and frozen rate', async () => {
  const fixture = createServerWithOrder({ note: 'Needed before Diwali' });
  fixture.server.rates[0].ratePerGram = 7000;

  await renderOrder(fixture);

  expect(screen.getByText('R-101 · Size 14')).toBeOnTheScreen();
  expect(screen.getByText('Matte finish')).toBeOnTheScreen();
  expect(screen.getByText('Needed before Diwali')).toBeOnTheScreen();
  expect(screen.getByText('22K at ₹6,000.00 per g')).toBeOnTheScreen();
  expect(screen.getByTestId('total-amount')).toHaveTextContent('₹52,000.00');
});

test("amounts keep the order's currency after the supplier changes theirs", async () => {
  const fixture = createServerWithOrder();
  fixture.server.supplier.currency = 'USD';

  await renderOrder(fixture);

  expect(screen.getAllByText('₹52,000.00')).toHaveLength(2);
});

test("a confirmed order shows the supplier's remark and no Cancel", async () => {
  const fixture = createServerWithOrder();
  changeFakeOrderStatus(fixture.server, fixture.order, {
    status: 'Confirmed',
    remark: 'Ready by Friday',
  });

  await renderOrder(fixture);

  expect(screen.getAllByTestId('reached-step')[1]).toHaveTextContent(
    /^Confirmed.*SupplierReady by Friday$/,
  );
  expect(screen.getByLabelText('Delivered, still to come')).toBeOnTheScreen();
  expect(queryCancelButton()).toBeNull();
});

test('Cancel asks first', async () => {
  const { order } = await renderOrder();

  await press('Cancel order');
  await press('Keep order');

  expect(order.status).toBe('Placed');
});

test('a cancelled order has no further steps', async () => {
  const { order } = await renderOrder();

  await press('Cancel order');
  await submitSheet('Cancel order');

  expect(order.status).toBe('Cancelled');
  expect(screen.queryByLabelText(/still to come/)).toBeNull();
  expect(queryCancelButton()).toBeNull();
});

test('a cancel that loses to a confirm is explained', async () => {
  const { server, order } = await renderOrder();
  await press('Cancel order');
  changeFakeOrderStatus(server, order, { status: 'Confirmed' });

  await submitSheet('Cancel order');

  expect(screen.getByText(/Your supplier accepted it/)).toBeOnTheScreen();
});

test('offline, a cancel says so and keeps the reason', async () => {
  const { order } = await renderOrder();
  await press('Cancel order');
  await userEvent.paste(screen.getByLabelText('Reason (optional)'), 'Mistake');
  await setIsOnline(false);

  await submitSheet('Cancel order');

  expect(screen.getAllByText("You're offline")).toHaveLength(2);
  expect(screen.getByDisplayValue('Mistake')).toBeOnTheScreen();
  expect(order.status).toBe('Placed');
});
