import { screen } from '@testing-library/react-native';
import { createFakeServer } from './fakeServer';
import { openTab, renderApp } from './renderApp';

/** Opens the Cart tab of a buyer whose cart holds `lines`, by default 2 × R-101 size 14. */
export const renderCart = async (lines = [{}], server = createFakeServer()) => {
  server.cartLines = lines.map(line => ({
    userId: server.buyer.id,
    designId: server.designs[0].id,
    size: '14',
    qty: 2,
    ...line,
  }));
  const app = await renderApp({ server });
  await openTab('Cart');
  return app;
};

export const getTotalAmount = () => screen.getByTestId('total-amount');
