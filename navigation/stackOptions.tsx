import type { ReactElement } from 'react';
import { RouteGuard } from './RouteGuard';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Screens draw their own headers, and each passes the guard. */
export const stackOptions = {
  // A full-screen back swipe on iOS would compete with label dragging and the gallery.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ route, children }: ScreenLayoutProps): ReactElement => (
    <RouteGuard routeName={route.name}>{children}</RouteGuard>
  ),
};
