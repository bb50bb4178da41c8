import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { describeItems } from '../../features/quickOrder/formatEntry';
import { Icon, IconBadge, Text, Thumbnail, Touchable } from '../common';

export const ENTRY_IMAGE_SIZE = 44;

const UNMATCHED_APPEARANCES = {
  pending: { icon: Ellipsis, tone: 'neutral', caption: 'Not checked yet' },
  skipped: {
    icon: MessageSquare,
    tone: 'neutral',
    caption: 'Skipped: no design number',
  },
  notFound: {
    icon: SearchX,
    tone: 'error',
    caption: 'Not in catalogue',
    color: colors.danger,
  },
};

const getAppearance = row => {
  if (!row.design) {
    return { ...UNMATCHED_APPEARANCES[row.status], title: row.text, notes: [] };
  }
  const { design, items, question, remark, cartQty } = row;
  const reading = items.length > 0 && describeItems(items);
  return {
    title: design.designNo,
    caption: [reading, question?.message].filter(Boolean).join(' · '),
    color: question && colors.warningText,
    notes: [
      items.length === 0 && `“${row.text}”`,
      remark && `Remark: ${remark}`,
      cartQty > 0 && `Adds to the ${cartQty} in your cart`,
    ].filter(Boolean),
  };
};

/** Shows how a line of the list was read. Pressing it edits the line. */
const EntrySummary = ({ row, onPress }) => {
  const { icon, tone, title, caption, color, notes } = getAppearance(row);
  return (
    <Touchable
      accessibilityHint="Edits this line"
      onPress={onPress}
      style={styles.summary}
    >
      {row.design ? (
        <Thumbnail url={row.design.thumbnailUrl} size={ENTRY_IMAGE_SIZE} />
      ) : (
        <IconBadge
          icon={icon}
          tone={tone}
          size={ENTRY_IMAGE_SIZE}
          style={styles.badge}
        />
      )}
      <View style={styles.text}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={color}>
          {caption}
        </Text>
        {notes.map(note => (
          <Text key={note} variant="caption" numberOfLines={3}>
            {note}
          </Text>
        ))}
      </View>
      {row.status === 'ready' && (
        <Icon icon={CircleCheck} color={colors.successText} />
      )}
      {row.status === 'question' && (
        <Icon icon={Pencil} size={18} color={colors.textSecondary} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  badge: { borderRadius: radii.thumbnail },
  text: { flex: 1 },
});

export default EntrySummary;
