import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectWasExpired } from '../store/session';
import { PROTECTED_ROUTES } from './routeAccess';

/** Opens Sign in when the session expires on a public screen. On a protected one, `RouteGuard` shows it. */
export function useSignInOnExpiry(
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const wasExpired = useAppSelector(selectWasExpired);
  useEffect(() => {
    const route =
      wasExpired && navigationRef.isReady()
        ? navigationRef.getCurrentRoute()
        : undefined;
    if (route && !(route.name in PROTECTED_ROUTES)) {
      navigationRef.navigate('SignIn');
    }
  }, [wasExpired, navigationRef]);
}
