import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../constants';

const CORNERS =
  'M4 34V16A12 12 0 0 1 16 4H34M126 4H144A12 12 0 0 1 156 16V34M156 126V144A12 12 0 0 1 144 156H126M34 156H16A12 12 0 0 1 4 144V126';
const STONE = 'M68 26H92L102 39L80 62L58 39Z';
const FACETS = 'M58 39H102M75 26L70 39L80 62L90 39L85 26';
const SPARKLES = 'M118 32V46M111 39H125M42 50V58M38 54H46';

/** A ring in a camera's viewfinder. It takes the height that its parent has to spare. */
const ViewfinderIllustration = () => (
  <View aria-hidden style={styles.panel}>
    <View style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 0 160 160">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={CORNERS}
            stroke={colors.textOnBarSecondary}
            strokeWidth={2}
          />
          <G stroke={colors.goldOnBar} strokeWidth={1.7}>
            <Circle cx={80} cy={96} r={39} />
            <Circle cx={80} cy={96} r={32} />
            <Path d={STONE} fill={colors.barRaised} />
            <Path d={FACETS} />
            <Path d={SPARKLES} />
          </G>
        </G>
      </Svg>
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 112,
    maxHeight: 300,
    borderRadius: radii.card,
    backgroundColor: colors.bar,
  },
  drawing: {
    position: 'absolute',
    top: '14%',
    bottom: '14%',
    left: spacing.lg,
    right: spacing.lg,
  },
});

export default ViewfinderIllustration;
