import { useWatch } from 'react-hook-form';
import { readPricingValues } from '../../features/catalogueAdmin/designForm';
import { calculateLineAmount } from '../../features/pricing/pricing';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';
import { InlineMessage } from '../common';

/** The amount that buyers will see, which exposes a mistyped weight or charge. */
const DesignEstimate = ({ control }) => {
  const design = readPricingValues(useWatch({ control }));
  const { data: rates } = useCachedQuery(api.endpoints.listRates);
  const formatAmount = useAmountFormatter();
  if (!design || !rates) {
    return null;
  }

  const rate = rates.find(({ purity }) => purity === design.purity);
  if (!rate) {
    return (
      <InlineMessage
        tone="warning"
        message={`Buyers cannot order this design until you set the ${design.purity} rate.`}
      />
    );
  }
  const amount = calculateLineAmount({
    ...design,
    qty: 1,
    rate: rate.ratePerGram,
  });
  return (
    <InlineMessage
      tone="info"
      message={`Estimated at ${formatAmount(amount)} a piece at the current rate.`}
    />
  );
};

export default DesignEstimate;
