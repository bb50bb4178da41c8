import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CATEGORY_LABELS,
  MAKING_CHARGE_UNITS,
  colors,
  radii,
  sizes,
  spacing,
} from '../../constants';
import { selectRates } from '../../features/cart/cartSelectors';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { findRatePerGram } from '../../features/pricing/pricing';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatWeight } from '../../utils/format';
import { DetailRow, StatRow, Text } from '../common';

const STONE_SEPARATOR = /\s*;\s*/g;

/** A design's name, weights, stones, sizes and, outside showroom mode, its rates. */
const DesignFacts = ({ design }) => {
  const formatAmount = useAmountFormatter();
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const rate = findRatePerGram(useSelector(selectRates), design.purity);
  const labels = [
    design.designNo,
    CATEGORY_LABELS[design.category],
    design.isNewArrival && 'New arrival',
  ];

  return (
    <View>
      <Text variant="overline">{labels.filter(Boolean).join(' · ')}</Text>
      <Text role="heading" variant="heading">
        {design.name}
      </Text>
      <StatRow
        stats={[
          { label: 'Purity', value: design.purity },
          { label: 'Gross weight', value: formatWeight(design.grossWeight) },
          { label: 'Net weight', value: formatWeight(design.netWeight) },
        ]}
        style={styles.stats}
      />
      <DetailRow
        label="Stones"
        value={design.stoneDetails.replace(STONE_SEPARATOR, '\n') || 'None'}
      />
      <DetailRow label="Sizes" value={design.sizes.join(', ') || 'One size'} />
      {!isShowroomMode && (
        <>
          <DetailRow
            label="Metal rate"
            value={rate === null ? 'On request' : `${formatAmount(rate)} per g`}
          />
          <DetailRow
            label="Making"
            value={`${formatAmount(design.makingCharge)} ${MAKING_CHARGE_UNITS[design.makingType]}`}
          />
          <Text variant="footnote" style={styles.note}>
            The estimate is for metal and making, before tax. The final invoice
            comes from your supplier.
          </Text>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stats: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.canvas,
  },
  note: { marginTop: spacing.sm },
});

export default DesignFacts;
