import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../components/Button';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session';
import { useCallPhone } from './useCallPhone';

/** The props of a "Call manager" button; undefined when the grower's manager has no phone. */
export function useCallManagerAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const managerPhone = useAppSelector(state => selectUser(state)?.managerPhone);
  if (!managerPhone) {
    return undefined;
  }
  return {
    title: t('common.callManager'),
    icon: 'call-outline',
    onPress: () => callPhone(managerPhone),
    testID: 'call-manager',
  };
}
