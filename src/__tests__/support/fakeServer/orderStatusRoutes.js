import { randomUUID } from 'node:crypto';
import { ORDER_STATUSES } from '../../../constants';
import { CREATED_AT } from '../factories';
import { HttpError } from './errors';

const ALLOWED_STATUSES = {
  buyer: { Placed: ['Cancelled'] },
  admin: {
    Placed: ['Confirmed'],
    Confirmed: ['InProduction', 'Cancelled'],
    InProduction: ['Dispatched'],
    Dispatched: ['Delivered'],
  },
};

export const viewOrderAs = (order, user) => ({
  ...order,
  allowedStatuses: ALLOWED_STATUSES[user.role][order.status] ?? [],
});

/** Applies a status change by `author`, and returns its notification. */
export const changeFakeOrderStatus = (
  server,
  order,
  { author = server.admin, status, remark = '' },
) => {
  order.status = status;
  order.statusHistory.push({
    status,
    remark,
    at: CREATED_AT,
    by: author.contactName,
    byRole: author.role,
  });
  const notification = {
    id: randomUUID(),
    orderId: order.id,
    orderNo: order.orderNo,
    status,
    remark,
    businessName: author.role === 'buyer' ? author.businessName : null,
    createdAt: CREATED_AT,
    isRead: false,
  };
  server.notifications.unshift(notification);
  return notification;
};

/** All users share one feed, and a poll never waits. */
export const ORDER_STATUS_ROUTES = {
  'GET /orders/counts': (request, server) =>
    ORDER_STATUSES.map(status => ({
      status,
      count: server.orders.filter(order => order.status === status).length,
    })),
  'PATCH /orders/*/status': ({ user, body, pathValues: [orderId] }, server) => {
    const order = server.orders.find(({ id }) => id === orderId);
    if (!viewOrderAs(order, user).allowedStatuses.includes(body.status)) {
      throw new HttpError(409, 'status_transition_invalid');
    }
    changeFakeOrderStatus(server, order, { author: user, ...body });
    return viewOrderAs(order, user);
  },
  'GET /notifications': (request, { notifications }) => ({
    items: notifications,
    cursor: String(notifications.length),
    unreadCount: notifications.filter(item => !item.isRead).length,
  }),
  'POST /notifications/read': ({ body: { orderId } }, server) =>
    server.notifications
      .filter(item => !orderId || item.orderId === orderId)
      .forEach(item => {
        item.isRead = true;
      }),
};
