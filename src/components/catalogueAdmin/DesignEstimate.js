import { useWatch } from 'react-hook-form';
import { readPricingValues } from '../../features/catalogueAdmin/designForm';
import { priceDesign } from '../../features/pricing/pricing';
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

  const { lineAmount } = priceDesign(design, 1, rates);
  if (lineAmount === null) {
    return (
      <InlineMessage
        tone="warning"
        message={`Buyers cannot order this design until you set the ${design.purity} rate.`}
      />
    );
  }
  return (
    <InlineMessage
      tone="info"
      message={`Estimated at ${formatAmount(lineAmount)} a piece at the current rate.`}
    />
  );
};

export default DesignEstimate;
