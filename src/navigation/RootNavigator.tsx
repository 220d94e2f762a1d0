import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/slices/sessionSlice';
import { restoreState } from '../store/thunks/session';
import { useTheme } from '../styles';
import { SessionProvider } from './SessionProvider';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

/** Throws to the error boundary when the device's storage cannot be read. */
function useRestoredState() {
  const dispatch = useAppDispatch();
  const [isRestored, setIsRestored] = useState(false);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    dispatch(restoreState()).then(() => setIsRestored(true), setError);
  }, [dispatch]);
  if (error) {
    throw error;
  }
  return isRestored;
}

export function RootNavigator() {
  const isRestored = useRestoredState();
  const user = useAppSelector(selectUser);
  const { colors, scheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );

  if (!isRestored) {
    return <LaunchScreen />;
  }
  return user ? (
    <SessionProvider key={user.id} user={user}>
      <NavigationContainer theme={theme}>
        <SignedInStack />
      </NavigationContainer>
    </SessionProvider>
  ) : (
    <NavigationContainer theme={theme}>
      <SignedOutStack />
    </NavigationContainer>
  );
}
