import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDesign,
  createFakeServer,
  getTotalAmount,
  holdResponses,
  placeFakeOrder,
  press,
  renderApp,
} from '../../support';

const createServerWithOrder = () => {
  const designs = [createDesign(), createDesign({ designNo: 'R-102' })];
  const server = createFakeServer({ designs });
  server.cartLines = designs.map(({ id }) => ({
    userId: server.buyer.id,
    designId: id,
    size: '14',
    qty: 2,
    remark: 'Matte',
  }));
  placeFakeOrder(server, server.buyer);
  return server;
};

const reorderFromHome = async server => {
  await renderApp({ server });
  await press('Reorder KL-00001 into cart');
};

test("adds the order to the cart at today's rate", async () => {
  const server = createServerWithOrder();
  server.rates[0].ratePerGram = 6100;
  server.cartLines.push({
    userId: server.buyer.id,
    designId: server.designs[0].id,
    size: '14',
    qty: 1,
  });

  await reorderFromHome(server);

  expect(server.cartLines).toMatchObject([
    { qty: 3, remark: 'Matte' },
    { qty: 2, remark: 'Matte' },
  ]);
  expect(getTotalAmount()).toHaveTextContent('₹1,32,000.00');
});

test('lists what could not be added and why', async () => {
  const server = createServerWithOrder();
  server.designs[0].sizes = ['12'];
  server.designs[1].active = false;

  await reorderFromHome(server);

  expect(
    screen.getByText(
      /R-101 size 14: This size is no longer available\sR-102 size 14: No longer available/,
    ),
  ).toBeOnTheScreen();
});

test('follows a design whose number has moved to another design', async () => {
  const server = createServerWithOrder();
  const orderedIds = server.designs.map(design => design.id);
  server.designs[0].designNo = 'R-900';
  server.designs.push(createDesign());

  await reorderFromHome(server);

  expect(server.cartLines.map(line => line.designId)).toEqual(orderedIds);
});

test('a slow reorder cannot be started again from the order', async () => {
  const server = createServerWithOrder();
  const releaseResponses = holdResponses(server, 'POST /designs/lookup');
  await reorderFromHome(server);
  await press(/^Latest order/);

  await press('Reorder into cart');
  releaseResponses();
  await advanceTime();
  await advanceTime();

  expect(server.cartLines).toMatchObject([{ qty: 2 }, { qty: 2 }]);
});
