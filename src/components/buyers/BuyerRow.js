import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card, Icon, IconBadge, Text } from '../common';
import BuyerStatusTag from './BuyerStatusTag';

const BuyerRow = ({ buyer, onPress }) => (
  <Card onPress={() => onPress(buyer)} style={styles.card}>
    <IconBadge
      icon={Store}
      tone={buyer.active ? 'info' : 'neutral'}
      size={44}
    />
    <View style={styles.text}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {buyer.businessName}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {[buyer.contactName, buyer.phone].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {buyer.email}
      </Text>
      <BuyerStatusTag buyer={buyer} style={styles.tag} />
    </View>
    <Icon icon={ChevronRight} size={18} color={colors.textSecondary} />
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});

export default memo(BuyerRow);
