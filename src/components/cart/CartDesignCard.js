import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { sizes, spacing } from '../../constants';
import { selectDesignLines } from '../../features/cart/cartSelectors';
import { useCartSheet } from '../../features/cart/useCartSheet';
import DesignSummary from '../catalogue/DesignSummary';
import { Card, Divider, IconButton } from '../common';
import CartLineRow from './CartLineRow';
import LineRemarks, { describeRemarks } from './LineRemarks';

/** A design and its lines. A changed quantity does not re-render it. */
const CartDesignCard = ({ designId }) => {
  const openCartSheet = useCartSheet();
  const design = useSelector(
    state => selectDesignLines(state, designId)[0]?.design,
  );
  const lineKeys = useSelector(
    state => selectDesignLines(state, designId).map(line => line.key),
    shallowEqual,
  );
  const remarks = useSelector(
    state => describeRemarks(selectDesignLines(state, designId)),
    shallowEqual,
  );
  if (!design) {
    return null;
  }

  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.header}>
        <DesignSummary
          design={design}
          right={
            design.active && (
              <IconButton
                icon={Pencil}
                size={18}
                accessibilityLabel={`Edit sizes and remark of ${design.designNo}`}
                onPress={() => openCartSheet(design)}
                style={styles.editButton}
              />
            )
          }
        />
        <Divider gap={spacing.sm} />
      </View>
      {lineKeys.map(lineKey => (
        <CartLineRow key={lineKey} lineKey={lineKey} />
      ))}
      <LineRemarks remarks={remarks} style={styles.remark} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  header: {
    gap: spacing.xs,
    paddingTop: sizes.cardPadding,
    paddingHorizontal: sizes.cardPadding,
  },
  editButton: { marginHorizontal: -spacing.md },
  remark: { paddingHorizontal: sizes.cardPadding },
});

export default memo(CartDesignCard);
