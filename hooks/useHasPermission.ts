import type { Permission } from '../services/api/generated';
import { useAppSelector } from '../store/hooks';
import { selectHasPermission } from '../store/session';

export function useHasPermission(permission: Permission): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}
