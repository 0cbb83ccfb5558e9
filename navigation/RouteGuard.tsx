import { Fragment, type ReactElement } from 'react';
import { ForbiddenView } from '../screens/auth/ForbiddenView';
import { SignInForm } from '../screens/auth/SignInForm';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session';
import { PROTECTED_ROUTES } from './routeAccess';

interface RouteGuardProps {
  routeName: string;
  children: ReactElement;
}

/**
 * Shows Sign in in place of a protected screen, so that signing in reveals the
 * screen that the user came for, whether by tab, link or expired session.
 */
export function RouteGuard({
  routeName,
  children,
}: RouteGuardProps): ReactElement {
  const user = useAppSelector(selectUser);
  const requirement = PROTECTED_ROUTES[routeName];
  if (requirement === undefined) {
    return children;
  }
  const isTabRoot = routeName === 'Shop';
  if (!user) {
    return <SignInForm isTabRoot={isTabRoot} />;
  }
  if (
    requirement.permission &&
    !user.permissions.includes(requirement.permission)
  ) {
    return <ForbiddenView isTabRoot={isTabRoot} />;
  }
  return <Fragment key={user.id}>{children}</Fragment>;
}
