import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/sheets/ConfirmProvider';
import type {
  PermissionName,
  PermissionStatus,
} from '../services/device/permissions';
import { useDevice } from './useDevice';

/**
 * Returns a function that gives the reason for a permission before the system
 * prompt. It resolves to `cancelled` when the user declines the reason.
 */
export function useRequestPermission(
  name: PermissionName,
): () => Promise<PermissionStatus | 'cancelled'> {
  const { t } = useTranslation();
  const { permissions, platform } = useDevice();
  const confirm = useConfirm();
  return useCallback(async () => {
    const status = await permissions.checkPermission(name);
    if (status !== 'denied') {
      return status;
    }
    // The iOS prompt shows our reason itself, and App Review rejects a dismissible prompt before it.
    if (platform === 'ios' && name !== 'notifications') {
      return permissions.requestPermission(name);
    }
    const shouldRequest = await confirm({
      title: t(`permissions.${name}.title`),
      message: t(`permissions.${name}.reason`),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
    return shouldRequest ? permissions.requestPermission(name) : 'cancelled';
  }, [confirm, name, permissions, platform, t]);
}
