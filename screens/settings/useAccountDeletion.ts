import { StackActions, useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { showToast } from '../../components/toast';
import { useUserId } from '../../hooks/useUserId';
import { useDeleteAccountMutation } from '../../services/api/endpoints/recovery';
import { useAppDispatch } from '../../store/hooks';
import { accountErased, selectUserId } from '../../store/session';
import type { RootState } from '../../store/types';

/**
 * Returns a function that asks for confirmation, then deletes the account on the
 * server and its data on the phone. It rejects with the server's refusal.
 */
export function useAccountDeletion(): (password: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const userId = useUserId();
  const [deleteAccount] = useDeleteAccountMutation();

  // Another call's 401 can report the deletion before its own response, or in place of a lost one.
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: accountErased,
          effect: () => {
            navigation.dispatch(StackActions.popToTop());
            showToast({ message: t('settings.deletion.done') });
          },
        }),
      ),
    [dispatch, navigation, t],
  );

  return async password => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteAccount({ deletionCreate: { password } });
    if (selectUserId(store.getState()) !== userId) {
      return;
    }
    if (error) {
      throw error;
    }
    dispatch(accountErased({ userId }));
  };
}
