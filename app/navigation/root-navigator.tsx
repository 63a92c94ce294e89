import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import type { Theme } from '@/constants/theme';
import { useSessionLifecycle } from '@/src/hooks/session/useSessionLifecycle';
import { useTheme } from '@/src/hooks/useTheme';
import { AuthNavigator } from '../auth/auth-navigator';
import { AccountRouter } from './account-router';

export function RootNavigator() {
  const userId = useSessionLifecycle();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSessionKnown = userId !== undefined;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    if (isSessionKnown) hideSplashScreen();
  }, [isSessionKnown]);

  if (!isSessionKnown) return null;

  // The key discards all navigation and screen state when the user changes.
  return (
    <NavigationContainer key={userId} theme={navigationTheme}>
      {userId === null ? <AuthNavigator /> : <AccountRouter />}
    </NavigationContainer>
  );
}

function createNavigationTheme({ isDark, colors }: Theme) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
