import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import artwork from '../../assets/images/sign-in.jpg';
import { colors, radii, spacing } from '../../constants';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { Text, Wordmark } from '../common';
import Screen from '../layout/Screen';

/**
 * The artwork above a white sheet. The artwork takes the height that the sheet
 * leaves, and is hidden while the keyboard is open.
 */
const AuthLayout = ({ title, children }) => {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  return (
    <Screen
      scroll
      header={<View style={{ height: insets.top }} />}
      hasSyncBanner={false}
      style={styles.screen}
      contentStyle={styles.content}
    >
      {!isKeyboardVisible && (
        <View style={styles.brand}>
          <View aria-hidden style={styles.artworkFrame}>
            <Image
              source={artwork}
              resizeMode="contain"
              style={styles.artwork}
            />
          </View>
          <Wordmark size={32} />
          <Text
            variant="footnote"
            color={colors.textOnBarSecondary}
            style={styles.tagline}
          >
            Trade ordering
          </Text>
        </View>
      )}
      <View
        style={[
          styles.sheet,
          isKeyboardVisible && styles.expandedSheet,
          { paddingBottom: bottomInset + spacing.md },
        ]}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.barDark },
  content: { gap: 0, paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
  brand: { flexGrow: 1, alignItems: 'center', paddingBottom: spacing.gutter },
  artworkFrame: { flexGrow: 1, alignSelf: 'stretch', minHeight: 96 },
  artwork: { position: 'absolute', width: '100%', height: '100%' },
  tagline: { letterSpacing: 1.6, textTransform: 'uppercase' },
  sheet: {
    gap: spacing.md,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  expandedSheet: { flexGrow: 1 },
});

export default AuthLayout;
