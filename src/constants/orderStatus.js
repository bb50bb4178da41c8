import { toneColors } from './colors';

export const ORDER_STATUS_LABELS = {
  Placed: 'Placed',
  Confirmed: 'Confirmed',
  InProduction: 'In production',
  Dispatched: 'Dispatched',
  Delivered: 'Delivered',
  Cancelled: 'Cancelled',
};

export const ORDER_STATUSES = Object.keys(ORDER_STATUS_LABELS);

/** The `fill` and `text` colours of each status chip. */
export const ORDER_STATUS_COLORS = {
  Placed: toneColors.warning,
  Confirmed: { fill: '#DBEAFE', text: '#1D4ED8' },
  InProduction: { fill: '#EDE9FE', text: '#5B21B6' },
  Dispatched: { fill: '#CFFAFE', text: '#155E75' },
  Delivered: toneColors.success,
  Cancelled: toneColors.error,
};
