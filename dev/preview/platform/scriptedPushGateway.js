const MESSAGE_INTERVAL_MS = 5000;

const SCRIPT = [
  { status: 'Confirmed', remark: '' },
  { status: 'InProduction', remark: 'Casting done. Stone setting this week.' },
  { status: 'Dispatched', remark: 'Sent by insured courier.' },
  { status: 'Delivered', remark: '' },
];

/**
 * A `PushGateway` that plays SCRIPT for the newest order, to try notifications
 * without a second account. The order on the server does not change.
 */
export const createScriptedPushGateway = ({ httpClient, notifier }) => {
  const remainingChanges = [...SCRIPT];

  const emitNextChange = async callback => {
    const { items } = await httpClient.request({
      url: '/orders',
      params: { limit: 1 },
    });
    if (items.length > 0) {
      callback({
        ...remainingChanges.shift(),
        id: crypto.randomUUID(),
        orderId: items[0].id,
        orderNo: items[0].orderNo,
        businessName: null,
        createdAt: new Date().toISOString(),
        isRead: false,
      });
    }
  };

  return {
    register: async () => 'scripted-push-token',
    requestPermission: () => notifier.requestPermission(),
    onMessage(callback) {
      const timer = setInterval(
        () => remainingChanges.length > 0 && emitNextChange(callback),
        MESSAGE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
};
