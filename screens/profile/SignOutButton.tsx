import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(signOut());
    }
  }

  return (
    <Button
      title={t('profile.signOut')}
      icon="log-out-outline"
      variant="secondary"
      onPress={confirmSignOut}
      testID="me-sign-out"
    />
  );
}
