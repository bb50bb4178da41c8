import { formatCount } from '../../utils/format';

const formatItem = ({ size, qty }) =>
  [size !== null && `size ${size}`, qty !== null && `x ${qty}`]
    .filter(Boolean)
    .join(' ');

/** Writes an entry that has one reading: "R-101 size 12 x 2, size 14 x 4". */
export const formatEntry = ({
  design,
  items,
  unknownText,
  repeatMarker,
  remark,
}) =>
  [
    design.designNo,
    items.map(formatItem).join(', '),
    unknownText,
    repeatMarker,
    remark && `remark: ${remark}`,
  ]
    .filter(Boolean)
    .join(' ');

const describeItem = ({ size, qty }) =>
  [size !== null && `Size ${size}`, qty !== null && formatCount(qty, 'piece')]
    .filter(Boolean)
    .join(' · ');

/** Returns "Size 14 · 6 pieces", or "Size 12 (2), 14 (4)" for several sizes. */
export const describeItems = items =>
  items.length === 1
    ? describeItem(items[0])
    : `Size ${items
        .map(({ size, qty }) => (qty === null ? size : `${size} (${qty})`))
        .join(', ')}`;
