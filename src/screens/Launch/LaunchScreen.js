import { StatusBar, StyleSheet, View } from 'react-native';
import { Button, Text, Wordmark } from '../../components/common';
import { colors, spacing } from '../../constants';

/** Continues the native launch screen while the stored session is read. */
const LaunchScreen = ({ hasFailed, onRetry }) => (
  <View style={styles.screen}>
    <StatusBar barStyle="light-content" />
    <Wordmark size={32} />
    {hasFailed && (
      <>
        <Text role="alert" color={colors.textOnBarSecondary} align="center">
          Karatline could not open its saved data. Unlock your phone, check that
          the app is up to date, and try again.
        </Text>
        <Button
          variant="outline"
          label="Retry"
          onPress={onRetry}
          style={styles.button}
        />
      </>
    )}
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.bar,
  },
  button: { paddingHorizontal: spacing.xxl },
});

export default LaunchScreen;
