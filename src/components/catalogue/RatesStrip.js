import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { max } from 'date-fns/max';
import sortBy from 'lodash/sortBy';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, PURITIES, sizes, spacing } from '../../constants';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatDateTime, formatMetalName } from '../../utils/format';
import { BottomSheet, Divider, ListRow, Text, Touchable } from '../common';

const ZERO_DECIMALS = /\.00$/;

const describeLatestChange = rates => {
  const date = max(rates.map(rate => rate.updatedAt));
  return isToday(date) ? 'Today' : format(date, 'd MMM');
};

/** The metal rates and the day of the latest change; a press lists each rate's own date. */
const RatesStrip = ({ rates }) => {
  const formatAmount = useAmountFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sortedRates = sortBy(rates, rate => PURITIES.indexOf(rate.purity));

  return (
    <>
      <Touchable
        testID="rates-strip"
        accessibilityHint="Shows when each metal rate was set"
        onPress={() => setIsSheetVisible(true)}
        style={styles.strip}
      >
        <View>
          <Text variant="footnote" color={colors.textOnBarSecondary}>
            Rate per g
          </Text>
          <Text variant="captionMedium" color={colors.textOnBarSecondary}>
            {describeLatestChange(rates)}
          </Text>
        </View>
        {sortedRates.map(({ purity, ratePerGram }) => (
          <View key={purity}>
            <Text variant="badge" color={colors.goldOnBar}>
              {purity}
            </Text>
            <Text variant="captionMedium" color={colors.textOnBar}>
              {formatAmount(ratePerGram).replace(ZERO_DECIMALS, '')}
            </Text>
          </View>
        ))}
      </Touchable>
      <BottomSheet
        title="Metal rates"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {sortedRates.map(({ purity, ratePerGram, updatedAt }) => (
          <Fragment key={purity}>
            <ListRow
              title={formatMetalName(purity)}
              subtitle={`Set ${formatDateTime(updatedAt)}`}
              right={
                <Text variant="bodyStrong">{`${formatAmount(ratePerGram)} per g`}</Text>
              }
            />
            <Divider />
          </Fragment>
        ))}
        <Text variant="caption" style={styles.note}>
          Estimates use these rates. They are locked when you place an order.
        </Text>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.barDark,
  },
  note: { paddingVertical: spacing.md },
});

export default RatesStrip;
