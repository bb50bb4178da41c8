import xor from 'lodash/xor';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import {
  createCartItems,
  needsSizeChoice,
} from '../../features/wishlist/moveToCart';
import { formatCount } from '../../utils/format';
import DesignSummary from '../catalogue/DesignSummary';
import { BottomSheet, Button, Chip, ChipRow, Divider, Text } from '../common';

/** Asks for the sizes that `designs` need, then calls `onConfirm(items)` for all of them. */
const SizeChoiceSheet = ({ isVisible, designs, onConfirm, onClose }) => {
  const [sizesByDesignId, setSizesByDesignId] = useState({});
  const sizedDesigns = designs.filter(needsSizeChoice);
  const items = createCartItems(designs, sizesByDesignId);
  const unansweredCount = sizedDesigns.filter(
    design => !sizesByDesignId[design.id]?.length,
  ).length;

  const toggleSize = (designId, size) =>
    setSizesByDesignId(sizes => ({
      ...sizes,
      [designId]: xor(sizes[designId], [size]),
    }));

  const renderDesign = ({ item: design }) => (
    <View style={styles.design}>
      <DesignSummary design={design} />
      <ChipRow isWrapped>
        {design.sizes.map(size => (
          <Chip
            key={size}
            role="checkbox"
            label={size}
            accessibilityLabel={`${design.designNo} size ${size}`}
            isSelected={Boolean(sizesByDesignId[design.id]?.includes(size))}
            onPress={() => toggleSize(design.id, size)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <BottomSheet
      title="Choose sizes"
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {unansweredCount > 0 && (
            <Text variant="caption">
              {`${formatCount(unansweredCount, 'design')} without a size will stay in your wishlist.`}
            </Text>
          )}
          <Button
            label={
              items.length > 0
                ? `Move ${formatCount(items.length, 'piece')} to cart`
                : 'Choose a size'
            }
            disabled={items.length === 0}
            onPress={() => onConfirm(items)}
          />
        </>
      }
    >
      <FlatList
        data={sizedDesigns}
        renderItem={renderDesign}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="small" color={colors.textSecondary}>
            Each size adds one piece. You can change quantities in the cart.
          </Text>
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter },
  design: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});

export default SizeChoiceSheet;
