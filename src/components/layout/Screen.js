import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AppBar, ToastOutlet } from '../common';
import ScreenScrollView from './ScreenScrollView';
import SyncBanner from './SyncBanner';

/** Returns the back action of a pushed screen, and undefined for a first one. */
const useGoBack = () => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0].key !== key,
  );
  return isPushed ? () => navigation.goBack() : undefined;
};

const useBottomInset = () => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  return hasTabBar || isKeyboardVisible ? 0 : insets.bottom;
};

/**
 * The frame of every screen: app bar, sync banner, content and a footer that
 * stays above the keyboard and the home bar.
 * - `title`, `right` and `barContent` go to the `AppBar`; `header` replaces the
 *   bar, and may be null.
 * - `scroll` puts `children` in a scroll view with gutters and a gap between
 *   them. Lists bring their own.
 */
const Screen = ({
  title,
  right,
  barContent,
  header,
  footer,
  scroll = false,
  onRefresh,
  isRefreshing,
  statusBarStyle = 'light-content',
  hasSyncBanner = true,
  style,
  contentStyle,
  children,
}) => {
  const goBack = useGoBack();
  const route = useRoute();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {header === undefined ? (
        <AppBar title={title} onBack={goBack} right={right}>
          {barContent}
        </AppBar>
      ) : (
        header
      )}
      {hasSyncBanner && <SyncBanner />}
      {scroll ? (
        <ScreenScrollView
          bottomInset={contentInset}
          onRefresh={onRefresh}
          isRefreshing={isRefreshing}
          contentStyle={contentStyle}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View
          style={[
            styles.content,
            { paddingBottom: contentInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      <ToastOutlet
        isActive={isFocused}
        routeName={route.name}
        bottomInset={contentInset}
      />
      {Boolean(footer) && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});

export default Screen;
