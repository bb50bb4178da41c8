import { createHash, randomUUID } from 'node:crypto';
import pick from 'lodash/pick';
import remove from 'lodash/remove';
import {
  calculateTotals,
  findRatePerGram,
  priceDesign,
} from '../../../features/pricing/pricing';
import { CREATED_AT } from '../factories';
import { HttpError } from './errors';
import { viewOrderAs } from './orderStatusRoutes';

const CONTACT_FIELDS = [
  'businessName',
  'contactName',
  'email',
  'phone',
  'deliveryAddress',
  'taxId',
];

const findDesign = (server, designId) =>
  server.designs.find(design => design.id === designId);

const getCart = (user, server) => {
  const lines = server.cartLines
    .filter(line => line.userId === user.id)
    .map(line => {
      const design = findDesign(server, line.designId);
      return {
        remark: '',
        ...line,
        ...priceDesign(design, line.qty, server.rates),
        design,
        errorCode: design.active ? null : 'design_inactive',
      };
    });
  const cart = {
    lines,
    ...calculateTotals(lines),
    rates: server.rates,
    currency: server.supplier.currency,
    buyer: pick(user, CONTACT_FIELDS),
  };
  const revision = createHash('sha256')
    .update(JSON.stringify(cart))
    .digest('hex');
  return { ...cart, revision, rejectedEdits: [] };
};

const getWishlist = (user, server) => ({
  items: server.wishlistItems
    .filter(item => item.userId === user.id)
    .map(({ designId }) => ({
      designId,
      addedAt: CREATED_AT,
      design: findDesign(server, designId),
    }))
    .reverse(),
  rejectedEdits: [],
});

/** Applies edits in arrival order; the real server's clock rules are not faked. */
const applyEdits = (rows, { user, body }) =>
  body.edits.forEach(edit => {
    const isSameRow = row =>
      row.userId === user.id &&
      row.designId === edit.designId &&
      row.size === edit.size;
    const values = pick(edit, ['designId', 'size', 'qty', 'remark']);
    if (edit.isRemoved) {
      remove(rows, isSameRow);
    } else if (rows.some(isSameRow)) {
      Object.assign(rows.find(isSameRow), values);
    } else {
      rows.push({ userId: user.id, ...values });
    }
  });

/** Turns the cart of `user` into an order, and returns the order. */
export const placeFakeOrder = (
  server,
  user,
  { idempotencyKey, note = '' } = {},
) => {
  const cart = getCart(user, server);
  const order = {
    ...pick(cart, [
      'totalPieces',
      'totalGross',
      'totalNet',
      'totalAmount',
      'currency',
      'buyer',
    ]),
    id: randomUUID(),
    orderNo: `KL-${String(server.orders.length + 1).padStart(5, '0')}`,
    userId: user.id,
    businessName: user.businessName,
    idempotencyKey,
    note,
    status: 'Placed',
    allowedStatuses: ['Cancelled'],
    createdAt: CREATED_AT,
    designCount: new Set(cart.lines.map(line => line.designId)).size,
    thumbnailUrls: [],
    lines: cart.lines.map(({ design, ...line }) => ({
      ...pick(design, [
        'designNo',
        'name',
        'purity',
        'makingCharge',
        'makingType',
        'thumbnailUrl',
      ]),
      ...line,
      rateUsed: findRatePerGram(server.rates, design.purity),
    })),
    statusHistory: [
      {
        status: 'Placed',
        at: CREATED_AT,
        by: user.contactName,
        byRole: 'buyer',
        remark: '',
      },
    ],
  };
  server.orders.unshift(order);
  remove(server.cartLines, { userId: user.id });
  return order;
};

export const ORDERING_ROUTES = {
  'GET /cart': ({ user }, server) => getCart(user, server),
  'PATCH /cart': (request, server) => {
    applyEdits(server.cartLines, request);
    return getCart(request.user, server);
  },
  'GET /wishlist': ({ user }, server) => getWishlist(user, server),
  'PATCH /wishlist': (request, server) => {
    applyEdits(server.wishlistItems, request);
    return getWishlist(request.user, server);
  },
  'POST /orders': ({ user, body, headers }, server) => {
    const idempotencyKey = headers['Idempotency-Key'];
    const existingOrder = server.orders.find(
      order => order.idempotencyKey === idempotencyKey,
    );
    if (!existingOrder && body.revision !== getCart(user, server).revision) {
      throw new HttpError(409, 'cart_changed');
    }
    return (
      existingOrder ??
      placeFakeOrder(server, user, { idempotencyKey, note: body.note })
    );
  },
  'GET /orders': ({ user, params }, server) => ({
    items: server.orders
      .filter(
        order =>
          (user.role === 'admin' || order.userId === user.id) &&
          ['status', 'idempotencyKey'].every(
            field => !params[field] || order[field] === params[field],
          ),
      )
      .map(order => viewOrderAs(order, user)),
    nextCursor: null,
  }),
  'GET /orders/*': ({ user, pathValues: [orderId] }, server) =>
    viewOrderAs(
      server.orders.find(order => order.id === orderId),
      user,
    ),
};
