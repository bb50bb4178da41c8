import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { LINE_ERROR_MESSAGES } from '../../features/cart/cartRules';
import {
  describeDesign,
  getDesignLabel,
} from '../../features/catalogue/describeDesign';
import { useOpenDesign } from '../../features/catalogue/useOpenDesign';
import AddToCartButton from '../cart/AddToCartButton';
import { Card, Tag, Text, Thumbnail, Touchable } from '../common';
import WishlistButton from './WishlistButton';

/**
 * A design in a grid, with its heart and its "+"; a press opens Design detail.
 * `tagLabel` is shown over the image. An inactive design is flagged and cannot
 * be added.
 */
const DesignTile = ({ design, tagLabel, onWishlistRemove, style }) => {
  const openDesign = useOpenDesign();
  const caption = design.active
    ? describeDesign(design)
    : LINE_ERROR_MESSAGES.design_inactive;

  return (
    <Card padding="none" style={[styles.fill, style]}>
      <Touchable
        accessibilityLabel={getDesignLabel(design)}
        accessibilityHint={caption}
        onPress={() => openDesign(design)}
        style={styles.fill}
      >
        <Thumbnail
          url={design.thumbnailUrl}
          style={[styles.image, !design.active && styles.inactiveImage]}
        />
        {Boolean(tagLabel) && <Tag label={tagLabel} style={styles.tag} />}
        <View style={styles.text}>
          <Text variant="overline" numberOfLines={1}>
            {design.designNo}
          </Text>
          <Text variant="smallMedium" numberOfLines={2} style={styles.fill}>
            {design.name}
          </Text>
          <Text variant="caption" color={!design.active && colors.danger}>
            {caption}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <WishlistButton design={design} onRemove={onWishlistRemove} />
        {design.active && <AddToCartButton design={design} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  image: { width: '100%', aspectRatio: 1 },
  inactiveImage: { opacity: 0.4 },
  tag: { position: 'absolute', top: spacing.md, left: spacing.sm },
  text: {
    flexGrow: 1,
    gap: 1,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  // Over the image but outside its button, so that each is a control of its own.
  actions: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: 2,
    pointerEvents: 'box-none',
  },
});

export default memo(DesignTile);
