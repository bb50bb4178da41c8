import { ORDER_STATUS_ROUTES, viewOrderAs } from './orderStatusRoutes';

const WAITING_STATUSES = ['Placed', 'Confirmed', 'InProduction'];

const countActive = items => items.filter(item => item.active).length;
const listBuyers = server => [server.buyer, server.otherBuyer];
const findBuyer = ({ pathValues: [buyerId] }, server) =>
  listBuyers(server).find(buyer => buyer.id === buyerId);

export const ADMIN_ROUTES = {
  'GET /overview': (request, server) => ({
    orderCounts: ORDER_STATUS_ROUTES['GET /orders/counts'](request, server),
    waitingOrders: server.orders
      .filter(order => WAITING_STATUSES.includes(order.status))
      .map(order => viewOrderAs(order, request.user)),
    designCount: countActive(server.designs),
    collectionCount: countActive(server.collections),
    buyerCount: countActive(listBuyers(server)),
    countLimit: 10000,
    ratesUpdatedAt: server.rates[0]?.updatedAt ?? null,
    unpricedPurities: [],
  }),
  'GET /buyers': ({ params: { q = '' } }, server) => ({
    items: listBuyers(server).filter(buyer => buyer.businessName.includes(q)),
    nextCursor: null,
  }),
  'GET /buyers/*': findBuyer,
  'PATCH /buyers/*': (request, server) =>
    Object.assign(findBuyer(request, server), request.body),
};
