import { useGetUnreadCountQuery } from '../services/api/endpoints/notifications';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/session';

/** The number of unread notifications; 0 when signed out. */
export function useUnreadCount(): number {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { currentData } = useGetUnreadCountQuery(undefined, {
    skip: !isSignedIn,
  });
  return isSignedIn ? (currentData?.count ?? 0) : 0;
}
