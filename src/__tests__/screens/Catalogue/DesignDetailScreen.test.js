import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDesign,
  createFakeServer,
  press,
  renderApp,
} from '../../support';

const openDesign = () => press(/^R-101,/);

test('opens from the data of the tile, before the server answers', async () => {
  const { server } = await renderApp();
  server.on('GET /designs/*', () => new Promise(() => {}));

  await openDesign();

  expect(screen.getByText('12, 14, 16')).toBeVisible();
  expect(screen.getByText('₹26,000.00')).toBeVisible();
});

test("replaces the data of the tile with the server's", async () => {
  const { server } = await renderApp();
  server.designs[0].makingCharge = 600;

  await openDesign();

  expect(screen.getByText('₹26,400.00')).toBeVisible();
});

test('a purity without a rate is priced on request', async () => {
  await renderApp({ server: createFakeServer({ rates: [] }) });

  await openDesign();

  expect(screen.getByText('Price on request')).toBeVisible();
});

test('a design that became inactive cannot be added', async () => {
  const { server } = await renderApp();
  server.designs[0].active = false;

  await openDesign();

  expect(screen.getByText('No longer available')).toBeVisible();
  expect(screen.queryByText('Add to cart')).toBeNull();
});

test('shows what the cart holds', async () => {
  const server = createFakeServer();
  const line = { userId: server.buyer.id, designId: server.designs[0].id };
  server.cartLines.push(
    { ...line, size: '16', qty: 3, remark: '' },
    { ...line, size: '12', qty: 2, remark: '' },
  );
  await renderApp({ server });

  await openDesign();

  expect(screen.getByText('In your cart: Size 12 (2), 16 (3)')).toBeVisible();
});

test('zooms into the photo that was swiped to', async () => {
  const imageUrls = ['/media/1.webp', '/media/2.webp'];
  await renderApp({
    server: createFakeServer({ designs: [createDesign({ imageUrls })] }),
  });
  await openDesign();

  fireEvent(screen.getByTestId('pager'), 'pageChange', 1);
  await press('Zoom');

  expect(screen.getByTestId('zoom-viewer').props).toMatchObject({
    index: 1,
    uris: imageUrls.map(url => `https://api.example.com${url}`),
  });
});
