import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useMemo, type ReactElement } from 'react';
import { useDevice } from '../hooks/useDevice';
import { RootStack } from './RootStack';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigator(): ReactElement {
  const { apiUrl } = useDevice();
  const { mode, colors } = useTheme().theme;
  const navigationRef = useNavigationContainerRef();
  useSignInOnExpiry(navigationRef);

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [mode, colors],
  );
  // Each path is declared beside its screen, in the domain's stack.ts.
  const linking = useMemo(
    () => ({
      prefixes: ['lanyuan://', apiUrl],
      config: { initialRouteName: 'Tabs' },
    }),
    [apiUrl],
  );

  return <Navigation ref={navigationRef} theme={theme} linking={linking} />;
}
