import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { consentChanged, selectConsent } from '../../store/preferences';
import { LegalMenuRow } from '../legal/LegalMenuRow';
import { useReviewConsent } from '../legal/useReviewConsent';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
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
        <LegalMenuRow name="privacy" testID="settings-privacy" />
        <LegalMenuRow name="terms" testID="settings-terms" />
      </RowCard>
    </>
  );
}
