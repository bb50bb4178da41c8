import { ORDER_STATUS_COLORS, ORDER_STATUS_LABELS } from '../../constants';
import { Tag } from '../common';

const StatusChip = ({ status, style }) => (
  <Tag
    label={ORDER_STATUS_LABELS[status]}
    palette={ORDER_STATUS_COLORS[status]}
    style={style}
  />
);

export default StatusChip;
