import { getButton, openTab } from '../support';

export const getOrderCard = (page, orderNo) =>
  page.getByRole('button', { name: new RegExp(`${orderNo}.*net$`) });

export const openOrder = async (page, orderNo) => {
  await openTab(page, 'Orders');
  await getOrderCard(page, orderNo).click();
};

export const openNotifications = page =>
  getButton(page, /^Notifications/).click();

/** Presses the button of the open status sheet, whose label repeats the screen's. */
export const submitStatusSheet = (page, label) =>
  getButton(page.getByRole('dialog'), label).click();

export const setStatus = (api, order, status, remark) =>
  api.patch(`/orders/${order.id}/status`, { status, remark });
