import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/sheets/ConfirmProvider';

/** Asks before the user leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
}
