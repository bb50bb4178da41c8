import { colors } from '../../constants';
import Text from './Text';

/** The Karatline name in gold capitals of `size` points, for a teal surface. */
const Wordmark = ({ size = 21 }) => (
  <Text
    role="heading"
    aria-label="Karatline"
    variant="heading"
    color={colors.goldOnBar}
    allowFontScaling={false}
    numberOfLines={1}
    style={{
      fontSize: size,
      lineHeight: size * 1.25,
      letterSpacing: size * 0.17,
    }}
  >
    KARATLINE
  </Text>
);

export default Wordmark;
