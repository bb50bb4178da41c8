import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatSize, formatWeight } from '../../utils/format';
import LineRemarks, { describeRemarks } from '../cart/LineRemarks';
import { Card, Divider, Text, Thumbnail } from '../common';

const formatLineTitle = ({ designNo, size }) =>
  size === null ? designNo : `${designNo} · ${formatSize(size)}`;

/** Frozen order `lines`, with their amounts in `currency`. */
const OrderLinesCard = ({ lines, currency }) => {
  const formatAmount = useAmountFormatter(currency);
  return (
    <Card>
      {lines.map((line, index) => (
        <Fragment key={`${line.designId}/${line.size}`}>
          {index > 0 && <Divider gap={spacing.md} />}
          <View accessible style={styles.line}>
            <Thumbnail url={line.thumbnailUrl} size={48} />
            <View style={styles.text}>
              <Text variant="bodyMedium">{formatLineTitle(line)}</Text>
              <Text variant="caption" numberOfLines={2}>
                {`${line.name} · ${line.purity}`}
              </Text>
              <View style={styles.figures}>
                <Text variant="small">
                  {`${line.qty} × ${formatWeight(line.netWeight)}`}
                </Text>
                <Text variant="smallStrong">
                  {formatAmount(line.lineAmount)}
                </Text>
              </View>
              <LineRemarks remarks={describeRemarks([line])} />
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default OrderLinesCard;
