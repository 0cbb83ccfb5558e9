import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { showToast } from '../../components/toast';
import { useDevice } from '../../hooks/useDevice';
import { useDeleteAccountMutation } from '../../services/api/endpoints/recovery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { accountErased, selectToken, selectUserId } from '../../store/session';

/**
 * Returns a function that asks for confirmation, then deletes the account on the
 * server and its data on the phone. It rejects with the server's refusal.
 */
export function useAccountDeletion(): (password: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { push } = useDevice();
  const userId = useAppSelector(selectUserId);
  const token = useAppSelector(selectToken);
  const [deleteAccount] = useDeleteAccountMutation();

  return async password => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (!isConfirmed || userId === null || token === null) {
      return;
    }
    // The socket could report the ended session first, which would abort this call.
    push.unregister();
    try {
      await deleteAccount({ deletionCreate: { password } }).unwrap();
    } catch (error) {
      push.register(token);
      throw error;
    }
    navigation.dispatch(StackActions.popToTop());
    dispatch(accountErased({ userId }));
    showToast({ message: t('settings.deletion.done') });
  };
}
