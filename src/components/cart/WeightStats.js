import { formatInteger, formatWeight } from '../../utils/format';
import { StatRow } from '../common';

/** The pieces and weights of `totals`, a cart, an order or `calculateTotals`. */
const WeightStats = ({ totals }) => (
  <StatRow
    stats={[
      {
        label: 'Pieces',
        value: formatInteger(totals.totalPieces),
        testID: 'total-pieces',
      },
      {
        label: 'Gross weight',
        value: formatWeight(totals.totalGross),
        testID: 'total-gross',
      },
      {
        label: 'Net weight',
        value: formatWeight(totals.totalNet),
        testID: 'total-net',
      },
    ]}
  />
);

export default WeightStats;
