import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/session';

/** The account of a protected screen, which the route guard unmounts when the session ends. */
export function useUserId(): string {
  const userId = useAppSelector(selectUserId);
  if (userId === null) {
    throw new Error('useUserId was called outside a protected route');
  }
  return userId;
}
