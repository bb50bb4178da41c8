import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { Text } from '../common';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** Frames the middle of the camera's picture, above a `hint`. */
const Viewfinder = ({ hint }) => (
  <View style={styles.container}>
    <View style={styles.frame}>
      {CORNER_NAMES.map(name => (
        <View key={name} style={[styles.corner, styles[name]]} />
      ))}
    </View>
    <View style={styles.hint}>
      <Text variant="smallMedium" color={colors.textOnBar} align="center">
        {hint}
      </Text>
    </View>
  </View>
);

const STROKE_WIDTH = 3;

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    pointerEvents: 'none',
  },
  frame: { flexShrink: 1, width: 240, height: 240 },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderColor: colors.goldOnBar,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radii.sheet,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderTopRightRadius: radii.sheet,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderBottomLeftRadius: radii.sheet,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderBottomRightRadius: radii.sheet,
  },
  hint: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.barDark,
  },
});

export default Viewfinder;
