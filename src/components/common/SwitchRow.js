import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants';
import ListRow from './ListRow';

/** A `ListRow` that is one switch, so that the whole row toggles `value`. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    accessibilityLabel={rowProps.title}
    accessibilityHint={rowProps.subtitle}
    onPress={() => onValueChange(!value)}
    right={
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});

export default SwitchRow;
