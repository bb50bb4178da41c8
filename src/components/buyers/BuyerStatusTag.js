import { Tag } from '../common';

/** Flags a buyer who cannot order yet; renders nothing for the others. */
const BuyerStatusTag = ({ buyer, style }) => {
  if (!buyer.active) {
    return <Tag label="Disabled" tone="error" style={style} />;
  }
  return buyer.mustChangePassword ? (
    <Tag label="Temporary password" tone="warning" style={style} />
  ) : null;
};

export default BuyerStatusTag;
