import { formatCount } from '../../utils/format';

const abbreviateId = id => `${id.slice(0, 4)}…${id.slice(-4)}`;

/** Returns the `[label, value]` rows of each section of Your data. */
export const describeAccountData = (user, summary) => ({
  contact: [
    ['Business', user.businessName],
    ['Contact person', user.contactName],
    ['E-mail', user.email],
    ['Phone', user.phone],
    ['Address', user.deliveryAddress],
    ['Tax ID', user.taxId],
  ].filter(([, value]) => value),
  content: [
    ...(user.role === 'buyer'
      ? [
          ['Wishlist', formatCount(summary.wishlistCount, 'design')],
          ['Cart and remarks', formatCount(summary.cartLineCount, 'line')],
          ['Orders and notes', formatCount(summary.orderCount, 'order')],
        ]
      : [
          ['Order updates', summary.statusChangeCount],
          ['Rate changes', summary.rateChangeCount],
        ]),
    ['Notifications', summary.notificationCount],
  ],
  identifiers: [
    ['User ID', abbreviateId(user.id)],
    ['Signed-in devices', summary.deviceCount],
    [
      'Notification token',
      user.pushToken ? abbreviateId(user.pushToken) : 'None',
    ],
  ],
});
