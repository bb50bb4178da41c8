import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceTime,
  changeFakeOrderStatus,
  openTab,
  press,
  renderApp,
} from '../../support';
import {
  createServerWithOrder,
  openOrder,
  submitSheet,
} from '../../support/orderFixtures';

const renderAsAdmin = async (fixture = createServerWithOrder()) => ({
  ...fixture,
  ...(await renderApp({ server: fixture.server, user: fixture.server.admin })),
});

describe('the list', () => {
  test('status chips show their counts, up to the limit', async () => {
    const fixture = createServerWithOrder();
    fixture.server.on('GET /orders/counts', (request, next) =>
      next().map(item =>
        item.status === 'Delivered' ? { ...item, count: 1000 } : item,
      ),
    );
    await renderAsAdmin(fixture);

    await openTab('Orders');

    for (const name of ['Placed · 1', 'Confirmed', 'Delivered · 999+']) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  test('a search narrows the orders and the counts', async () => {
    const { server } = await renderAsAdmin();
    await openTab('Orders');

    await userEvent.paste(screen.getByRole('searchbox'), ' mehta ');
    await advanceTime();

    for (const route of ['GET /orders', 'GET /orders/counts']) {
      expect(server.getRequests(route).at(-1).params.q).toBe('mehta');
    }
  });
});

describe('an order', () => {
  test('the next step sends the remark and offers the step after it', async () => {
    const { order } = await renderAsAdmin();
    await openOrder(order);

    await press('Confirm order');
    await userEvent.paste(screen.getByLabelText(/^Remark/), 'Two weeks');
    await submitSheet('Confirm order');

    expect(order.statusHistory[1]).toMatchObject({
      status: 'Confirmed',
      remark: 'Two weeks',
    });
    await press('Start production');
    expect(screen.getByLabelText(/^Remark/)).toHaveDisplayValue('');
  });

  test("an open sheet does not take the step after a colleague's change", async () => {
    const { server, order } = await renderAsAdmin();
    await openOrder(order);
    await press('Confirm order');
    changeFakeOrderStatus(server, order, { status: 'Confirmed' });

    await submitSheet('Confirm order');

    expect(screen.getByText(/This was already done/)).toBeOnTheScreen();
    expect(order.status).toBe('Confirmed');
  });

  test('cancelling needs a reason', async () => {
    const fixture = createServerWithOrder();
    const { server, order } = fixture;
    changeFakeOrderStatus(server, order, { status: 'Confirmed' });
    await renderAsAdmin(fixture);
    await openOrder(order);

    await press('Cancel order');
    await submitSheet('Cancel order');

    expect(screen.getByText(/Tell the buyer why/)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /orders/*/status')).toEqual([]);
  });

  test("Call dials the buyer's number", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { order } = await renderAsAdmin();
    await openOrder(order);

    await press('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+919820012345');
  });

  test('the shared CSV starts with a byte-order mark', async () => {
    const { server, order, platform } = await renderAsAdmin();
    server.on('GET /orders/*/export', () => 'Order\r\nKL-00001\r\n');
    await openOrder(order);

    await press('Share CSV for the workshop');

    expect(platform.files.writeTextFile).toHaveBeenCalledWith({
      fileName: 'KL-00001.csv',
      text: '\ufeffOrder\r\nKL-00001\r\n',
    });
    expect(platform.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ path: '/files/KL-00001.csv' }),
    );
  });
});
