import { addPreviousRates, formatChange } from '../../features/rates/rateRules';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatDateTime } from '../../utils/format';
import { ListRow, RowGroup, Tag } from '../common';

const VISIBLE_CHANGE_COUNT = 12;

const RateHistory = ({ changes }) => {
  const formatAmount = useAmountFormatter();

  const renderChange = change => {
    const { previousRate, ratePerGram } = change;
    const difference = previousRate && formatChange(previousRate, ratePerGram);
    return (
      <ListRow
        key={change.id}
        title={`${change.purity} · ${formatAmount(ratePerGram)}`}
        subtitle={`${formatDateTime(change.changedAt)} · ${change.changedBy}`}
        right={difference && <Tag label={difference} />}
      />
    );
  };

  return (
    changes.length > 0 && (
      <RowGroup title="Recent changes">
        {addPreviousRates(changes)
          .slice(0, VISIBLE_CHANGE_COUNT)
          .map(renderChange)}
      </RowGroup>
    )
  );
};

export default RateHistory;
