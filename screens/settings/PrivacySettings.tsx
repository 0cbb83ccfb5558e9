import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { MenuRow } from '../../components/MenuRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { consentChanged, selectConsent } from '../../store/preferences';
import { useReviewConsent } from '../legal/useReviewConsent';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reviewConsent = useReviewConsent();
  const hasConsent = useAppSelector(selectConsent) === 'granted';

  const withdrawConsent = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('settings.consent.withdrawTitle'),
      message: t('settings.consent.withdrawMessage'),
      confirmLabel: t('legal.consent.withdraw'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(consentChanged('declined'));
    }
  };

  return (
    <>
      <SectionTitle title={t('settings.privacy')} />
      <RowCard>
        <SwitchRow
          label={t('settings.consent.label')}
          hint={t(hasConsent ? 'settings.consent.on' : 'settings.consent.off')}
          value={hasConsent}
          onChange={isGranted =>
            isGranted ? reviewConsent() : withdrawConsent()
          }
          testID="settings-consent"
        />
        <MenuRow
          icon="lock-closed-outline"
          title={t('auth.privacy')}
          onPress={() => navigation.navigate('Privacy')}
          testID="settings-privacy"
        />
        <MenuRow
          icon="document-text-outline"
          title={t('auth.terms')}
          onPress={() => navigation.navigate('Terms')}
          testID="settings-terms"
        />
      </RowCard>
    </>
  );
}
