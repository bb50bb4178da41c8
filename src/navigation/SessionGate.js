import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OverlayProvider } from '../components/common';
import { colors } from '../constants';
import { selectUser } from '../features/session/sessionSlice';
import { restoreSession } from '../features/session/sessionThunks';
import LaunchScreen from '../screens/Launch/LaunchScreen';
import RootNavigator from './RootNavigator';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.action,
    background: colors.canvas,
    card: colors.card,
    border: colors.border,
  },
};

const DOCUMENT_TITLE = { enabled: false };

/** Restores the stored session, then shows the screens of its account. */
const SessionGate = () => {
  const dispatch = useDispatch();
  const userId = useSelector(state => selectUser(state)?.id);
  const [restoreStatus, setRestoreStatus] = useState('pending');

  const restore = useCallback(
    () =>
      dispatch(restoreSession()).then(
        () => setRestoreStatus('succeeded'),
        () => setRestoreStatus('failed'),
      ),
    [dispatch],
  );
  useEffect(() => {
    restore();
  }, [restore]);

  if (restoreStatus !== 'succeeded') {
    return (
      <LaunchScreen hasFailed={restoreStatus === 'failed'} onRetry={restore} />
    );
  }
  // The key drops every screen, dialog and toast of the previous account.
  return (
    <OverlayProvider key={userId}>
      <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
        <RootNavigator />
      </NavigationContainer>
    </OverlayProvider>
  );
};

export default SessionGate;
