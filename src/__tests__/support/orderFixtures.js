import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServer } from './fakeServer';
import { placeFakeOrder } from './fakeServer/orderingRoutes';
import { advanceTime, openTab, press } from './renderApp';

/** Places an order of 2 × R-101 in size 14, for 52,000.00. */
export const addFakeOrder = (server, { user = server.buyer, note } = {}) => {
  server.cartLines.push({
    userId: user.id,
    designId: server.designs[0].id,
    size: '14',
    qty: 2,
    remark: 'Matte finish',
  });
  return placeFakeOrder(server, user, { note });
};

export const createServerWithOrder = options => {
  const server = createFakeServer();
  return { server, order: addFakeOrder(server, options) };
};

export const openOrder = async order => {
  await openTab('Orders');
  await press(new RegExp(`${order.orderNo}.*net`));
};

/** Presses the button of the open sheet, whose label repeats the screen's. */
export const submitSheet = async name => {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
};
