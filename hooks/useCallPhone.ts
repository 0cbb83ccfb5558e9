import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { buildDialUrl } from '../domain/phone';
import { useDevice } from './useDevice';

/** Opens the dialler, or offers to copy the number on a device that has none. */
export function useCallPhone(): (phoneText: string) => void {
  const { t } = useTranslation();
  const { links, sharing } = useDevice();
  return phoneText => {
    links.openUrl(buildDialUrl(phoneText)).catch(() =>
      showToast({
        tone: 'error',
        message: t('common.callFailed', { phone: phoneText }),
        action: {
          label: t('common.copy'),
          onPress: () => sharing.copyText(phoneText),
        },
      }),
    );
  };
}
