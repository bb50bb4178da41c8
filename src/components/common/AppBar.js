import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants';
import IconButton from './IconButton';
import Text from './Text';

/**
 * The teal bar under the status bar. `title` is a string or an element,
 * `right` holds `IconButton`s of the bar variant, and `children` go below the
 * title row, within the gutters.
 */
const AppBar = ({ title, onBack, right, style, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }, style]}>
      {Boolean(title || onBack || right) && (
        <View style={[styles.row, onBack && styles.rowWithBack]}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              variant="bar"
              accessibilityLabel="Back"
              onPress={onBack}
            />
          )}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant="title"
                color={colors.textOnBar}
                numberOfLines={1}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          <View style={styles.actions}>{right}</View>
        </View>
      )}
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.appBar,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  rowWithBack: { paddingLeft: spacing.sm },
  title: { flex: 1, paddingRight: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center' },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

export default AppBar;
