import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/network';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
