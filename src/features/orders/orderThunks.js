import { api, sendMutation } from '../../store/api';
import { shareTextFile } from '../../utils/shareTextFile';

const BYTE_ORDER_MARK = '\ufeff';

const storeOrder = order =>
  api.util.upsertQueryEntries([
    { endpointName: 'getOrder', arg: { orderId: order.id }, value: order },
  ]);

/**
 * Resolves to `{order, isApplied}`. When another change reached the server
 * first, `isApplied` is false and `order` shows that change.
 */
export const changeOrderStatus =
  (orderId, body) =>
  async (dispatch, getState, { httpClient }) => {
    try {
      const order = await dispatch(
        sendMutation(api.endpoints.changeOrderStatus, { orderId, body }),
      );
      dispatch(storeOrder(order));
      return { order, isApplied: true };
    } catch (error) {
      if (error.code !== 'status_transition_invalid') {
        throw error;
      }
      // RTK Query would answer with the old order while its own refetch is pending.
      const order = await httpClient.request({ url: `/orders/${orderId}` });
      return { order, isApplied: false };
    }
  };

export const shareOrderCsv =
  order =>
  async (dispatch, getState, { httpClient, platform }) => {
    const text = await httpClient.request({
      url: `/orders/${order.id}/export`,
      responseType: 'text',
    });
    await shareTextFile(platform.files, {
      fileName: `${order.orderNo}.csv`,
      // Decoding the response can drop the mark, which Excel needs to read UTF-8.
      text: text.replace(/^\ufeff?/, BYTE_ORDER_MARK),
      mimeType: 'text/csv',
      title: `Order ${order.orderNo}`,
    });
  };
